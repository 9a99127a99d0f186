import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import { EXERCISE_FAMILIES } from "@/constants/exercises";
import { sumBy } from "@/music/arrays";
import type { ExerciseFamily, Progress } from "@/types/resources";

type WeeklyScores = Progress["weeklyScores"];

export type TrendName = ExerciseFamily | "all";

export interface ScoreTrend {
  readonly name: TrendName;
  readonly attemptCount: number;
  /** One rounded average per week; null for a week without attempts. */
  readonly scores: readonly (number | null)[];
}

/** Returns every Monday from the first week with an attempt to the last, as `yyyy-MM-dd`. */
export function listWeekStarts(weeklyScores: WeeklyScores): string[] {
  const [first, last] = [weeklyScores[0], weeklyScores.at(-1)];
  if (!first || !last) {
    return [];
  }
  const interval = { start: parseISO(first.weekStart), end: parseISO(last.weekStart) };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map((monday) =>
    lightFormat(monday, "yyyy-MM-dd"),
  );
}

/** Returns the trend of each family, then that of all families together. */
export function listScoreTrends(weeklyScores: WeeklyScores): ScoreTrend[] {
  const weekStarts = listWeekStarts(weeklyScores);
  return [...EXERCISE_FAMILIES, "all" as const].map((name) => {
    const rows = weeklyScores.filter(({ family }) => name === "all" || family === name);
    const scores = weekStarts.map((weekStart) =>
      computeAverage(rows.filter((row) => row.weekStart === weekStart)),
    );
    return { name, attemptCount: countAttempts(rows), scores };
  });
}

export function countAttempts(rows: WeeklyScores): number {
  return sumBy(rows, (row) => row.attemptCount);
}

function computeAverage(rows: WeeklyScores): number | null {
  const total = sumBy(rows, (row) => row.averageScore * row.attemptCount);
  return rows.length > 0 ? Math.round(total / countAttempts(rows)) : null;
}
