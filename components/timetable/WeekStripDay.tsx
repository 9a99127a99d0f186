import { type ReactNode, use } from "react";
import { StyleSheet } from "react-native";
import { CalendarContext, type DateData } from "react-native-calendars";

import AppText from "@/components/common/AppText";
import Touchable from "@/components/common/Touchable";
import { RADII } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useDayFormat } from "@/hooks/useDayFormat";
import { getWeekStart } from "@/utils/schoolTime";

type WeekStripDayProps = {
  date?: DateData;
  marking?: { today?: boolean };
  onPress?: (date?: DateData) => void;
};

export default function WeekStripDay({ date, marking, onPress }: WeekStripDayProps): ReactNode {
  const styles = useStyles();
  const formatDay = useDayFormat();
  const selectedDay = use(CalendarContext).date;
  if (!date) {
    return null;
  }
  const day = date.dateString;
  const isSelected = day === selectedDay;
  const isEmphasized = isSelected || marking?.today;
  // The calendar also renders the neighbouring weeks, off screen.
  const isOffScreen = getWeekStart(day) !== getWeekStart(selectedDay);
  return (
    <Touchable
      role="radio"
      aria-label={formatDay(day)}
      aria-checked={isSelected}
      aria-hidden={isOffScreen}
      tabIndex={isOffScreen ? -1 : 0}
      onPress={() => onPress?.(date)}
      style={[styles.day, isSelected && styles.selected]}
    >
      <AppText variant="micro" color={isEmphasized ? "primary" : "textMuted"} isCompact>
        {formatDay(day, "EEE")}
      </AppText>
      <AppText variant="headline" color={isEmphasized ? "primary" : "textPrimary"} isCompact>
        {date.day}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    day: {
      height: 46,
      alignSelf: "stretch",
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.control,
    },
    selected: { backgroundColor: colors.primarySubtle },
  }),
);
