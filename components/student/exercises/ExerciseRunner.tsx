import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";

import { useExerciseAttempt } from "@/hooks/exercises/useExerciseAttempt";
import type { RootStackParams } from "@/types/navigation";
import type { Exercise } from "@/types/resources";

import PartWritingRunner from "./partWriting/PartWritingRunner";
import QuizRunner from "./quiz/QuizRunner";

type ExerciseRunnerProps = {
  exercise: Exercise;
  onSubmitted: (result: RootStackParams["ExerciseResult"]) => void;
  onClose: () => void;
};

export default function ExerciseRunner({
  exercise,
  onSubmitted,
  onClose,
}: ExerciseRunnerProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { initialState, saveDraft, submitAnswer } = useExerciseAttempt(exercise);
  const runnerProps = {
    exercise,
    onAnswerChange: saveDraft,
    onSubmit: (answer: string) => onSubmitted(submitAnswer(answer)),
    onClose,
  };
  return initialState.kind === "partWriting" ? (
    <PartWritingRunner {...runnerProps} initialState={initialState} />
  ) : (
    <QuizRunner {...runnerProps} initialState={initialState} />
  );
}
