import type { ReactNode } from "react";

import AppBar from "@/components/common/AppBar";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import AttemptReview from "@/components/student/exercises/AttemptReview";
import { useExercise } from "@/hooks/exercises/useExercise";
import { useDayLabel } from "@/hooks/useDayLabel";
import { useLocale } from "@/hooks/useLocale";
import type { RootScreenProps } from "@/types/navigation";

import UnavailableScreen from "../common/UnavailableScreen";

export default function StudentAttemptScreen({
  navigation,
  route,
}: RootScreenProps<"StudentAttempt">): ReactNode {
  const { language } = useLocale();
  const getDayLabel = useDayLabel();
  const { attempt, studentName } = route.params;
  const { exercise } = useExercise(attempt.exerciseId);
  if (!exercise) {
    return <UnavailableScreen />;
  }
  return (
    <Screen>
      <AppBar
        title={exercise.title[language]}
        subtitle={`${studentName} · ${getDayLabel(attempt.createdAt)}`}
        onBack={navigation.goBack}
      />
      <ScrollContent>
        <AttemptReview exercise={exercise} attempt={attempt} />
      </ScrollContent>
    </Screen>
  );
}
