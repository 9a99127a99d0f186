import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import EmptyState from "@/components/common/EmptyState";
import SectionHeader from "@/components/common/SectionHeader";
import { SPACING } from "@/constants/theme";
import { selectAttemptSummaries } from "@/store/attempts";
import { useAppSelector } from "@/store/hooks";
import type { Exercise, ExerciseFamily } from "@/types/resources";

import DraftExerciseCard from "./DraftExerciseCard";
import ExerciseCard from "./ExerciseCard";

type ExerciseListProps = {
  family: ExerciseFamily;
  exercises: readonly Exercise[];
  onOpen: (exerciseId: string) => void;
};

export default function ExerciseList({ family, exercises, onOpen }: ExerciseListProps): ReactNode {
  const { t } = useTranslation("exercises");
  const summaries = useAppSelector(selectAttemptSummaries);
  const drafts = useAppSelector((state) => state.exerciseDrafts.byExerciseId);
  const cards = exercises
    .filter((exercise) => exercise.family === family)
    .map((exercise) => ({
      exercise,
      summary: summaries.find(({ exerciseId }) => exerciseId === exercise.id),
      onOpen: () => onOpen(exercise.id),
    }));
  if (cards.length === 0) {
    return <EmptyState title={t("empty")} hint={t("emptyHint")} />;
  }

  const attemptedCount = cards.filter((card) => card.summary).length;
  return (
    <>
      <SectionHeader
        title={t(`families.${family}.title`)}
        variant="title2"
        trailing={
          <AppText variant="footnote" color="textMuted">
            {t("attemptedCount", { count: attemptedCount, total: cards.length })}
          </AppText>
        }
      />
      <View style={styles.cards}>
        {cards.map((card) => {
          const draft = drafts[card.exercise.id];
          return draft ? (
            <DraftExerciseCard key={card.exercise.id} {...card} draft={draft} />
          ) : (
            <ExerciseCard key={card.exercise.id} {...card} />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.sm } });
