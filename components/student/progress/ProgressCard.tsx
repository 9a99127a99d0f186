import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import { useGetProgressQuery } from "@/services/progress.service";

import GradePill from "./GradePill";

type ProgressCardProps = { onOpen: () => void };

/** The School tab's entry to the progress, with the rank and grade. */
export default function ProgressCard({ onOpen }: ProgressCardProps): ReactNode {
  const { t } = useTranslation("progress");
  const { data: progress } = useGetProgressQuery({});

  function describeRank(): string {
    if (!progress?.yearGrade) {
      return t("summary");
    }
    const { rank: count, cohortSize: total } = progress.yearGrade;
    return t(`rankSummary.${progress.cohortScope}`, {
      rank: t("rank", { count, total, ordinal: true }),
    });
  }

  return (
    <Card isFlush>
      <ListRow
        title={t("title")}
        subtitle={describeRank()}
        leading={<IconTile icon="trending-up" />}
        trailing={progress?.yearGrade && <GradePill grade={progress.yearGrade.grade} />}
        onPress={onOpen}
      />
    </Card>
  );
}
