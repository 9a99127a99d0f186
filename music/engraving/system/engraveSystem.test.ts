import { createScore } from "@/test/factories/scores";

import { engraveSystem } from "./engraveSystem";
import { layoutScore } from "../scoreLayout";

it("numbers a volta bracket only in the system where it starts", () => {
  const score = createScore([["C4/1 | D4/1 | E4/1"]]);
  Object.assign(score.measures[1], { endingNumbers: [1] });
  Object.assign(score.measures[2], { endingNumbers: [1] });

  const systems = layoutScore(score, 1).systems.map(engraveSystem);

  expect(systems.map(({ labelsPath }) => labelsPath !== "")).toEqual([false, true, false]);
});
