import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "@/components/common/Card";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import { SPACING } from "@/constants/theme";
import { useSchoolClock } from "@/hooks/useSchoolClock";
import { useWeekSessions } from "@/hooks/useWeekSessions";
import { listWeekDays } from "@/utils/schoolTime";

import WeekDayTile from "./WeekDayTile";

type TimetableCardProps = { onOpen: (day: string) => void };

/** The School tab's entry to the timetable, with this week's days. */
export default function TimetableCard({ onOpen }: TimetableCardProps): ReactNode {
  const { t } = useTranslation("timetable");
  const today = useSchoolClock().day;
  const sessions = useWeekSessions(today).currentData?.filter(({ isCancelled }) => !isCancelled);
  return (
    <Card isFlush>
      <ListRow
        title={t("title")}
        subtitle={sessions && t("weekSummary", { count: sessions.length })}
        leading={<IconTile icon="calendar-outline" />}
        onPress={() => onOpen(today)}
      />
      <View style={styles.days}>
        {listWeekDays(today).map((day) => (
          <WeekDayTile
            key={day}
            day={day}
            sessionCount={sessions?.filter((session) => session.day === day).length ?? 0}
            isToday={day === today}
            onPress={() => onOpen(day)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", gap: SPACING.xs, padding: SPACING.md, paddingTop: 0 },
});
