import fc from "fast-check";

import { createScore } from "@/test/factories/scores";

import { GLYPHS } from "../glyphs";
import { placeGlyph } from "../shapes";
import { layoutMeasure } from "./layoutMeasure";

const ACCIDENTAL_NAMES = new Map([
  [GLYPHS.accidentalSharp, "#"],
  [GLYPHS.accidentalNatural, "n"],
  [GLYPHS.accidentalFlat, "b"],
  [undefined, "-"],
]);

/** Returns the voices of the last measure of one treble staff. */
function layoutVoices(voices, options) {
  const { measures } = createScore([voices], options);
  return layoutMeasure(measures.at(-1), measures.at(-2)).staves[0].voices;
}

function layoutEvents(voices, options) {
  return layoutVoices(voices, options).flatMap((voice) => voice.events);
}

function isOverlapping(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

it.each([
  ["a third", "C5", "A4", 0, 0],
  ["a unison of equal values", "G4", "G4", 0, 0],
  ["a second", "C5", "B4", 0, 1.06],
  ["a unison of whole notes", "G4/1", "G4/1", 0, 1.69],
  ["a unison of a half and a quarter", "G4/2", "G4 G4", 0, 1.4],
  ["crossed voices", "E4", "A4", 0.4, 0],
  ["F sharp against F natural", "F#4", "F4", 0, 2.6],
])("offsets the two voices of %s", (_, soprano, alto, expectedSopranoX, expectedAltoX) => {
  const [upper, lower] = layoutEvents([soprano, alto]);

  expect([upper.x, lower.x]).toEqual([
    expect.closeTo(expectedSopranoX),
    expect.closeTo(expectedAltoX),
  ]);
});

it.each([
  ["lasts for the measure", ["F#4 F#4 F4"], "C", "# - n"],
  ["is implied by the key", ["F#4 F4"], "G", "- n"],
  ["is restated in another octave", ["F#4 F#5"], "C", "# #"],
  ["is cancelled in the next measure", ["F#4 | F4 F4"], "C", "n -"],
  ["is not repeated on a tied note", ["F#4~ | F#4 F#4"], "C", "- #"],
  ["is shown on both notes of an altered unison", ["F#4", "F4"], "G", "# n"],
])("an accidental %s", (_, voices, key, expectedAccidentals) => {
  const accidentals = layoutEvents(voices, { key }).map(({ noteheads }) => noteheads[0].accidental);

  expect(accidentals.map((glyph) => ACCIDENTAL_NAMES.get(glyph)).join(" ")).toBe(
    expectedAccidentals,
  );
});

it("puts the dot of a lower voice below its line", () => {
  const dotYs = layoutEvents(["B4/2.", "G4/2."]).map(({ marks }) => marks[0].y);

  expect(dotYs).toEqual([1.5, 3.5]);
});

it.each([
  ["3/4", [2, 2, 2]],
  ["6/8", [3, 3]],
])("beams six eighths in %s as %j", (metre, expectedSizes) => {
  const [{ beamRanges }] = layoutVoices(["C5/8 ".repeat(6)], { metre });

  expect(beamRanges.map(({ start, end }) => end - start)).toEqual(expectedSizes);
});

it("never lets an accidental or a dot touch another symbol of two voices", () => {
  const pitch = fc.tuple(
    fc.constantFrom(..."CDEFGAB"),
    fc.constantFrom("", "#", "b", "bb"),
    fc.constantFrom(4, 5),
  );
  const note = fc
    .tuple(pitch, fc.constantFrom("/1", "/2.", "/4"))
    .map((parts) => parts.flat().join(""));

  fc.assert(
    fc.property(note, note, (soprano, alto) => {
      const events = layoutEvents([soprano, alto]);
      const marks = events.flatMap((event) => event.marks);
      const noteheads = events.map(({ glyph, x, topY }) => placeGlyph(glyph, x, topY));
      const isSharedMark = (first, second) => first.x === second.x && first.y === second.y;
      const collisions = marks.filter((mark) =>
        [...marks, ...noteheads].some(
          (other) => !isSharedMark(mark, other) && isOverlapping(mark, other),
        ),
      );
      expect(collisions).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

it.each([
  ["eighths by half measure in 4/4", "4/4", "C4/8 D4/8 E4/8 F4/8 G4 A4/8 B4/8", [4, 2]],
  ["triplets by quarter in 2/2", "2/2", "C4/8t D4/8t E4/8t C4/8t D4/8t E4/8t r/2", [3, 3]],
])("beams %s", (_, metre, voice, expectedNoteCounts) => {
  const [measure] = createScore([[voice]], { metre }).measures;

  const { beamRanges } = layoutMeasure(measure, undefined).staves[0].voices[0];

  expect(beamRanges.map(({ start, end }) => end - start)).toEqual(expectedNoteCounts);
});
