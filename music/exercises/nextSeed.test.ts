import { getExercise } from "@/test/factories/exercises";

import { chooseNextSeed } from "./nextSeed";

const THREE_KEY_PROMPT = {
  ...getExercise("voiceLeading-1").prompt,
  transpositions: ["P1", "M2", "P4"],
};

it.each([
  ["the home key first", 0, [], 0],
  ["the next key after attempts on another phone", 2, [], 2],
  ["the next key while the attempt count is unknown", 0, [0], 1],
  ["the oldest key once all are used", 3, [0, 1, 2], 0],
  ["another key than that of a fix just shown", 3, [1, 2, 0], 1],
])("chooses %s", (_, attemptCount, recentSeeds, expectedVariant) => {
  expect(chooseNextSeed(THREE_KEY_PROMPT, attemptCount, recentSeeds) % 3).toBe(expectedVariant);
});
