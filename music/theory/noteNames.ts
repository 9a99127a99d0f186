import type { Pitch, PitchClass, Step } from "./pitch";

/** "solfege" is fixed do, with French octave numbers: C4 is do3. */
export type NoteNaming = "letters" | "solfege";

const SOLFEGE_SYLLABLES: Record<Step, string> = {
  C: "do",
  D: "ré",
  E: "mi",
  F: "fa",
  G: "sol",
  A: "la",
  B: "si",
};

/** Returns the display name of a note without its octave: `F♯` or `fa♯`. */
export function formatNoteName({ step, alter }: PitchClass, naming: NoteNaming): string {
  const accidentals = alter < 0 ? "♭".repeat(-alter) : "♯".repeat(alter);
  return (naming === "solfege" ? SOLFEGE_SYLLABLES[step] : step) + accidentals;
}

/** Returns the display name of a pitch: `F♯4` or `fa♯3`. */
export function formatPitchName(pitch: Pitch, naming: NoteNaming): string {
  return formatNoteName(pitch, naming) + (naming === "solfege" ? pitch.octave - 1 : pitch.octave);
}
