import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "@/context/DeviceContext";
import { chooseNextSeed } from "@/music/exercises/nextSeed";
import { type GradedAttempt, regradeAttempt } from "@/music/exercises/regradeAttempt";
import { GRADER_VERSION } from "@/music/exercises/scoring";
import { useSummarizeAttemptsQuery } from "@/services/attempts.service";
import { selectAttemptSummaries, submitAttempt } from "@/store/attempts";
import { saveExerciseDraft } from "@/store/exerciseDrafts.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { RootStackParams } from "@/types/navigation";
import type { AttemptCreate, Exercise } from "@/types/resources";
import { listAttemptErrors } from "@/utils/attemptErrors";

import { useLocale } from "../useLocale";
import { useStopwatch } from "../useStopwatch";

interface ExerciseAttempt {
  /** The variant, with the unfinished answer that this attempt resumes or an empty one. */
  readonly initialState: GradedAttempt;
  readonly saveDraft: (answer: string) => void;
  /** Grades and queues the attempt, and returns the parameters of its result screen. */
  readonly submitAnswer: (answer: string) => RootStackParams["ExerciseResult"];
}

/** One attempt at an exercise, whatever its kind of answer: variant, draft, timing, submission. */
export function useExerciseAttempt({ id: exerciseId, prompt }: Exercise): ExerciseAttempt {
  const dispatch = useAppDispatch();
  const { i18n } = useTranslation();
  const { noteNaming } = useLocale();
  const { createId, haptics } = useDevice();
  // The runner can be opened without passing through the exercise list, which loads these.
  useSummarizeAttemptsQuery(undefined, { refetchOnMountOrArgChange: false });
  const summary = useAppSelector(selectAttemptSummaries).find(
    (item) => item.exerciseId === exerciseId,
  );
  const draft = useAppSelector((state) => state.exerciseDrafts.byExerciseId[exerciseId]);
  const recentSeeds = useAppSelector((state) => state.exerciseSeeds.byExerciseId[exerciseId]);
  const attemptCount = summary?.attemptCount ?? 0;
  const [{ id, seed, initialState }] = useState(() => {
    const start = draft ?? {
      seed: chooseNextSeed(prompt, attemptCount, recentSeeds ?? []),
      answer: "",
    };
    // One id for the whole attempt, so that a double tap on Submit stores it once.
    return { id: createId(), seed: start.seed, initialState: regradeAttempt(prompt, start) };
  });
  const getDurationSec = useStopwatch(draft?.durationSec ?? 0);

  return {
    initialState,
    saveDraft(answer) {
      dispatch(saveExerciseDraft({ exerciseId, seed, answer, durationSec: getDurationSec() }));
    },
    submitAnswer(answer) {
      const graded = regradeAttempt(prompt, { seed, answer });
      const attempt: AttemptCreate = {
        id,
        exerciseId,
        seed,
        answer,
        score: graded.score,
        errors: listAttemptErrors(graded, i18n, noteNaming),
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
