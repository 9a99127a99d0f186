import { formatVoice } from "@/test/factories/editing";
import { createScore } from "@/test/factories/scores";

import { insertMeasures, resizeFirstMeasure } from "./measures";
import { setTimeSignature } from "./metre";
import { removeStaff, setClef, setKey } from "./staves";
import { CLEFS } from "../score/clef";
import { TICKS_PER_QUARTER } from "../score/duration";
import { parseTimeSignature } from "../score/timeSignature";
import { formatKey, parseKey } from "../theory/key";

const NUMERAL = { kind: "romanNumeral", offset: 0, staffIndex: 0, text: "V" };

it("moves the barlines for a new metre", () => {
  const score = createScore([["C4/2 D4/2 | E4/1"]]);

  expect(formatVoice(setTimeSignature(score, 0, parseTimeSignature("3/4")))).toBe(
    "C4/2 D4~ | D4 E4/2~ | E4/2 r",
  );
});

it("keeps an annotation with its note in a new metre", () => {
  const score = createScore([["C4/1 | E4/1"]], { annotations: [[], [NUMERAL]] });

  const { measures } = setTimeSignature(score, 0, parseTimeSignature("3/4"));

  expect(measures[1].annotations).toEqual([{ ...NUMERAL, offset: TICKS_PER_QUARTER }]);
});

it("sets a key up to the next key change", () => {
  const score = setKey(createScore([["r/1 | r/1 | r/1"]]), 2, parseKey("F"));

  const { measures } = setKey(score, 0, parseKey("e"));

  expect(measures.map(({ staves }) => formatKey(staves[0].key))).toEqual(["e", "e", "F"]);
});

it("changes the clef inside a measure", () => {
  const position = { measureIndex: 0, offset: TICKS_PER_QUARTER, staffIndex: 0, voiceIndex: 0 };

  const { measures } = setClef(createScore([["r/1 | r/1"]]), position, CLEFS.alto);

  expect(measures.map(({ staves }) => staves[0])).toMatchObject([
    { clef: CLEFS.treble, clefChanges: [{ offset: TICKS_PER_QUARTER, clef: CLEFS.alto }] },
    { clef: CLEFS.alto },
  ]);
});

it("removes a tie across an inserted measure", () => {
  expect(formatVoice(insertMeasures(createScore([["C4/1~ | C4/1"]]), 1, 1))).toBe(
    "C4/1 | r/1 | C4/1",
  );
});

it("keeps the analysis of a removed staff", () => {
  const score = createScore([["r/1"], ["r/1"]], { annotations: [[{ ...NUMERAL, staffIndex: 1 }]] });

  expect(removeStaff(score, 1).measures[0].annotations).toEqual([NUMERAL]);
});

it("makes a pickup by removing leading rests", () => {
  expect(formatVoice(resizeFirstMeasure(createScore([["r/2 r C4"]]), TICKS_PER_QUARTER))).toBe(
    "C4",
  );
});

it("refuses a pickup that would remove notes", () => {
  expect(() => resizeFirstMeasure(createScore([["C4/1"]]), TICKS_PER_QUARTER)).toThrow(
    "pickupHasNotes",
  );
});
