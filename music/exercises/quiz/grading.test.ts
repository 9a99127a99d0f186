import { gradeQuiz } from "./grading";
import { applyPlayedNotes } from "./responses";
import { parsePitch } from "../../theory/pitch";

function createQuestion(topic, pitchNames) {
  return { topic, choices: [], expectedPitches: pitchNames.split(" ").map(parsePitch) };
}

function findRule(question, response) {
  return gradeQuiz([question], [response]).errors[0]?.rule;
}

it.each([
  [57, 25, undefined],
  [81, -25, undefined],
  [69, 26, "outOfTune"],
  [70, 0, "wrongNote"],
])("grades note %i sung at %i cents for A4 as %s", (midiNumber, centsOffset, expectedRule) => {
  const response = { source: "voice", midiNumbers: [midiNumber], centsOffset };

  expect(findRule(createQuestion("note", "A4"), response)).toBe(expectedRule);
});

it.each([
  ["another spacing and doubling", [40, 60, 67, 72], undefined],
  ["another bass", [60, 64, 67], "wrongChord"],
  ["an added note", [64, 67, 70, 72], "wrongChord"],
])("grades a chord played with %s", (_, midiNumbers, expectedRule) => {
  const question = createQuestion("chord", "E4 G4 C5");

  expect(findRule(question, { source: "piano", midiNumbers })).toBe(expectedRule);
});

it.each([
  ["keys", "wrongNote"],
  ["piano", undefined],
])("grades an open-score chord in another octave from %s as %s", (source, expectedRule) => {
  const question = createQuestion("voicing", "C3 C4 E4 G4");

  expect(findRule(question, { source, midiNumbers: [48, 52, 55] })).toBe(expectedRule);
});

it("does not take the shown bass alone for an octave", () => {
  const question = createQuestion("interval", "C4 C5");

  expect(findRule(question, { source: "keys", midiNumbers: [60] })).toBe("wrongInterval");
});

it.each([
  ["adds a key to", "keys", 67, [60, 64, 67]],
  ["removes a repeated key from", "keys", 64, [60]],
  ["lets a heard note replace", "piano", 67, [67]],
])("%s a chord", (_, source, midiNumber, expectedNumbers) => {
  const response = applyPlayedNotes(
    createQuestion("chord", "C4 E4 G4"),
    { source, midiNumbers: [60, 64] },
    { source, midiNumbers: [midiNumber] },
  );

  expect(response.midiNumbers).toEqual(expectedNumbers);
});
