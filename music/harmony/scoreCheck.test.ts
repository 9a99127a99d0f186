import { createScore } from "@/test/factories/scores";

import { checkScoreHarmony } from "./scoreCheck";
import { TICKS_PER_QUARTER } from "../score/duration";

function createChorale([soprano, alto, tenor, bass], numerals = []) {
  const annotations = numerals.map((text, index) => ({
    kind: "romanNumeral",
    offset: 2 * index * TICKS_PER_QUARTER,
    staffIndex: 1,
    text,
  }));
  return createScore(
    [
      [soprano, alto],
      [tenor, bass],
    ],
    { annotations: [annotations] },
  );
}

function listRules(score) {
  return checkScoreHarmony(score).map(({ violation }) => violation.rule);
}

it("locates parallel fifths across a barline", () => {
  const score = createChorale(["G4/1 | A4/1", "E4/1 | F4/1", "C4/1 | C4/1", "C3/1 | D3/1"]);

  expect(checkScoreHarmony(score)).toMatchObject([
    {
      violation: { rule: "parallelFifths", voices: ["soprano", "bass"] },
      time: { measureIndex: 1, offset: 0 },
      positions: [
        { measureIndex: 0, staffIndex: 0, voiceIndex: 0 },
        { measureIndex: 0, staffIndex: 1, voiceIndex: 1 },
        { measureIndex: 1, staffIndex: 0, voiceIndex: 0 },
        { measureIndex: 1, staffIndex: 1, voiceIndex: 1 },
      ],
    },
  ]);
});

it("reports a held note once", () => {
  expect(listRules(createChorale(["E4 F4 G4 E4", "C4/1", "G3/1", "C2/1"]))).toEqual(["voiceRange"]);
});

it("does not report an unwritten voice", () => {
  expect(listRules(createChorale(["E5/1", "s/1", "r/1", "C3/1"], ["I"]))).toEqual([]);
});

it.each([
  [[], []],
  [["V", "I"], ["unresolvedLeadingTone"]],
])("applies the chord rules under the numerals %j", (numerals, expectedRules) => {
  const score = createChorale(["B4/2 G4/2", "D4/2 E4/2", "G3/2 G3/2", "G2/2 C3/2"], numerals);

  expect(listRules(score).filter((rule) => rule !== "unusualDoubling")).toEqual(expectedRules);
});

it("reads four parts that are written as chords", () => {
  expect(listRules(createScore([["C4+E4+G4/2 C4+F4+A4/2"], ["C3/2 D3/2"]]))).toEqual([
    "parallelFifths",
  ]);
});

it("returns undefined for a melody", () => {
  expect(checkScoreHarmony(createScore([["C4/1"]]))).toBeUndefined();
});
