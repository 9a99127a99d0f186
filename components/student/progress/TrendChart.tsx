import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import { SPACING } from "@/constants/theme";
import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/context/ThemeContext";
import { useLocale } from "@/hooks/useLocale";
import { useMeasuredWidth } from "@/hooks/useMeasuredWidth";
import { MAX_SCORE } from "@/music/exercises/scoring";
import type { ScoreTrend } from "@/utils/scoreTrends";

import TrendChange from "./TrendChange";
import { getTrendColor } from "./trendColor";

const CHART_HEIGHT = 190;
const AXIS_STEP = 20;
const HIGHEST_AXIS_START = 60;

type TrendChartProps = {
  weekStarts: readonly string[];
  trends: readonly ScoreTrend[];
  selectedTrend: ScoreTrend;
};

/** The weekly averages of one family, over those of the others. */
export default function TrendChart({
  weekStarts,
  trends,
  selectedTrend,
}: TrendChartProps): ReactNode {
  const { t } = useTranslation("progress");
  const { dateLocale } = useLocale();
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const color = colors[getTrendColor(selectedTrend.name)];

  const rows = weekStarts.map((weekStart, index): Record<string, string | number | null> => ({
    week: format(parseISO(weekStart), "d MMM", { locale: dateLocale }),
    ...Object.fromEntries(trends.map(({ name, scores }) => [name, scores[index] ?? null])),
  }));
  const backgroundSeries = trends
    .filter((trend) => trend !== selectedTrend && trend.name !== "all")
    .map(({ name }) => ({
      yKey: name,
      color: colors[getTrendColor(name)],
      strokeWidth: 1.25,
      strokeOpacity: 0.22,
      dot: false,
    }));
  const selectedSeries = {
    yKey: selectedTrend.name,
    color,
    strokeWidth: 2.5,
    dot: { radius: 3.5, fill: colors.surface, stroke: color, strokeWidth: 2 },
    area: true,
    areaFill: { fromColor: color, toColor: color, fromOpacity: 0.12, toOpacity: 0.02 },
  };
  const lowestScore = Math.min(
    ...trends.flatMap(({ scores }) => scores.filter((score) => score !== null)),
  );
  const axisStart = Math.min(HIGHEST_AXIS_START, lowestScore - (lowestScore % AXIS_STEP));
  const spokenScores = rows
    .filter((row) => row[selectedTrend.name] !== null)
    .map((row) => `${row.week}: ${row[selectedTrend.name]}`);

  return (
    <Card>
      <View style={styles.header}>
        <View>
          <AppText role="heading" variant="headline">
            {t(`trends.${selectedTrend.name}`)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t("weeklyAverage")}
          </AppText>
        </View>
        <TrendChange weekStarts={weekStarts} trend={selectedTrend} />
      </View>
      <View onLayout={handleLayout} style={styles.chart}>
        {width !== undefined && (
          <LineChart
            accessibilityLabel={spokenScores.join(", ")}
            data={rows}
            xKey="week"
            series={[...backgroundSeries, selectedSeries]}
            width={width}
            height={CHART_HEIGHT}
            yDomain={[axisStart, MAX_SCORE]}
            connectNulls
            legend={false}
            labelStrategy="skip"
            showHorizontalGridLines
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.border,
              axis: colors.border,
              text: colors.textMuted,
              mutedText: colors.textMuted,
              typography: { fontFamily: FONT_FAMILIES.sans },
            }}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  chart: { height: CHART_HEIGHT, marginHorizontal: -SPACING.sm },
});
