import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import ScoreRing from "@/components/common/ScoreRing";
import StatusPill from "@/components/common/StatusPill";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { useLocale } from "@/hooks/useLocale";
import type { AttemptSummary, Exercise } from "@/types/resources";

const LEVELS = [1, 2, 3, 4, 5];

type ExerciseHeadingProps = {
  exercise: Exercise;
  summary: AttemptSummary | undefined;
  hasDraft?: boolean;
};

/** The title, level, attempt count and best score of an exercise card. */
export default function ExerciseHeading({
  exercise,
  summary,
  hasDraft,
}: ExerciseHeadingProps): ReactNode {
  const { t } = useTranslation("exercises");
  const { language } = useLocale();
  const { colors } = useTheme();
  const { level, family } = exercise;
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText variant="label">{exercise.title[language]}</AppText>
        <View style={styles.details}>
          <View style={styles.levelBars}>
            {LEVELS.map((barLevel) => (
              <View
                key={barLevel}
                style={[
                  styles.levelBar,
                  { backgroundColor: colors[barLevel <= level ? family : "borderControl"] },
                ]}
              />
            ))}
          </View>
          <AppText variant="caption" color="textMuted">
            {`${t("level", { level })} · ${t("attempts", { count: summary?.attemptCount ?? 0 })}`}
          </AppText>
        </View>
      </View>
      {summary ? (
        <ScoreRing score={summary.bestScore} label={t("bestScore", { score: summary.bestScore })} />
      ) : (
        !hasDraft && <StatusPill label={t("new")} tone="info" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flex: 1, gap: SPACING.xs },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    rowGap: 2,
  },
  levelBars: { flexDirection: "row", gap: 2 },
  levelBar: { width: 4, height: 10, borderRadius: 1.5 },
});
