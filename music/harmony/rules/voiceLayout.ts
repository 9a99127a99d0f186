// Range, order and distance of the voices.
import { getInterval } from "../../theory/interval";
import { getMidiNumber } from "../../theory/pitch";
import { isCrossing } from "../pairMotion";
import type { CheckedSlot } from "../slot";
import { listPairNotes, type Transition } from "../transition";
import { createViolation, type Violation, type VoiceNote } from "../violation";
import { isAdjacentPair, isInVoiceRange, type Voice } from "../voices";

/** The widest distance from each voice down to its neighbour. */
const MAX_SPACING_SEMITONES: Partial<Record<Voice, number>> = { soprano: 12, alto: 16 };

export function findRangeErrors({ notes }: CheckedSlot): Violation[] {
  return notes
    .filter((note) => !isInVoiceRange(note.voice, getMidiNumber(note.pitch)))
    .map((note) => createViolation("voiceRange", [note]));
}

export function findCrossings({ notes }: CheckedSlot): Violation[] {
  return listAdjacentNotes(notes)
    .filter(([upper, lower]) => isCrossing(upper.pitch, lower.pitch))
    .map((pair) => createViolation("voiceCrossing", pair));
}

export function findSpacingErrors({ notes }: CheckedSlot): Violation[] {
  return listAdjacentNotes(notes)
    .filter(([upper, lower]) => {
      const { semitones } = getInterval(lower.pitch, upper.pitch);
      return semitones > (MAX_SPACING_SEMITONES[upper.voice] ?? Infinity);
    })
    .map((pair) => createViolation("voiceSpacing", pair));
}

export function findOverlaps({ pairs, isRootUnchanged }: Transition): Violation[] {
  if (isRootUnchanged) {
    return [];
  }
  return pairs
    .filter((pair) => pair.motion.isOverlapping && isAdjacentPair(pair.voices))
    .map((pair) => createViolation("voiceOverlap", listPairNotes(pair)));
}

function listAdjacentNotes(notes: readonly VoiceNote[]): (readonly [VoiceNote, VoiceNote])[] {
  return notes.flatMap((upper, index) => {
    const lower = notes[index + 1];
    return lower && isAdjacentPair([upper.voice, lower.voice]) ? [[upper, lower] as const] : [];
  });
}
