import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { RADII } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { formatCents } from "@/utils/cents";

const LABELED_CENTS = [-50, 0, 50];
const TICK_COUNT = 13;

type CentsBarProps = { cents: number | undefined };

/** A small meter from -50 to 50 cents; the tinted middle half is in tune. */
export default function CentsBar({ cents }: CentsBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      <View style={styles.scale}>
        <View style={styles.inTuneZone} />
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <View key={index} style={[styles.tick, index % 3 === 0 && styles.longTick]} />
        ))}
        {cents !== undefined && <View style={[styles.needle, { left: `${50 + cents}%` }]} />}
      </View>
      <View style={styles.labels}>
        {LABELED_CENTS.map((value) => (
          <AppText key={value} variant="caption" color="textMuted" isCompact>
            {formatCents(value)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    meter: { flex: 1, gap: 6 },
    scale: {
      height: 26,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      marginHorizontal: 10,
    },
    inTuneZone: {
      position: "absolute",
      left: "25%",
      width: "50%",
      height: "100%",
      borderRadius: RADII.pill,
      backgroundColor: colors.primarySubtle,
    },
    tick: { width: 1.5, height: 9, backgroundColor: colors.borderStrong },
    longTick: { height: 16 },
    needle: {
      position: "absolute",
      width: 4,
      height: 34,
      marginLeft: -2,
      borderRadius: 2,
      backgroundColor: colors.textPrimary,
    },
    labels: { flexDirection: "row", justifyContent: "space-between" },
  }),
);
