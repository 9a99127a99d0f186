import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Polyline } from "react-native-svg";

import AppText from "@/components/common/AppText";
import Touchable from "@/components/common/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook, useTheme } from "@/context/ThemeContext";
import { MAX_SCORE } from "@/music/exercises/scoring";
import type { ScoreTrend } from "@/utils/scoreTrends";

import { getTrendColor } from "./trendColor";

const SPARKLINE = { width: 52, height: 34, margin: 2 };

type TrendTileProps = { trend: ScoreTrend; isSelected: boolean; onSelect: () => void };

/** A family's latest weekly average and attempt count. Selecting it charts that family. */
export default function TrendTile({ trend, isSelected, onSelect }: TrendTileProps): ReactNode {
  const { t } = useTranslation(["progress", "exercises"]);
  const styles = useStyles();
  const { colors } = useTheme();
  const color = getTrendColor(trend.name);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={trend.attemptCount === 0}
      onPress={() => onSelect()}
      style={[styles.tile, isSelected && { borderColor: colors[color] }]}
    >
      <AppText variant="footnote" color="textSecondary" isCompact>
        {t(`trends.${trend.name}`)}
      </AppText>
      <View style={styles.row}>
        <View style={styles.figures}>
          <AppText variant="headline" color={color}>
            {trend.scores.findLast((score) => score !== null) ?? "–"}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t("exercises:attempts", { count: trend.attemptCount })}
          </AppText>
        </View>
        {trend.attemptCount > 0 && (
          <Svg aria-hidden width={SPARKLINE.width} height={SPARKLINE.height}>
            <Polyline
              points={formatSparklinePoints(trend)}
              fill="none"
              stroke={colors[color]}
              strokeWidth={1.75}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    </Touchable>
  );
}

function formatSparklinePoints({ scores }: ScoreTrend): string {
  const { width, height, margin } = SPARKLINE;
  const weekWidth = (width - 2 * margin) / Math.max(1, scores.length - 1);
  const pointHeight = (height - 2 * margin) / MAX_SCORE;
  return scores
    .flatMap((score, index) =>
      score === null
        ? []
        : `${margin + index * weekWidth},${height - margin - score * pointHeight}`,
    )
    .join(" ");
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexBasis: "40%",
      paddingHorizontal: 10,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.card,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: { flexDirection: "row", alignItems: "center" },
    figures: { flex: 1 },
  }),
);
