import type { Score } from "../score/model";
import { parseNotationText } from "../score/notationText";
import { parseKey } from "../theory/key";
import { formatPitch } from "../theory/pitch";
import { spellMidiNumber } from "../theory/spelling";

const MELODIES = {
  melody: { key: "G", notes: "G4 A4 B4 C5 | D5 B4 C5 A4 | G4/1" },
  majorScale: { key: "C", notes: "C4 D4 E4 F4 | G4 A4 B4 C5 | C4/1" },
  minorScale: { key: "d", notes: "D4 E4 F4 G4 | A4 Bb4 C#5 D5 | D4/1" },
  arpeggio: { key: "F", notes: "F4 C4 E4 G4 | Bb4 G4 E4 C4 | F4/1" },
};

type MelodyId = keyof typeof MELODIES;

export const MELODY_IDS = Object.keys(MELODIES) as MelodyId[];

export function createBuiltInMelody(id: MelodyId, title: string): Score {
  const { key, notes } = MELODIES[id];
  return createMelody(title, key, notes);
}

export function createSingleNoteMelody(midiNumber: number, title: string): Score {
  const pitch = spellMidiNumber(midiNumber, parseKey("C"));
  return createMelody(title, "C", `${formatPitch(pitch)}/1`);
}

function createMelody(title: string, key: string, notes: string): Score {
  const staves = [{ clef: "treble", voices: [notes] }] as const;
  return { ...parseNotationText({ key, metre: "4/4", staves }), title };
}
