import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import StatusPill from "@/components/common/StatusPill";
import { useSchoolClock } from "@/hooks/useSchoolClock";
import type { ClassSession } from "@/types/resources";
import { isWebLink } from "@/utils/timetable";

const COUNTDOWN_MINUTES = 60;

type SessionStatusProps = { session: ClassSession };

export default function SessionStatus({ session }: SessionStatusProps): ReactNode {
  const { t } = useTranslation("timetable");
  const { now } = useSchoolClock();
  const minutesToStart = differenceInMinutes(session.startsAt, now, { roundingMethod: "ceil" });
  if (session.isCancelled) {
    return <StatusPill label={t("status.cancelled")} tone="danger" />;
  }
  if (new Date(session.endsAt) <= now) {
    return <StatusPill label={t("status.ended")} tone="neutral" />;
  }
  if (minutesToStart <= 0) {
    return <StatusPill label={t("status.inProgress")} tone="primary" />;
  }
  if (minutesToStart < COUNTDOWN_MINUTES) {
    return <StatusPill label={t("status.startsIn", { minutes: minutesToStart })} tone="primary" />;
  }
  return (
    isWebLink(session.location) && <StatusPill label={t("online")} tone="info" icon="videocam" />
  );
}
