import type { Chord } from "../../theory/chord";
import {
  isFallOf,
  MAJOR_SECOND,
  MINOR_SECOND,
  transposePitch,
  transposePitchClass,
} from "../../theory/interval";
import { isSamePitch, isSamePitchClass, type Pitch } from "../../theory/pitch";
import { listMovesFrom, type Transition, type VoiceMove } from "../transition";
import { createViolation, type Violation } from "../violation";
import { isAdjacentPair, isInnerVoice } from "../voices";

const FALLING_THIRD_STEPS = -2;

export function findUnresolvedLeadingTones(transition: Transition): Violation[] {
  const { chords } = transition;
  if (!chords?.from.leadingTone) {
    return [];
  }
  const expectedTone = transposePitchClass(chords.from.leadingTone, MINOR_SECOND);
  const isIntoTonic = isSamePitchClass(chords.to.root, expectedTone);
  if (!isIntoTonic && !isDeceptiveResolution(chords.from, chords.to)) {
    return [];
  }
  const isAccepted = isIntoTonic ? isAcceptedIntoTonic : isAcceptedDeceptively;
  return listMovesFrom(transition, chords.from.leadingTone)
    .filter((move) => !isResolvedOrHeld(move) && !isAccepted(move, transition))
    .map(({ from, to }) => createViolation("unresolvedLeadingTone", [from, to], { expectedTone }));
}

function isDeceptiveResolution(from: Chord, to: Chord): boolean {
  const submediantStep = transposePitchClass(from.root, MAJOR_SECOND).step;
  return from.numeral.degree === 5 && !to.numeral.name && to.root.step === submediantStep;
}

function getResolutionPitch(move: VoiceMove): Pitch {
  return transposePitch(move.from.pitch, MINOR_SECOND);
}

/** A held note includes one that is chromatically altered. */
function isResolvedOrHeld(move: VoiceMove): boolean {
  return move.interval.steps === 0 || isSamePitch(move.to.pitch, getResolutionPitch(move));
}

function isAcceptedIntoTonic(move: VoiceMove, { moves }: Transition): boolean {
  if (!isInnerVoice(move.voice)) {
    return false;
  }
  const isResolvedByUpperNeighbor = moves.some(
    (other) =>
      isAdjacentPair([other.voice, move.voice]) &&
      isSamePitch(other.to.pitch, getResolutionPitch(move)),
  );
  return move.interval.steps === FALLING_THIRD_STEPS || isResolvedByUpperNeighbor;
}

function isAcceptedDeceptively(move: VoiceMove): boolean {
  return move.voice !== "soprano" && isFallOf(move.interval, MAJOR_SECOND);
}
