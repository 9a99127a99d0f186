import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import CardList from "@/components/common/CardList";
import { SPACING } from "@/constants/theme";
import { listCompletedFlags, regradeAttempt } from "@/music/exercises/regradeAttempt";
import type { ExerciseDraft } from "@/store/exerciseDrafts.slice";
import type { AttemptSummary, Exercise } from "@/types/resources";

import ExerciseHeading from "./ExerciseHeading";
import ExercisePreview from "./ExercisePreview";

type DraftExerciseCardProps = {
  exercise: Exercise;
  summary: AttemptSummary | undefined;
  draft: ExerciseDraft;
  onOpen: () => void;
};

/** The larger card of an exercise that has an unfinished answer. */
export default function DraftExerciseCard({
  exercise,
  summary,
  draft,
  onOpen,
}: DraftExerciseCardProps): ReactNode {
  const { t } = useTranslation("exercises");
  const graded = regradeAttempt(exercise.prompt, draft);
  const completedFlags = listCompletedFlags(graded);
  return (
    <CardList>
      <View style={styles.body}>
        <ExerciseHeading exercise={exercise} summary={summary} hasDraft />
        <ExercisePreview exercise={exercise} seed={draft.seed} height={100} staffSpace={7.5} />
      </View>
      <View style={styles.footer}>
        <AppText variant="footnote" color="textSecondary" style={styles.progress}>
          {t(`${graded.kind}.inProgress`, {
            count: completedFlags.filter(Boolean).length,
            total: completedFlags.length,
          })}
        </AppText>
        <Button label={t("continue")} isCompact onPress={onOpen} />
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: SPACING.sm },
  progress: { flex: 1, marginLeft: SPACING.xs },
});
