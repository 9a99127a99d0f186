import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import CardList from "@/components/common/CardList";
import { GRADES } from "@/constants/exercises";
import { SPACING } from "@/constants/theme";
import type { Progress } from "@/types/resources";
import { countAttempts } from "@/utils/scoreTrends";

import GradeBars from "./GradeBars";

type GradeCardProps = { progress: Progress };

export default function GradeCard({ progress }: GradeCardProps): ReactNode {
  const { t } = useTranslation("progress");
  const { yearGrade, exerciseCount, minExerciseCount } = progress;
  const remainingCount = Math.max(0, minExerciseCount - exerciseCount);
  const gradeFigures = yearGrade
    ? [
        {
          label: t(`rankIn.${progress.cohortScope}`),
          value: t("rank", { count: yearGrade.rank, total: yearGrade.cohortSize, ordinal: true }),
        },
        { label: t("averageBest"), value: Math.round(yearGrade.averageScore) },
      ]
    : [{ label: t("exercises"), value: exerciseCount }];
  const figures = [
    ...gradeFigures,
    { label: t("attempts"), value: countAttempts(progress.weeklyScores) },
  ];

  return (
    <CardList>
      <View style={styles.grade}>
        <View style={styles.row}>
          <View accessible style={styles.text}>
            <AppText variant="footnote" color="textMuted">
              {t("yearlyGrade")}
            </AppText>
            {yearGrade ? (
              <AppText variant="display">
                {yearGrade.grade}
                <AppText variant="title2" color="textMuted">
                  {` ${t("outOf", { total: GRADES.length })}`}
                </AppText>
              </AppText>
            ) : (
              <AppText variant="title2">{t("notRanked")}</AppText>
            )}
          </View>
          <GradeBars grade={yearGrade?.grade} />
        </View>
        {!yearGrade && (
          <AppText color="textSecondary">
            {t("remainingExercises", { count: remainingCount })}
          </AppText>
        )}
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="headline">{value}</AppText>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({
  grade: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
  figures: { flexDirection: "row", gap: SPACING.md, padding: SPACING.md },
  figure: { flexGrow: 1, flexShrink: 1 },
});
