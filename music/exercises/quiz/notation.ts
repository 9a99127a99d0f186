// The pitches and scores from which questions are built.
import type { Schemas } from "@/types/resources";

import type { ChordSequence, Passage } from "./question";
import { getItem, sumBy } from "../../arrays";
import type { Score } from "../../score/model";
import { type NotationText, parseNotationText } from "../../score/notationText";
import { getFullMeasureTicks } from "../../score/timeSignature";
import { type Interval, transposePitch } from "../../theory/interval";
import { formatKey, type Key, parseKey, transposeKey } from "../../theory/key";
import {
  createNaturalPitch,
  formatPitch,
  formatPitchClass,
  getDiatonicIndex,
  getMidiNumber,
  parsePitch,
  type Pitch,
} from "../../theory/pitch";

const MIDDLE_C_MIDI_NUMBER = 60;
const PITCH_NAME_PATTERN = /[A-G][#b]*\d/g;
const RARE_SPELLINGS = ["E#", "B#", "Fb", "Cb"];

/** Inclusive scientific pitch names. */
type PitchRange = Schemas["PitchRange"];

/** Returns the naturals of `range`, and both spellings of its black keys. */
export function listPitches(range: PitchRange): Pitch[] {
  const lowestIndex = getDiatonicIndex(parsePitch(range.lowest));
  const stepCount = getDiatonicIndex(parsePitch(range.highest)) - lowestIndex + 1;
  return Array.from({ length: stepCount }, (_, index) => createNaturalPitch(lowestIndex + index))
    .flatMap((natural) => [-1, 0, 1].map((alter) => ({ ...natural, alter })))
    .filter((pitch) => !RARE_SPELLINGS.includes(formatPitchClass(pitch)))
    .filter(createRangePredicate(range));
}

export function createRangePredicate(range: PitchRange): (pitch: Pitch) => boolean {
  const lowest = getMidiNumber(parsePitch(range.lowest));
  const highest = getMidiNumber(parsePitch(range.highest));
  return (pitch) => getMidiNumber(pitch) >= lowest && getMidiNumber(pitch) <= highest;
}

export function transposeKeyName(keyName: string, interval: Interval): string {
  return formatKey(transposeKey(parseKey(keyName), interval));
}

export function createTransposedScore(notation: NotationText, interval: Interval): Score {
  const transposeName = (name: string): string =>
    formatPitch(transposePitch(parsePitch(name), interval));
  return parseNotationText({
    key: transposeKeyName(notation.key, interval),
    metre: notation.metre,
    staves: notation.staves.map(({ clef, voices }) => ({
      clef,
      voices: voices.map((voice) => voice.replace(PITCH_NAME_PATTERN, transposeName)),
    })),
  });
}

/** Returns one measure that holds one or two chords; an empty chord leaves its place blank. */
export function createChordScore(chords: ChordSequence): Score {
  const pitches = chords.flat();
  const isLow = sumBy(pitches, getMidiNumber) / pitches.length < MIDDLE_C_MIDI_NUMBER;
  const events = chords.map(
    (chord) => `${chord.map(formatPitch).join("+") || "s"}/${chords.length}`,
  );
  return parseNotationText({
    key: "C",
    metre: "2/2",
    staves: [{ clef: isLow ? "bass" : "treble", voices: [events.join(" ")] }],
  });
}

/** Returns the passage of each event of the score's first voice. */
export function listEventPassages({ measures }: Score): Passage[] {
  return measures.flatMap(({ staves }, measureIndex) => {
    let offset = 0;
    return getItem(getItem(staves, 0).voices, 0).map(({ duration }) => {
      const start = { measureIndex, offset };
      offset += duration.ticks;
      return { start, end: { measureIndex, offset } };
    });
  });
}

export function listMidiChords(chords: ChordSequence): number[][] {
  return chords.map((chord) => chord.map(getMidiNumber));
}

export function getScoreKey({ measures }: Score): Key {
  return getItem(getItem(measures, 0).staves, 0).key;
}

export function hasPickup({ measures }: Score): boolean {
  const { ticks, timeSignature } = getItem(measures, 0);
  return ticks < getFullMeasureTicks(timeSignature);
}

export function getAverageMidiNumber({ measures }: Score, measureIndex: number): number {
  const notes = getItem(measures, measureIndex)
    .staves.flatMap(({ voices }) => voices.flat())
    .flatMap((event) => event.notes);
  return Math.round(sumBy(notes, ({ pitch }) => getMidiNumber(pitch)) / notes.length);
}
