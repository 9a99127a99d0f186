import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import StatusPill from "@/components/common/StatusPill";

type GradePillProps = { grade: number | null };

export default function GradePill({ grade }: GradePillProps): ReactNode {
  const { t } = useTranslation("progress");
  return grade === null ? (
    <StatusPill label={t("notRankedShort")} tone="neutral" />
  ) : (
    <StatusPill label={t("grade", { grade })} tone="primary" />
  );
}
