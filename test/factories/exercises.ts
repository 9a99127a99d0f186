import { readCurriculum } from "@/dev/sampleAnswers";
import { CURRICULUM_DIRECTORY } from "@/scripts/commands";

/** The curriculum, as `GET /exercises` returns it. */
export const EXERCISES = readCurriculum(CURRICULUM_DIRECTORY);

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

export function createProgress(overrides = {}) {
  return {
    schoolYear: "2025-2026",
    cohortScope: "class",
    minExerciseCount: 5,
    exerciseCount: 6,
    yearGrade: {
      averageScore: 78,
      grade: 7,
      rank: 3,
      cohortSize: 24,
      computedAt: "2026-03-10T03:00:00Z",
    },
    weeklyScores: [
      { weekStart: "2026-03-02", family: "voiceLeading", averageScore: 58, attemptCount: 4 },
      { weekStart: "2026-03-09", family: "voiceLeading", averageScore: 86, attemptCount: 3 },
    ],
    frequentErrors: [{ rule: "parallelFifths", errorCount: 4, exerciseId: "voiceLeading-2" }],
    ...overrides,
  };
}
