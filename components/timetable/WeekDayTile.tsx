import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Touchable from "@/components/common/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useDayFormat } from "@/hooks/useDayFormat";

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;

type WeekDayTileProps = {
  day: string;
  sessionCount: number;
  isToday: boolean;
  onPress: () => void;
};

export default function WeekDayTile({
  day,
  sessionCount,
  isToday,
  onPress,
}: WeekDayTileProps): ReactNode {
  const { t } = useTranslation("timetable");
  const styles = useStyles();
  const formatDay = useDayFormat();
  return (
    <Touchable
      aria-label={t("daySummary", { day: formatDay(day), count: sessionCount })}
      onPress={onPress}
      style={[styles.tile, isToday && styles.todayTile]}
    >
      <AppText variant="micro" color={isToday ? "onPrimary" : "textMuted"} isCompact>
        {formatDay(day, "EEE")}
      </AppText>
      <AppText variant="headline" color={isToday ? "onPrimary" : "textPrimary"} isCompact>
        {formatDay(day, "d")}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(sessionCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, isToday && styles.todayDot]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignItems: "center",
      paddingVertical: SPACING.sm,
      borderRadius: RADII.key,
      backgroundColor: colors.background,
    },
    todayTile: { backgroundColor: colors.primary },
    dots: { height: DOT_SIZE, flexDirection: "row", gap: 3, marginTop: 2 },
    dot: { width: DOT_SIZE, borderRadius: DOT_SIZE / 2, backgroundColor: colors.brand },
    todayDot: { backgroundColor: colors.onPrimary },
  }),
);
