import { isDominant } from "../../theory/chord";
import {
  AUGMENTED_UNISON,
  isFallOf,
  isSameInterval,
  MINOR_SECOND,
  transposePitchClass,
} from "../../theory/interval";
import { listMovesFrom, type Transition } from "../transition";
import { createViolation, type Violation } from "../violation";

export function findUnresolvedAugmentedSixth(transition: Transition): Violation[] {
  const { chords } = transition;
  if (!chords?.from.loweredSixth || chords.to.loweredSixth) {
    return [];
  }
  const { loweredSixth, root: raisedFourth } = chords.from;
  const isIntoDominantSeventh = isDominant(chords.to) && chords.to.seventh !== undefined;

  const unresolvedSixths = listMovesFrom(transition, loweredSixth).filter(
    ({ interval }) => !isFallOf(interval, MINOR_SECOND),
  );
  const unresolvedFourths = listMovesFrom(transition, raisedFourth)
    .filter(({ interval }) => !isSameInterval(interval, MINOR_SECOND))
    .filter(({ interval }) => !(isIntoDominantSeventh && isFallOf(interval, AUGMENTED_UNISON)));

  const expectedTone = transposePitchClass(raisedFourth, MINOR_SECOND);
  return [...unresolvedFourths, ...unresolvedSixths].map(({ from, to }) =>
    createViolation("augmentedSixthResolution", [from, to], { expectedTone }),
  );
}
