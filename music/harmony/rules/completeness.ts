import { isSamePitch } from "../../theory/pitch";
import type { Slot } from "../slot";
import { createViolation, type Violation } from "../violation";
import { VOICES, type Voicing } from "../voices";

export function findMissingNotes({ position, givenNote }: Slot, voicing: Voicing): Violation[] {
  return VOICES.filter((voice) => !voicing[voice] && voice !== givenNote?.voice).map((voice) =>
    createViolation("missingNote", [], { position, voices: [voice] }),
  );
}

export function findAlteredGivenVoice(
  { position, givenNote }: Slot,
  voicing: Voicing,
): Violation[] {
  if (!givenNote) {
    return [];
  }
  const writtenPitch = voicing[givenNote.voice];
  if (writtenPitch && isSamePitch(writtenPitch, givenNote.pitch)) {
    return [];
  }
  return [createViolation("alteredGivenVoice", [{ position, ...givenNote }])];
}
