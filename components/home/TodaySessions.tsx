import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import QueryView from "@/components/common/QueryView";
import SectionHeader from "@/components/common/SectionHeader";
import SectionLink from "@/components/common/SectionLink";
import SessionList from "@/components/timetable/SessionList";
import { useAccount } from "@/context/SessionContext";
import { useOpenSchoolScreen } from "@/hooks/useOpenSchoolScreen";
import type { WeekSessionsQuery } from "@/hooks/useWeekSessions";
import type { ClassSession } from "@/types/resources";

type TodaySessionsProps = { today: string; query: WeekSessionsQuery };

/** A student's sessions today, or those that a teacher gives. */
export default function TodaySessions({ today, query }: TodaySessionsProps): ReactNode {
  const { t } = useTranslation(["home", "common", "timetable"]);
  const { user } = useAccount();
  const openSchoolScreen = useOpenSchoolScreen();
  const isListed = ({ day, teacherId }: ClassSession): boolean =>
    day === today && (user.role === "student" || teacherId === user.id);
  return (
    <>
      <SectionHeader
        title={t("common:today")}
        trailing={
          <SectionLink
            label={t("timetable:title")}
            onPress={() => openSchoolScreen({ screen: "Timetable", params: { day: today } })}
          />
        }
      />
      <QueryView query={query} errorTitle={t("timetable:loadFailed")}>
        {(sessions) => (
          <SessionList
            sessions={sessions.filter(isListed)}
            emptyTitle={t("sessions.empty")}
            emptyHint={t("sessions.emptyHint")}
          />
        )}
      </QueryView>
    </>
  );
}
