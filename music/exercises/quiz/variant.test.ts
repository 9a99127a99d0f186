import { EXERCISES, getExercise } from "@/test/factories/exercises";

import { createQuestions } from "./variant";
import { groupBy, sumBy } from "../../arrays";
import { formatPitch, getMidiNumber } from "../../theory/pitch";

function listVariants(prompt) {
  return Array.from({ length: 20 }, (_, seed) => createQuestions(prompt, seed));
}

function listExercises(family) {
  return EXERCISES.filter((exercise) => exercise.family === family);
}

function listMelodicSemitones(questions) {
  const notes = questions.map(({ expectedPitches }) => getMidiNumber(expectedPitches[0]));
  return notes.slice(1).map((note, index) => Math.abs(note - notes[index]));
}

describe.each(listExercises("phraseAnalysis"))("$id", ({ prompt }) => {
  it("has at least three phrases with different answers", () => {
    const answers = prompt.phrases.map(({ questions }) =>
      questions.map(({ answer }) => answer).join(),
    );

    expect(new Set(answers).size).toBeGreaterThanOrEqual(3);
  });

  it("offers the expected choice in every question", () => {
    const questions = listVariants(prompt).flat();

    expect(
      questions.filter((question) => !question.choices.includes(question.expectedChoice)),
    ).toEqual([]);
  });

  it("fills each measure in every voice", () => {
    const measures = listVariants(prompt)
      .flat()
      .flatMap(({ score }) => score.measures);

    const unevenVoices = measures.flatMap(({ staves, ticks }) =>
      staves
        .flatMap(({ voices }) => voices)
        .filter((events) => ![0, ticks].includes(sumBy(events, (event) => event.duration.ticks))),
    );

    expect(unevenVoices).toEqual([]);
  });
});

describe.each(listExercises("earTraining"))("$id", ({ prompt }) => {
  it("stays between C3 and C6", () => {
    const notes = listVariants(prompt)
      .flat()
      .flatMap(({ sound }) => sound.flat().map(getMidiNumber));

    expect(notes.filter((note) => note < 48 || note > 84)).toEqual([]);
  });
});

it("distributes ear-training answers evenly", () => {
  const questions = createQuestions(getExercise("earTraining-3").prompt, 7);

  const groups = [...groupBy(questions, ({ expectedChoice }) => expectedChoice).values()];

  expect(groups.map(({ length }) => length).sort()).toEqual([1, 1, 1, 1, 1, 1, 2, 2]);
});

it("never repeats a note to read at once", () => {
  const variants = listVariants(getExercise("noteReading-3").prompt);

  expect(variants.flatMap(listMelodicSemitones)).not.toContain(0);
});

it("limits sight-singing to leaps of a fifth, without a tritone", () => {
  const semitones = listVariants(getExercise("noteReading-4").prompt).flatMap(listMelodicSemitones);

  expect([...new Set(semitones)].sort()).toEqual([1, 2, 3, 4, 5, 7]);
});

it("gives a stored seed the same questions after a library upgrade", () => {
  const questions = createQuestions(getExercise("noteReading-1").prompt, 3);

  expect(questions.map(({ expectedPitches }) => formatPitch(expectedPitches[0])).join(" ")).toBe(
    "G4 A5 B4 D5 F5 E5 G5 D4 C5 A5 C5 G4",
  );
});
