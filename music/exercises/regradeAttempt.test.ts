import { createSampleAnswer } from "@/dev/sampleAnswers";
import demoAnswers from "@/server/dev/demo/answers.generated.json";
import { EXERCISES, getExercise } from "@/test/factories/exercises";

import { regradeAttempt } from "./regradeAttempt";

const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);

describe.each(EXERCISES)("$id", ({ prompt }) => {
  function listScores(createAnswer) {
    const scores = SEEDS.map(
      (seed) => regradeAttempt(prompt, { seed, answer: createAnswer(seed) }).score,
    );
    return [...new Set(scores)];
  }

  it("scores a right answer 100 for every seed", () => {
    expect(listScores((seed) => createSampleAnswer(prompt, seed, 0))).toEqual([100]);
  });

  it("scores an empty answer 0 for every seed", () => {
    expect(listScores(() => "")).toEqual([0]);
  });

  it("does not accept the previous variant's answer", () => {
    const answer = createSampleAnswer(prompt, 0, 0);

    expect(regradeAttempt(prompt, { seed: 1, answer }).score).toBeLessThan(100);
  });
});

it.each([
  ["voiceLeading-1", "not JSON"],
  ["voiceLeading-1", "null"],
  ["voiceLeading-1", '{"soprano":7}'],
  ["voiceLeading-1", '{"soprano":["C99999"]}'],
  ["earTraining-2", "{}"],
  ["earTraining-2", JSON.stringify(Array(10).fill({ choice: "constructor" }))],
  ["earTraining-2", JSON.stringify(Array(10).fill({ source: "midi", midiNumbers: [-1] }))],
])("grades an unparsable answer to %s as empty: %s", (exerciseId, answer) => {
  const graded = regradeAttempt(getExercise(exerciseId).prompt, { seed: 0, answer });

  expect(graded).toMatchObject({ score: 0, isAnswerReadable: false });
});

it("gives each answer of the demo school its stored score", () => {
  const outdatedAnswers = demoAnswers.filter(
    (stored) =>
      regradeAttempt(getExercise(stored.exerciseId).prompt, stored).score !== stored.score,
  );

  expect(outdatedAnswers).toEqual([]);
});
