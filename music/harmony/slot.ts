import type { Violation, VoiceNote } from "./violation";
import { type Voice, VOICES, type Voicing } from "./voices";
import type { Chord } from "../theory/chord";
import { isSamePitchClass, type Pitch, type PitchClass } from "../theory/pitch";
import type { Harmony } from "../theory/progression";

/** What one chord of an exercise asks for. */
export interface Slot {
  readonly position: number;
  /** Zero-based beat within a measure of `beatCount` beats. */
  readonly beatIndex: number;
  readonly beatCount: number;
  readonly givenNote: { readonly voice: Voice; readonly pitch: Pitch } | undefined;
  /** The accepted harmonies. With none, only the rules that need no chord apply. */
  readonly candidates: readonly Candidate[];
}

export interface Candidate extends Harmony {
  /** The chord's tones and their accepted enharmonic spellings. */
  readonly spellings: readonly PitchClass[];
}

/** A slot together with the notes written in it. */
export interface CheckedSlot {
  readonly slot: Slot;
  /** The written notes, highest voice first, with the given note restored. */
  readonly notes: readonly VoiceNote[];
  /** Set only if the slot is correct, so a rule that reads it applies to correct slots only. */
  readonly harmony: Harmony | undefined;
  readonly slotErrors: readonly Violation[];
}

export function createCandidate(chord: Chord): Candidate {
  return { arrival: chord, departure: chord, spellings: chord.tones };
}

export function listNotes(voicing: Voicing, position: number): VoiceNote[] {
  return VOICES.flatMap((voice) => {
    const pitch = voicing[voice];
    return pitch ? { position, voice, pitch } : [];
  });
}

export function findNote(checked: CheckedSlot | undefined, voice: Voice): VoiceNote | undefined {
  return checked?.notes.find((note) => note.voice === voice);
}

export function includesTone(tones: readonly PitchClass[], pitchClass: PitchClass): boolean {
  return tones.some((tone) => isSamePitchClass(tone, pitchClass));
}
