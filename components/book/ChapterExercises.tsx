import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SectionHeader from "@/components/common/SectionHeader";
import ExerciseCard from "@/components/student/exercises/ExerciseCard";
import { useSummarizeAttemptsQuery } from "@/services/attempts.service";
import { useListExercisesQuery } from "@/services/exercises.service";
import { selectAttemptSummaries } from "@/store/attempts";
import { useAppSelector } from "@/store/hooks";

type ChapterExercisesProps = { exerciseIds: readonly string[] };

export default function ChapterExercises({ exerciseIds }: ChapterExercisesProps): ReactNode {
  const { t } = useTranslation("book");
  const navigation = useNavigation();
  useSummarizeAttemptsQuery();
  const summaries = useAppSelector(selectAttemptSummaries);
  const exercises = useListExercisesQuery().data?.filter(({ id }) => exerciseIds.includes(id));
  if (!exercises?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t("practise")} />
      {exercises.map((exercise) => (
        <ExerciseCard
          key={exercise.id}
          exercise={exercise}
          summary={summaries.find(({ exerciseId }) => exerciseId === exercise.id)}
          onOpen={() => navigation.navigate("ExerciseRunner", { exerciseId: exercise.id })}
        />
      ))}
    </>
  );
}
