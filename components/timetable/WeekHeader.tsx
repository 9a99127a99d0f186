import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import { useDayFormat } from "@/hooks/useDayFormat";
import { DAYS_PER_WEEK, getWeekStart, shiftDay } from "@/utils/schoolTime";

import { HOUR_LABEL_WIDTH } from "./WeekGrid";
import WeekStrip from "./WeekStrip";

type WeekHeaderProps = { selectedDay: string; today: string; onSelect: (day: string) => void };

export default function WeekHeader({ selectedDay, today, onSelect }: WeekHeaderProps): ReactNode {
  const { t } = useTranslation("timetable");
  const formatDay = useDayFormat();
  const firstDay = getWeekStart(selectedDay);
  const lastDay = shiftDay(firstDay, DAYS_PER_WEEK - 1);
  const isInOneMonth = formatDay(firstDay, "M") === formatDay(lastDay, "M");
  const weekLabel = isInOneMonth
    ? `${formatDay(firstDay, "d")} – ${formatDay(lastDay, "d MMMM y")}`
    : `${formatDay(firstDay, "d MMM")} – ${formatDay(lastDay, "d MMM y")}`;
  return (
    <View>
      <View style={styles.navigation}>
        <IconButton
          icon="chevron-back"
          label={t("previousWeek")}
          onPress={() => onSelect(shiftDay(selectedDay, -DAYS_PER_WEEK))}
        />
        <AppText role="heading" variant="headline" isCompact>
          {weekLabel}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t("nextWeek")}
          onPress={() => onSelect(shiftDay(selectedDay, DAYS_PER_WEEK))}
        />
      </View>
      <View style={styles.days}>
        <WeekStrip selectedDay={selectedDay} today={today} onSelect={onSelect} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  navigation: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  days: { marginLeft: HOUR_LABEL_WIDTH },
});
