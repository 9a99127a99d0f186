import { createExampleTask, gradeExample, parseVoicings } from "@/test/factories/harmony";
import realisations from "@/test/fixtures/realisations.json";
import ruleExamples from "@/test/fixtures/ruleExamples.json";

import { checkPartWriting } from "./checker";

function summarizeViolations(violations) {
  return violations.map(({ position, rule, voices }) => ({ position, rule, voices }));
}

/** Checks chords over their own unfigured bass, and returns each error as `position rule reason`. */
function listOpenErrors(chords) {
  const voicings = parseVoicings(chords);
  const task = createExampleTask({
    promptType: "unfiguredBass",
    progression: voicings.map(() => "I").join(" "),
    givenVoice: chords.split(", ").map((chord) => chord.split(" ")[3]),
  });
  return checkPartWriting(task, voicings).errors.map(
    ({ position, rule, reason }) => `${position} ${rule} ${reason}`,
  );
}

it.each(ruleExamples)("grades the example: $description", (example) => {
  const { score, errors, advice } = gradeExample(example);

  expect({
    score,
    errors: summarizeViolations(errors),
    advice: summarizeViolations(advice),
  }).toEqual({
    score: example.score,
    errors: example.errors,
    advice: example.advice,
  });
});

it.each(realisations)("finds no error in any realisation of $id", ({ variants, ...exercise }) => {
  const errors = variants.flatMap(
    (variant) => gradeExample({ ...exercise, ...variant, answer: variant.realisation }).errors,
  );

  expect(errors).toEqual([]);
});

it.each(["F4", "E#4"])("accepts %s at an enharmonic pivot", (spelling) => {
  const task = createExampleTask({ progression: "ii6 V7=b:Ger65 Cad64 V7" });
  const voicings = parseVoicings(
    `D5 F4 A3 F2, D5 ${spelling} B3 G2, D5 F#4 B3 F#2, C#5 E4 A#3 F#2`,
  );

  expect(checkPartWriting(task, voicings).errors).toEqual([]);
});

describe("an open exercise", () => {
  it.each([
    ["a passing six-four", "C5 G4 E4 C3, B4 G4 D4 D3, C5 G4 C4 E3, B4 G4 D4 G3, C5 G4 E4 C3"],
    ["a pedal six-four", "C5 G4 E4 C3, C5 A4 F4 C3, C5 G4 E4 C3, B4 G4 D4 G3, C5 G4 E4 C3"],
    ["a passing tonic six-four", "C5 F4 C4 A3, C5 E4 C4 G3, A4 F4 C4 F3, G4 D4 B3 G3, G4 E4 C4 C3"],
    ["the dominant of the dominant", "C5 G4 E4 C3, C5 A4 D4 F#2, B4 G4 D4 G2, C5 G4 E4 C3"],
  ])("accepts %s", (_, chords) => {
    expect(listOpenErrors(chords)).toEqual([]);
  });

  it.each([
    ["1 wrongProgression retrogression", "B4 G4 D4 G3, C5 A4 F4 F3, B4 G4 D4 G3, C5 G4 E4 C3"],
    [
      "2 wrongProgression repetition",
      "C5 G4 E4 C3, C5 G4 E4 C3, C5 G4 E4 C3, B4 G4 D4 G3, C5 G4 E4 C3",
    ],
    ["1 wrongProgression sixFour", "C5 G4 E4 C3, C5 A4 F4 C3, B4 G4 D4 G3, C5 G4 E4 C3"],
  ])("reports %s", (expectedError, chords) => {
    expect(listOpenErrors(chords)).toEqual([expectedError]);
  });
});
