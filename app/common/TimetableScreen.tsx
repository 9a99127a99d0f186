import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import CardList from "@/components/common/CardList";
import IconButton from "@/components/common/IconButton";
import InlineNotice from "@/components/common/InlineNotice";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SectionHeader from "@/components/common/SectionHeader";
import SessionList from "@/components/timetable/SessionList";
import WeekGrid from "@/components/timetable/WeekGrid";
import WeekHeader from "@/components/timetable/WeekHeader";
import { useAccount } from "@/context/SessionContext";
import { useDayFormat } from "@/hooks/useDayFormat";
import { useSchoolClock } from "@/hooks/useSchoolClock";
import { useScreenRefresh } from "@/hooks/useScreenRefresh";
import { useWeekSessions } from "@/hooks/useWeekSessions";
import type { SchoolScreenProps } from "@/types/navigation";
import { listWeekDays, toTimeText } from "@/utils/schoolTime";

export default function TimetableScreen({
  navigation,
  route,
}: SchoolScreenProps<"Timetable">): ReactNode {
  const { t } = useTranslation("timetable");
  const rootNavigation = useNavigation();
  const { role, classes, timeZone } = useAccount().user;
  const formatDay = useDayFormat();
  const clock = useSchoolClock();
  const { day } = route.params;
  const query = useWeekSessions(day);
  const refreshScreen = useScreenRefresh([query]);
  const weekSessions = query.currentData ?? [];
  const canSchedule = role === "teacher" && classes.length > 0;
  const emptyPeriod = weekSessions.length > 0 ? "day" : "week";
  const selectDay = (selectedDay: string): void => navigation.setParams({ day: selectedDay });

  return (
    <Screen>
      <AppBar title={t("title")} onBack={navigation.goBack}>
        <Button
          label={t("today")}
          variant="outline"
          isCompact
          onPress={() => selectDay(clock.day)}
        />
        {canSchedule && (
          <IconButton
            icon="add"
            label={t("form.createTitle")}
            variant="outline"
            onPress={() => rootNavigation.navigate("SessionForm", { day })}
          />
        )}
      </AppBar>
      <OfflineBanner query={query} hint={t("offlineHint")} />
      <ScrollContent onRefresh={refreshScreen}>
        {clock.time !== toTimeText(clock.now) && (
          <InlineNotice tone="info" icon="globe-outline" message={t("schoolTime", { timeZone })} />
        )}
        <CardList>
          <WeekHeader selectedDay={day} today={clock.day} onSelect={selectDay} />
          <WeekGrid days={listWeekDays(day)} sessions={weekSessions} clock={clock} />
        </CardList>
        <SectionHeader title={formatDay(day)} />
        <QueryView query={query} errorTitle={t("loadFailed")}>
          {(sessions) => (
            <SessionList
              sessions={sessions.filter((session) => session.day === day)}
              emptyTitle={t(`empty.${emptyPeriod}`)}
              emptyHint={t(canSchedule ? "empty.teacherHint" : `empty.${emptyPeriod}Hint`)}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
