import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import type { ClassSession } from "@/types/resources";
import { parseHours, type SchoolClock } from "@/utils/schoolTime";
import { getHourRange, type PlacedSession, placeSessions } from "@/utils/timetable";

import SessionBlock from "./SessionBlock";

export const HOUR_LABEL_WIDTH = 22;
const HOUR_HEIGHT = 32;

type WeekGridProps = {
  days: readonly string[];
  sessions: readonly ClassSession[];
  clock: SchoolClock;
};

export default function WeekGrid({ days, sessions, clock }: WeekGridProps): ReactNode {
  const styles = useStyles();
  const [firstHour, lastHour] = getHourRange(sessions);
  const hours = Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index);
  const getTop = (hour: number): number => (hour - firstHour) * HOUR_HEIGHT;
  const currentHour = parseHours(clock.time);
  const isCurrentHourShown = currentHour >= firstHour && currentHour <= lastHour;

  function renderBlock({ session, columnIndex, columnCount }: PlacedSession): ReactNode {
    const top = getTop(parseHours(session.startTime));
    return (
      <SessionBlock
        key={session.id}
        session={session}
        style={{
          top,
          height: getTop(parseHours(session.endTime)) - top,
          left: `${(100 * columnIndex) / columnCount}%`,
          width: `${100 / columnCount}%`,
        }}
      />
    );
  }

  return (
    <View style={[styles.grid, { height: getTop(lastHour) }]}>
      {hours.map((hour) => (
        <View key={hour} aria-hidden style={[styles.hour, { top: getTop(hour) }]}>
          <AppText
            variant="caption"
            color="textMuted"
            allowFontScaling={false}
            isCentered
            style={styles.hourLabel}
          >
            {hour}
          </AppText>
          <View style={styles.hourLine} />
        </View>
      ))}
      {days.map((day) => (
        <View key={day} style={styles.day}>
          {placeSessions(sessions.filter((session) => session.day === day)).map(renderBlock)}
          {day === clock.day && isCurrentHourShown && (
            <View style={[styles.currentTime, { top: getTop(currentHour) }]}>
              <View style={styles.currentTimeDot} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    grid: { flexDirection: "row", marginVertical: SPACING.md, paddingLeft: HOUR_LABEL_WIDTH },
    hour: {
      position: "absolute",
      left: 0,
      right: 0,
      marginTop: -8,
      flexDirection: "row",
      alignItems: "center",
    },
    hourLabel: { width: HOUR_LABEL_WIDTH, fontSize: 11 },
    hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
    day: { flex: 1 },
    currentTime: {
      position: "absolute",
      left: 0,
      right: 0,
      height: 1.5,
      justifyContent: "center",
      backgroundColor: colors.textPrimary,
      pointerEvents: "none",
    },
    currentTimeDot: {
      width: 7,
      height: 7,
      marginLeft: -3,
      borderRadius: 4,
      backgroundColor: colors.textPrimary,
    },
  }),
);
