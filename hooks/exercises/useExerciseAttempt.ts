import { useState } from "react";

import { useDevice } from "@/context/DeviceContext";
import { GRADER_VERSION } from "@/music/exercises/scoring";
import { selectAttemptSummaries, submitAttempt } from "@/store/attempts";
import { saveExerciseDraft } from "@/store/exerciseDrafts.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { RootStackParams } from "@/types/navigation";
import type { AttemptCreate } from "@/types/resources";

import { useStopwatch } from "../useStopwatch";

export type GradedAnswer = Pick<AttemptCreate, "answer" | "score" | "errors">;

export interface ExerciseAttempt {
  readonly seed: number;
  /** The unfinished answer that this attempt resumes. */
  readonly initialAnswer: string | undefined;
  readonly saveDraft: (answer: string) => void;
  /** Queues the attempt and returns the parameters of its result screen. */
  readonly submitAnswer: (graded: GradedAnswer) => RootStackParams["ExerciseResult"];
}

/** One attempt at an exercise, whatever its kind of answer: variant, draft, timing, submission. */
export function useExerciseAttempt(exerciseId: string): ExerciseAttempt {
  const dispatch = useAppDispatch();
  const { createId, haptics } = useDevice();
  const summary = useAppSelector(selectAttemptSummaries).find(
    (item) => item.exerciseId === exerciseId,
  );
  const storedDraft = useAppSelector((state) => state.exerciseDrafts.byExerciseId[exerciseId]);
  const attemptCount = summary?.attemptCount ?? 0;
  // One id for the whole attempt, so that a double tap on Submit stores it once.
  const [{ id, draft, seed }] = useState(() => ({
    id: createId(),
    draft: storedDraft,
    seed: storedDraft?.seed ?? attemptCount,
  }));
  const getDurationSec = useStopwatch(draft?.durationSec ?? 0);

  return {
    seed,
    initialAnswer: draft?.answer,
    saveDraft(answer) {
      dispatch(saveExerciseDraft({ exerciseId, seed, answer, durationSec: getDurationSec() }));
    },
    submitAnswer(graded) {
      const attempt: AttemptCreate = {
        ...graded,
        id,
        exerciseId,
        seed,
        graderVersion: GRADER_VERSION,
        durationSec: getDurationSec(),
        createdAt: new Date().toISOString(),
      };
      dispatch(submitAttempt(attempt));
      haptics.playEffect("success");
      return { attempt, attemptNumber: attemptCount + 1, previousBestScore: summary?.bestScore };
    },
  };
}
