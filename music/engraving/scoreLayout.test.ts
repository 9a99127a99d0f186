import fc from "fast-check";

import { createScore, parseEvents } from "@/test/factories/scores";

import { layoutScore } from "./scoreLayout";
import { updateVoice } from "../editing/updateScore";
import { engraveSystem } from "./system/engraveSystem";

const WIDTH = 40;
const MEASURE_COUNT = 24;

function createMelody() {
  return createScore([[Array(MEASURE_COUNT).fill("C5 D5 E5 F5").join("|")]]);
}

function replaceMeasure(score, measureIndex, text) {
  return updateVoice(score, { measureIndex, staffIndex: 0, voiceIndex: 0 }, () =>
    parseEvents(text),
  );
}

function engraveFirstSystem(staves) {
  return engraveSystem(layoutScore(createScore(staves), WIDTH).systems[0]);
}

function listPaths({ systems }) {
  return systems.map(engraveSystem).map(({ events }) => events.map(({ path }) => path).join(""));
}

it("justifies a system to the requested width", () => {
  const system = engraveSystem(layoutScore(createMelody(), WIDTH).systems[0]);

  expect(system.measures.at(-1).end).toBeCloseTo(WIDTH);
});

it("lays out only the requested measures of a long score", () => {
  expect(layoutScore(createMelody(), WIDTH, { minMeasureCount: 4 }).systems).toHaveLength(2);
});

it("keeps the plans of the systems away from an edit", () => {
  const previous = layoutScore(createMelody(), WIDTH);

  const { systems } = layoutScore(replaceMeasure(previous.score, 10, "G5 D5 E5 F5"), WIDTH, {
    previous,
  });

  expect(systems.filter((plan) => !previous.systems.includes(plan)).length).toBeLessThanOrEqual(2);
});

it("gives the same result incrementally as from scratch", () => {
  const edit = fc.tuple(
    fc.nat(MEASURE_COUNT - 1),
    fc.constantFrom("C5/1~", "F#5/2 C#5/2", "Ab4/8 ".repeat(8)),
  );

  fc.assert(
    fc.property(fc.array(edit, { maxLength: 6 }), (edits) => {
      const layout = edits.reduce(
        (previous, [index, text]) =>
          layoutScore(replaceMeasure(previous.score, index, text), WIDTH, { previous }),
        layoutScore(createMelody(), WIDTH),
      );
      expect(listPaths(layout)).toEqual(
        listPaths(layoutScore(structuredClone(layout.score), WIDTH)),
      );
    }),
    { numRuns: 30 },
  );
});

it("moves the staves apart when the inner voices approach each other", () => {
  const getStaffDistance = ({ staffTops }) => staffTops[1] - staffTops[0];

  const narrow = engraveFirstSystem([
    ["E5", "C5"],
    ["E3", "C3"],
  ]);
  const wide = engraveFirstSystem([
    ["E4", "G3"],
    ["G4", "C3"],
  ]);

  expect(getStaffDistance(wide)).toBeGreaterThan(getStaffDistance(narrow) + 3);
});

it("widens a system whose only measure does not fit", () => {
  expect(engraveFirstSystem([["C5/32 ".repeat(32)]]).width).toBeGreaterThan(WIDTH);
});
