import { parseMidi } from "midi-file";

import { createScore } from "@/test/factories/scores";

import { exportMidi } from "./exportMidi";

function listEvents(score, ...types) {
  const { tracks } = parseMidi(exportMidi(score));
  return tracks.flat().filter(({ type }) => types.includes(type));
}

function listNoteNumbers(score) {
  return listEvents(score, "noteOn").map(({ noteNumber }) => noteNumber);
}

it("writes tied notes as one note", () => {
  const score = createScore([["C4/1~ | C4/2 C4/2"]]);

  expect(listEvents(score, "noteOn", "noteOff")).toMatchObject([
    { type: "noteOn", deltaTime: 0 },
    { type: "noteOff", deltaTime: 5760 },
    { type: "noteOn", deltaTime: 0 },
    { type: "noteOff", deltaTime: 1920 },
  ]);
});

it("gives the voices of a unison separate channels", () => {
  const score = createScore([["C4/1", "C4/2 r/2"]]);

  expect(listEvents(score, "noteOn")).toMatchObject([{ channel: 0 }, { channel: 1 }]);
});

it("states the metre and the key", () => {
  const score = createScore([["C4/2."]], { key: "c", metre: "6/8" });

  expect(listEvents(score, "timeSignature", "keySignature")).toMatchObject([
    { numerator: 6, denominator: 8 },
    { key: -3, scale: 1 },
  ]);
});

it("encodes the title as UTF-8", () => {
  const [{ text }] = listEvents({ ...createScore([["C4/1"]]), title: "Chœur en fa♯" }, "trackName");

  expect(Buffer.from(text, "latin1").toString()).toBe("Chœur en fa♯");
});

it("writes a transposing part at its sounding pitch", () => {
  const clarinet = { name: "Clarinet", staffCount: 1, transposition: { steps: -1, semitones: -2 } };

  expect(listNoteNumbers({ ...createScore([["D4/1"]]), parts: [clarinet] })).toEqual([60]);
});

it.each([
  [[1], [2], [60, 62, 60, 64]],
  [[1, 2], [3], [60, 62, 60, 62, 60, 64]],
])("plays ending %j and then ending %j", (firstNumbers, lastNumbers, expectedNotes) => {
  const score = createScore([["C4/1 | D4/1 | E4/1"]]);
  Object.assign(score.measures[1], { endingNumbers: firstNumbers, endBarline: "repeat" });
  Object.assign(score.measures[2], { endingNumbers: lastNumbers });

  expect(listNoteNumbers(score)).toEqual(expectedNotes);
});
