import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import StatusPill from "@/components/common/StatusPill";
import { useLocale } from "@/hooks/useLocale";
import { getItem, getLastItem } from "@/music/arrays";
import type { ScoreTrend } from "@/utils/scoreTrends";

type TrendChangeProps = { weekStarts: readonly string[]; trend: ScoreTrend };

/** The change from the first week of `trend` to its latest. The trend must have a score. */
export default function TrendChange({ weekStarts, trend }: TrendChangeProps): ReactNode {
  const { t } = useTranslation("progress");
  const { dateLocale } = useLocale();
  const scores = trend.scores.filter((score) => score !== null);
  const firstScore = getItem(scores, 0);
  const change = getLastItem(scores) - firstScore;
  if (change === 0) {
    return null;
  }
  const firstWeek = parseISO(getItem(weekStarts, trend.scores.indexOf(firstScore)));
  const label = t("changeSince", {
    change: change > 0 ? `+${change}` : `−${-change}`,
    date: format(firstWeek, "d MMM", { locale: dateLocale }),
  });
  return change > 0 ? (
    <StatusPill label={label} tone="primary" icon="trending-up" />
  ) : (
    <StatusPill label={label} tone="neutral" icon="trending-down" />
  );
}
