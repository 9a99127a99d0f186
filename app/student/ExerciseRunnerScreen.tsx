import type { ReactNode } from "react";

import Screen from "@/components/common/Screen";
import ExerciseRunner from "@/components/student/exercises/ExerciseRunner";
import { useExercise } from "@/hooks/exercises/useExercise";
import type { RootScreenProps } from "@/types/navigation";

import UnavailableScreen from "../common/UnavailableScreen";

export default function ExerciseRunnerScreen({
  navigation,
  route,
}: RootScreenProps<"ExerciseRunner">): ReactNode {
  const { exercise } = useExercise(route.params.exerciseId);
  if (!exercise) {
    return <UnavailableScreen />;
  }
  return (
    <Screen background="surface">
      <ExerciseRunner
        key={exercise.id}
        exercise={exercise}
        onSubmitted={(result) => navigation.replace("ExerciseResult", result)}
        onClose={navigation.goBack}
      />
    </Screen>
  );
}
