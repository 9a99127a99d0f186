import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";

type ProgressSegmentsProps = { completedFlags: readonly boolean[]; currentIndex: number };

/** One segment per item of an exercise. The runner also states the position in words. */
export default function ProgressSegments({
  completedFlags,
  currentIndex,
}: ProgressSegmentsProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {completedFlags.map((isCompleted, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index === currentIndex && styles.current,
            isCompleted && styles.completed,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row", gap: 3, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
    segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.surfaceMuted },
    current: { backgroundColor: colors.brand, opacity: 0.35 },
    completed: { backgroundColor: colors.brand, opacity: 1 },
  }),
);
