import type { ReactNode } from "react";

import Screen from "@/components/common/Screen";
import PartWritingRunner from "@/components/student/exercises/partWriting/PartWritingRunner";
import { useExercise } from "@/hooks/exercises/useExercise";
import { useExerciseAttempt } from "@/hooks/exercises/useExerciseAttempt";
import type { RootScreenProps } from "@/types/navigation";

import UnavailableScreen from "../common/UnavailableScreen";

export default function ExerciseRunnerScreen({
  navigation,
  route,
}: RootScreenProps<"ExerciseRunner">): ReactNode {
  const { exerciseId } = route.params;
  const { exercise } = useExercise(exerciseId);
  const attempt = useExerciseAttempt(exerciseId);
  if (!exercise) {
    return <UnavailableScreen />;
  }
  return (
    <Screen background="surface">
      <PartWritingRunner
        exercise={exercise}
        prompt={exercise.prompt}
        attempt={attempt}
        onSubmit={(graded) => navigation.replace("ExerciseResult", attempt.submitAnswer(graded))}
        onClose={navigation.goBack}
      />
    </Screen>
  );
}
