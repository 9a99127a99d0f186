import { scanVoicePairs } from "./voiceLines";
import { parsePitch } from "../theory/pitch";

/** Each note is `[onset, duration, pitch]`. */
function scanOuterVoices(soprano, bass) {
  const createLine = (notes) =>
    notes.map(([onset, duration, name]) => ({ onset, duration, pitch: parsePitch(name) }));
  const lines = { soprano: createLine(soprano), alto: [], tenor: [], bass: createLine(bass) };
  return scanVoicePairs(lines).map(({ kind, onset }) => `${kind} ${onset}`);
}

it("finds fifths that a passing note makes", () => {
  const soprano = [
    [0, 1, "D5"],
    [1, 1, "C5"],
    [2, 2, "D5"],
  ];

  expect(
    scanOuterVoices(soprano, [
      [0, 2, "F3"],
      [2, 2, "G3"],
    ]),
  ).toEqual(["parallelFifths 2"]);
});

it("ignores fifths that a rest separates", () => {
  expect(
    scanOuterVoices(
      [
        [0, 1, "C5"],
        [2, 2, "D5"],
      ],
      [
        [0, 2, "F3"],
        [2, 2, "G3"],
      ],
    ),
  ).toEqual([]);
});

it("finds a crossing against a held note", () => {
  expect(
    scanOuterVoices(
      [[0, 2, "C4"]],
      [
        [0, 1, "A3"],
        [1, 1, "D4"],
      ],
    ),
  ).toEqual(["voiceCrossing 1"]);
});
