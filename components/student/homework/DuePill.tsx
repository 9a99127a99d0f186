import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isPast } from "date-fns/isPast";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import StatusPill from "@/components/common/StatusPill";

type DuePillProps = { dueAt: string };

export default function DuePill({ dueAt }: DuePillProps): ReactNode {
  const { t } = useTranslation(["homework", "common"]);
  const dayCount = differenceInCalendarDays(dueAt, new Date());
  if (isPast(dueAt)) {
    return <StatusPill label={t("status.overdue")} tone="danger" />;
  }
  if (dayCount <= 1) {
    return <StatusPill label={t(dayCount === 0 ? "common:today" : "tomorrow")} tone="warning" />;
  }
  return <StatusPill label={t("daysLeft", { dayCount })} tone="neutral" />;
}
