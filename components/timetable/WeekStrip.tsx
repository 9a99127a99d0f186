import { differenceInCalendarISOWeeks } from "date-fns/differenceInCalendarISOWeeks";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CalendarProvider, WeekCalendar } from "react-native-calendars";

import { useMeasuredWidth } from "@/hooks/useMeasuredWidth";

import WeekStripDay from "./WeekStripDay";

const MONDAY_INDEX = 1;
const STRIP_HEIGHT = 52;
/** `WeekCalendar` cannot jump beyond the 50 weeks around its first date, so it is remounted. */
const WEEKS_PER_MOUNT = 15;
const CALENDAR_THEME = { calendarBackground: "transparent" };

type WeekStripProps = { selectedDay: string; today: string; onSelect: (day: string) => void };

/** Monday to Sunday; a swipe changes the week. */
export default function WeekStrip({ selectedDay, today, onSelect }: WeekStripProps): ReactNode {
  const [width, handleLayout] = useMeasuredWidth();
  const weekOffset = differenceInCalendarISOWeeks(parseISO(selectedDay), parseISO(today));
  return (
    <View onLayout={handleLayout} style={styles.strip}>
      {width !== undefined && (
        <CalendarProvider
          key={`${width} ${Math.round(weekOffset / WEEKS_PER_MOUNT)}`}
          date={selectedDay}
          onDateChanged={(day) => onSelect(day)}
        >
          <WeekCalendar
            firstDay={MONDAY_INDEX}
            hideDayNames
            allowShadow={false}
            calendarWidth={width}
            calendarHeight={STRIP_HEIGHT}
            dayComponent={WeekStripDay}
            markedDates={{ [today]: { today: true } }}
            theme={CALENDAR_THEME}
            style={styles.week}
          />
        </CalendarProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
});
