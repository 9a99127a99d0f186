import { type Chord, isCadentialSixFour, isDominant, isRootPosition } from "../../theory/chord";
import type { Slot } from "../slot";
import { listMovesFrom, type Transition, type VoiceMove } from "../transition";
import {
  createViolation,
  type Violation,
  type ViolationReason,
  type VoiceNote,
} from "../violation";

/** Returns at most one violation: the first clause that the six-four breaks. */
export function findCadentialSixFourError(transition: Transition): Violation[] {
  const { chords, previous, current, earlierChord } = transition;
  if (!chords || !isCadentialSixFour(chords.from) || isCadentialSixFour(chords.to)) {
    return [];
  }
  const reportError = (reason: ViolationReason, notes: readonly VoiceNote[]): Violation[] => [
    createViolation("cadentialSixFour", notes, {
      position: current.slot.position,
      voices: [],
      reason,
    }),
  ];
  const [fourth, sixth] = chords.from.tones;
  const fourthMoves = listMovesFrom(transition, fourth);
  const sixthMoves = listMovesFrom(transition, sixth);

  if (!isAcceptedResolution(chords.to)) {
    return reportError("noDominant", previous.notes);
  }
  if (isWeakBeat(previous.slot) && !isCadentialSixFour(earlierChord)) {
    return reportError("weakBeat", previous.notes);
  }
  if (!fourthMoves.some((move) => move.interval.steps === -1)) {
    return reportError("unresolvedFourth", listHighestMoveNotes(fourthMoves));
  }
  if (!sixthMoves.some((move) => Math.abs(move.interval.steps) === 1)) {
    return reportError("unresolvedSixth", listHighestMoveNotes(sixthMoves));
  }
  return [];
}

/** V, V7 or V42. */
function isAcceptedResolution(chord: Chord): boolean {
  return isDominant(chord) && (isRootPosition(chord) || chord.bass === chord.seventh);
}

function isWeakBeat({ beatIndex, beatCount }: Slot): boolean {
  const isTripleMetre = beatCount === 3;
  return isTripleMetre ? beatIndex > 1 : beatIndex % 2 !== 0;
}

function listHighestMoveNotes([move]: readonly VoiceMove[]): VoiceNote[] {
  return move ? [move.from, move.to] : [];
}
