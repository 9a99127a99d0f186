import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createStyleHook } from "@/context/ThemeContext";

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  ratio: number;
};

export default function ProgressBar({ label, ratio }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * ratio);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    track: { borderRadius: 3, backgroundColor: colors.surfaceMuted },
    fill: { height: 6, borderRadius: 3, backgroundColor: colors.brand },
  }),
);
