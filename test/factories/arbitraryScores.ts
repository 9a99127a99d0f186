// Random scores that use every field of the model.
import fc from "fast-check";

import { CLEFS } from "@/music/score/clef";
import { TICKS_PER_QUARTER } from "@/music/score/duration";
import { createMeasureRest } from "@/music/score/events";
import { parseKey } from "@/music/theory/key";

import { parseEvents } from "./scores";

const MARKUP_TEXT = '<b>Chœur & "fa♯"';
/** Each lasts one quarter note. */
const BEATS = [
  "C4",
  "F#4~",
  "Bbb2+D3+G##5~(",
  "r^",
  "s",
  "E5/8(' D5/8>-",
  "A3/8. B3/16(",
  "C4/8t r/8t E4/8t^'",
  "s/16 G4/32 G4/32~ G4/8",
];
const ANNOTATION_TEXTS = {
  romanNumeral: ["V65", "vi=G:ii", "viiø7", "f#:i", "V7/V", "bVI", "Ger65", "VI=Sol:II", "?"],
  figuredBass: ["6 4", "+4", "7 +", "6 5/", "#", "bb7 n3", "+#6"],
  chordSymbol: ["C", "Bbm7b5/Fb", "G7b9", "C6/9", "N.C."],
  text: [MARKUP_TEXT, " two\nlines ", "cresc."],
  dynamic: ["mf", "sfz", "dolce"],
  tempo: ["Andante", ""],
};

const clef = fc.constantFrom(...Object.values(CLEFS));

function createRecord(required, optional) {
  return fc.record(
    { ...required, ...optional },
    { requiredKeys: Object.keys(required), noNullPrototype: true },
  );
}

function createArray(item, length) {
  return fc.array(item, { minLength: length, maxLength: length });
}

function createArbitraryAnnotation(offset, staffCount) {
  return fc.constantFrom(...Object.keys(ANNOTATION_TEXTS)).chain((kind) =>
    createRecord(
      {
        kind: fc.constant(kind),
        text: fc.constantFrom(...ANNOTATION_TEXTS[kind]),
        offset,
        staffIndex: fc.nat(staffCount - 1),
      },
      kind === "tempo" ? { quartersPerMinute: fc.constantFrom(60, 82.5) } : {},
    ),
  );
}

function createArbitraryMeasure(beatCount, staffCount) {
  const ticks = beatCount * TICKS_PER_QUARTER;
  const offset = fc.nat(2 * beatCount - 1).map((eighths) => (eighths * TICKS_PER_QUARTER) / 2);
  const voice = fc.oneof(
    fc.constantFrom([], [createMeasureRest(ticks)]),
    createArray(fc.constantFrom(...BEATS), beatCount).map((beats) => parseEvents(beats.join(" "))),
  );
  const staff = createRecord(
    {
      clef,
      key: fc.constantFrom("C", "a", "Cb", "f#").map(parseKey),
      voices: fc.array(voice, { maxLength: 4 }),
    },
    {
      clefChanges: createArray(createRecord({ offset: offset.filter(Boolean), clef }), 1),
      reversedVoiceIndices: fc.constantFrom([0], [0, 1]),
    },
  );
  return createRecord(
    {
      timeSignature: fc.constantFrom(
        { numerator: beatCount, denominator: 4 },
        { numerator: 2, denominator: 2, symbol: "cut" },
      ),
      ticks: fc.constant(ticks),
      staves: createArray(staff, staffCount),
      annotations: fc.array(createArbitraryAnnotation(offset, staffCount), { maxLength: 5 }),
    },
    {
      startsRepeat: fc.constant(true),
      endBarline: fc.constantFrom("single", "double", "final", "repeat"),
      endingNumbers: fc.constantFrom([1], [2], [1, 2]),
    },
  );
}

const part = createRecord(
  { name: fc.constantFrom("", "Piano", MARKUP_TEXT), staffCount: fc.constantFrom(1, 2) },
  { transposition: fc.constant({ steps: -8, semitones: -14 }) },
);

export const arbitraryScore = fc.array(part, { minLength: 1, maxLength: 2 }).chain((parts) => {
  const staffCount = parts.reduce((count, { staffCount }) => count + staffCount, 0);
  const measure = fc
    .integer({ min: 1, max: 5 })
    .chain((beatCount) => createArbitraryMeasure(beatCount, staffCount));
  return createRecord(
    {
      title: fc.constantFrom("", " Chorale ", MARKUP_TEXT),
      figureConvention: fc.constantFrom("standard", "french"),
      parts: fc.constant(parts),
      measures: fc.array(measure, { minLength: 1, maxLength: 4 }),
    },
    { composer: fc.constant(MARKUP_TEXT) },
  );
});
