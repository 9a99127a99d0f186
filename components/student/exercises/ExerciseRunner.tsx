import type { ReactNode } from "react";

import { useExerciseAttempt } from "@/hooks/exercises/useExerciseAttempt";
import { useScreenAwake } from "@/hooks/useScreenAwake";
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
  useScreenAwake();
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
