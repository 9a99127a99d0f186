import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useLocale } from "@/hooks/useLocale";

import AppText from "./AppText";

type DateTileProps = { date: Date | string };

export default function DateTile({ date }: DateTileProps): ReactNode {
  const styles = useStyles();
  const { dateLocale: locale } = useLocale();
  return (
    <View style={styles.tile}>
      <AppText variant="micro" color="textMuted" isCompact>
        {format(date, "MMM", { locale })}
      </AppText>
      <AppText variant="headline" isCompact>
        {format(date, "d")}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    tile: {
      width: 48,
      alignItems: "center",
      paddingVertical: SPACING.xs,
      borderRadius: RADII.key,
      backgroundColor: colors.background,
    },
  }),
);
