import fc from "fast-check";

import { arbitraryScore } from "@/test/factories/arbitraryScores";
import { createScore } from "@/test/factories/scores";

import { parseScore, serializeScore } from "./scoreFile";

const TEXT = serializeScore(createScore([["C4/1 | D4/1"]]));

it("restores any score", () => {
  fc.assert(
    fc.property(arbitraryScore, (score) => {
      expect(parseScore(serializeScore(score))).toEqual(score);
    }),
    { numRuns: 20 },
  );
});

it.each([
  ["is empty", "", "SyntaxError"],
  ["ends inside a measure", TEXT.slice(0, -5), "SyntaxError"],
  ["ends between measures", TEXT.slice(0, TEXT.lastIndexOf("\n")), "measureCount=2"],
  ["has another version", TEXT.replace('"version":1', '"version":2'), "version=2"],
  ["lacks a staff", TEXT.replace('"staffCount":1', '"staffCount":2'), "staffCount=2"],
])("rejects a file that %s", (_, text, expectedCause) => {
  expect(() => parseScore(text)).toThrow(new RegExp(`score file is unreadable.*${expectedCause}`));
});
