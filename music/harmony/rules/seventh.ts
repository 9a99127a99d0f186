import { type Chord, isCadentialSixFour } from "../../theory/chord";
import {
  AUGMENTED_UNISON,
  isFallOf,
  isSameInterval,
  MAJOR_SECOND,
  MINOR_SECOND,
  PERFECT_FIFTH,
  transposePitchClass,
} from "../../theory/interval";
import { isSamePitchClass } from "../../theory/pitch";
import { listMovesFrom, type Transition, type VoiceMove } from "../transition";
import { createViolation, type Violation } from "../violation";

export function findUnresolvedSevenths(transition: Transition): Violation[] {
  const { chords, isRootUnchanged, moves } = transition;
  if (!chords?.from.seventh) {
    return [];
  }
  const { seventh } = chords.from;
  const isTransferred =
    isRootUnchanged && moves.some((move) => isSamePitchClass(move.to.pitch, seventh));
  if (isTransferred) {
    return [];
  }
  return listMovesFrom(transition, seventh)
    .filter((move) => !isResolvedOrHeld(move) && !isAcceptedRise(move, chords.from, chords.to))
    .map((move) => createViolation("unresolvedSeventh", [move.from, move.to]));
}

function isResolvedOrHeld({ interval }: VoiceMove): boolean {
  return (
    interval.semitones === 0 || isFallOf(interval, MINOR_SECOND) || isFallOf(interval, MAJOR_SECOND)
  );
}

function isAcceptedRise({ interval }: VoiceMove, from: Chord, to: Chord): boolean {
  if (isCadentialSixFour(to)) {
    return isSameInterval(interval, AUGMENTED_UNISON);
  }
  return interval.steps === 1 && isPassingDominant(from, to);
}

/** V43 to I6, in the key or in a tonicised one. */
function isPassingDominant(from: Chord, to: Chord): boolean {
  return (
    from.numeral.degree === 5 &&
    from.numeral.inversion === 2 &&
    to.numeral.inversion === 1 &&
    isSamePitchClass(from.root, transposePitchClass(to.root, PERFECT_FIFTH))
  );
}
