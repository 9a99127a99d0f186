import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import ExerciseList from "@/components/student/exercises/ExerciseList";
import FamilyTabs from "@/components/student/exercises/FamilyTabs";
import { useSummarizeAttemptsQuery } from "@/services/attempts.service";
import { useListExercisesQuery } from "@/services/exercises.service";
import type { ExerciseFamily } from "@/types/resources";

export default function ExercisesScreen(): ReactNode {
  const { t } = useTranslation(["exercises", "common", "pitchCheck"]);
  const navigation = useNavigation();
  const exercisesQuery = useListExercisesQuery();
  const summariesQuery = useSummarizeAttemptsQuery();
  const [family, setFamily] = useState<ExerciseFamily>("voiceLeading");

  return (
    <Screen>
      <AppBar title={t("common:tabs.exercises")}>
        <Button
          label={t("pitchCheck:title")}
          icon="mic-outline"
          variant="outline"
          isCompact
          onPress={() => navigation.navigate("PitchCheck")}
        />
      </AppBar>
      <OfflineBanner query={exercisesQuery} />
      <FamilyTabs selectedFamily={family} onSelect={setFamily} />
      <ScrollContent
        onRefresh={() => Promise.all([exercisesQuery.refetch(), summariesQuery.refetch()])}
      >
        <QueryView query={exercisesQuery} errorTitle={t("loadFailed")}>
          {(exercises) => (
            <ExerciseList
              family={family}
              exercises={exercises}
              onOpen={(exerciseId) => navigation.navigate("ExerciseRunner", { exerciseId })}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
