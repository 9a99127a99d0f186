import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const CURRICULUM_DIRECTORY = path.join(__dirname, "../../server/tierce/curriculum/exercises");

/** The curriculum, as `GET /exercises` returns it. */
export const EXERCISES = readdirSync(CURRICULUM_DIRECTORY).flatMap((fileName) =>
  JSON.parse(readFileSync(path.join(CURRICULUM_DIRECTORY, fileName), "utf8")),
);

export function getExercise(exerciseId) {
  return EXERCISES.find(({ id }) => id === exerciseId);
}

export function createAttempt(overrides = {}) {
  return {
    id: "attempt-1",
    exerciseId: "voiceLeading-1",
    seed: 0,
    graderVersion: 1,
    answer: "{}",
    score: 80,
    errors: [],
    durationSec: 60,
    createdAt: "2026-03-10T09:41:00.000Z",
    ...overrides,
  };
}
