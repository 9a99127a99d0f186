import { groupBy } from "../arrays";
import { CLEFS } from "../score/clef";
import { createDuration, TICKS_PER_WHOLE } from "../score/duration";
import { createEvent } from "../score/events";
import type { Score } from "../score/model";
import { parseTimeSignature } from "../score/timeSignature";
import { type Key, parseKey } from "../theory/key";
import { parsePitch, type Pitch } from "../theory/pitch";
import { spellMidiNumber } from "../theory/spelling";

const NOTES_PER_MEASURE = 4;

/** Whole measures of quarter notes, then one whole note. */
const MELODIES = {
  melody: { key: "G", pitches: "G4 A4 B4 C5 D5 B4 C5 A4 G4" },
  majorScale: { key: "C", pitches: "C4 D4 E4 F4 G4 A4 B4 C5 C4" },
  minorScale: { key: "d", pitches: "D4 E4 F4 G4 A4 Bb4 C#5 D5 D4" },
  arpeggio: { key: "F", pitches: "F4 C4 E4 G4 Bb4 G4 E4 C4 F4" },
};

export type MelodyId = keyof typeof MELODIES;

export const MELODY_IDS = Object.keys(MELODIES) as MelodyId[];

export function createBuiltInMelody(id: MelodyId, title: string): Score {
  const { key, pitches } = MELODIES[id];
  return createMelody(title, parseKey(key), pitches.split(" ").map(parsePitch));
}

export function createSingleNoteMelody(midiNumber: number, title: string): Score {
  const key = parseKey("C");
  return createMelody(title, key, [spellMidiNumber(midiNumber, key)]);
}

function createMelody(title: string, key: Key, pitches: readonly Pitch[]): Score {
  const timeSignature = parseTimeSignature("4/4");
  const pitchesByMeasure = groupBy(pitches, (pitch) =>
    Math.floor(pitches.indexOf(pitch) / NOTES_PER_MEASURE),
  );
  const measures = [...pitchesByMeasure.values()].map((measurePitches) => {
    const duration = createDuration(measurePitches.length === 1 ? "whole" : "quarter");
    const voices = [measurePitches.map((pitch) => createEvent(duration, [pitch]))];
    return {
      timeSignature,
      ticks: TICKS_PER_WHOLE,
      staves: [{ clef: CLEFS.treble, key, voices }],
      annotations: [],
    };
  });
  return { title, figureConvention: "standard", parts: [{ name: "", staffCount: 1 }], measures };
}
