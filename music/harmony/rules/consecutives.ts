import { isDominant, isOnDegree, isRootPosition } from "../../theory/chord";
import { PERFECT_FIFTH, PERFECT_UNISON } from "../../theory/interval";
import { isConsecutive, isUnequalFifths } from "../pairMotion";
import { listPairNotes, type PairMove, type Transition } from "../transition";
import { createViolation, type Violation } from "../violation";
import { isInnerVoiceOverBass, isOuterPair } from "../voices";

export function findParallelFifths(transition: Transition): Violation[] {
  return transition.pairs
    .filter((pair) => isConsecutive(pair.motion, PERFECT_FIFTH))
    .filter((pair) => !isGermanSixthResolution(pair, transition))
    .map((pair) => createViolation("parallelFifths", listPairNotes(pair)));
}

export function findParallelOctaves(transition: Transition): Violation[] {
  return transition.pairs
    .filter((pair) => isConsecutive(pair.motion, PERFECT_UNISON))
    .filter((pair) => !isFinalCadenceInContraryMotion(pair, transition))
    .map((pair) => createViolation("parallelOctaves", listPairNotes(pair)));
}

export function findUnequalFifths({ pairs }: Transition): Violation[] {
  return pairs
    .filter((pair) => isInnerVoiceOverBass(pair.voices) && isUnequalFifths(pair.motion))
    .map((pair) => createViolation("unequalFifths", listPairNotes(pair)));
}

function isGermanSixthResolution(pair: PairMove, { chords }: Transition): boolean {
  return (
    chords?.from.numeral.name === "Ger" &&
    isDominant(chords.to) &&
    isInnerVoiceOverBass(pair.voices)
  );
}

function isFinalCadenceInContraryMotion(pair: PairMove, { chords, isFinal }: Transition): boolean {
  if (!chords || !isFinal || !isOuterPair(pair.voices) || pair.motion.direction !== "contrary") {
    return false;
  }
  const { from, to } = chords;
  return isDominant(from) && isOnDegree(to, 1) && isRootPosition(from) && isRootPosition(to);
}
