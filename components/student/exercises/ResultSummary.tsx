import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import ScoreRing from "@/components/common/ScoreRing";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type ResultSummaryProps = {
  score: number;
  errorCount: number;
  detail: string;
  previousBestScore: number | undefined;
  children?: ReactNode;
};

export default function ResultSummary({
  score,
  errorCount,
  detail,
  previousBestScore,
  children,
}: ResultSummaryProps): ReactNode {
  const { t } = useTranslation("exercises");
  const scoreLabel = t("result.score", { score });
  const title = t("result.errors", { count: errorCount });
  useAnnouncement(`${scoreLabel}. ${title}`);

  return (
    <View style={styles.summary}>
      <ScoreRing score={score} label={scoreLabel} size="large" />
      <View style={styles.text}>
        <AppText role="heading" variant="title2">
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {detail}
        </AppText>
        {previousBestScore !== undefined && score > previousBestScore && (
          <AppText variant="label" color="primary">
            {t("result.newBest", { score: previousBestScore })}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
