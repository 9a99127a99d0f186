import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import type { Progress } from "@/types/resources";
import {
  listScoreTrends,
  listWeekStarts,
  type ScoreTrend,
  type TrendName,
} from "@/utils/scoreTrends";

import FrequentErrors from "./FrequentErrors";
import GradeCard from "./GradeCard";
import TrendChart from "./TrendChart";
import TrendTile from "./TrendTile";

type ProgressOverviewProps = {
  progress: Progress;
  /** Makes each frequent error a link to its exercise. */
  onOpenExercise?: (exerciseId: string) => void;
};

/** A student's grade, weekly scores and frequent errors, for the student or their teacher. */
export default function ProgressOverview({
  progress,
  onOpenExercise,
}: ProgressOverviewProps): ReactNode {
  const [selectedName, setSelectedName] = useState<TrendName>();
  const trends = listScoreTrends(progress.weeklyScores);
  const startedTrends = trends.filter(({ attemptCount }) => attemptCount > 0);
  const selectedTrend =
    startedTrends.find(({ name }) => name === selectedName) ??
    startedTrends.find(hasLine) ??
    startedTrends.at(-1);
  return (
    <>
      <GradeCard progress={progress} />
      {selectedTrend && (
        <>
          <TrendChart
            weekStarts={listWeekStarts(progress.weeklyScores)}
            trends={startedTrends}
            selectedTrend={selectedTrend}
          />
          <View role="radiogroup" style={styles.tiles}>
            {trends.map((trend) => (
              <TrendTile
                key={trend.name}
                trend={trend}
                isSelected={trend === selectedTrend}
                onSelect={() => setSelectedName(trend.name)}
              />
            ))}
          </View>
        </>
      )}
      <FrequentErrors errors={progress.frequentErrors} onOpenExercise={onOpenExercise} />
    </>
  );
}

function hasLine({ scores }: ScoreTrend): boolean {
  return scores.filter((score) => score !== null).length > 1;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
