import { createScore } from "@/test/factories/scores";

import { createCircle, findAnnotationAt } from "./geometry";
import { createStroke, placeStroke } from "./strokes";
import { layoutScore } from "../engraving/scoreLayout";
import { engraveSystem } from "../engraving/system/engraveSystem";

const SCORE = createScore([["C4+G4 D4 E4 F4 | G4/8 A4/8 B4 C5/2 | D5 C5 B4 A4 | G4 F4 E4 D4"]]);
const [WIDE_SYSTEM] = layoutScore(SCORE, 120).systems.map(engraveSystem);
const NARROW_SYSTEMS = layoutScore(SCORE, 30).systems.map(engraveSystem);

function listNotes(system) {
  return system.events.flatMap(({ notes }) => notes);
}

it("keeps a pen stroke on its notes across other line breaks", () => {
  const stroke = createStroke(WIDE_SYSTEM, listNotes(WIDE_SYSTEM));

  const points = NARROW_SYSTEMS.flatMap((system) => placeStroke(system, stroke).flat());

  expect(NARROW_SYSTEMS.length).toBeGreaterThan(1);
  expect(points).toEqual(
    NARROW_SYSTEMS.flatMap(listNotes).map(({ x, y }) => ({
      x: expect.closeTo(x, 1),
      y: expect.closeTo(y, 1),
    })),
  );
});

it("keeps a circle on one note of a chord at another width", () => {
  const circles = listNotes(WIDE_SYSTEM).map((note) => createCircle(WIDE_SYSTEM, note));
  const [system] = NARROW_SYSTEMS;

  expect(findAnnotationAt(system, circles, listNotes(system)[1])).toEqual({
    kind: "circle",
    position: { measureIndex: 0, offset: 0, staffIndex: 0, voiceIndex: 0 },
    noteIndex: 1,
  });
});

it("finds no annotation far from a tap", () => {
  const notes = listNotes(WIDE_SYSTEM);

  expect(
    findAnnotationAt(WIDE_SYSTEM, [createCircle(WIDE_SYSTEM, notes[0])], notes.at(-1)),
  ).toBeUndefined();
});
