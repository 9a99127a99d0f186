import { isCadentialSixFour, isDominant, isOnDegree } from "../../theory/chord";
import { PERFECT_FIFTH, PERFECT_UNISON } from "../../theory/interval";
import { isDirect, isUnequalFifths } from "../pairMotion";
import { listPairNotes, type PairMove, type Transition, type VoiceMove } from "../transition";
import { createViolation, type Violation } from "../violation";
import { isOuterPair } from "../voices";

const FALLING_THIRD_STEPS = -2;

export function findDirectFifths(transition: Transition): Violation[] {
  const { chords, isRootUnchanged } = transition;
  const pair = findOuterPair(transition);
  if (!chords || isRootUnchanged || !pair || !isDirect(pair.motion, PERFECT_FIFTH)) {
    return [];
  }
  const isExposed = isLeap(pair.upper) || isUnequalFifths(pair.motion);
  const isSupertonicToDominant = isOnDegree(chords.from, 2) && isDominant(chords.to);
  const isAccepted = isSupertonicToDominant && pair.upper.interval.steps === FALLING_THIRD_STEPS;
  return isExposed && !isAccepted ? [createViolation("directFifths", listPairNotes(pair))] : [];
}

export function findDirectOctaves(transition: Transition): Violation[] {
  const { chords, isRootUnchanged } = transition;
  const pair = findOuterPair(transition);
  if (!chords || isRootUnchanged || !pair || isCadentialSixFour(chords.to)) {
    return [];
  }
  return isDirect(pair.motion, PERFECT_UNISON) && isLeap(pair.upper)
    ? [createViolation("directOctaves", listPairNotes(pair))]
    : [];
}

function findOuterPair({ pairs }: Transition): PairMove | undefined {
  return pairs.find((pair) => isOuterPair(pair.voices));
}

function isLeap(move: VoiceMove): boolean {
  return Math.abs(move.interval.steps) > 1;
}
