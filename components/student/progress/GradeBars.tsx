import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { GRADES } from "@/constants/exercises";
import { SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";

const HEIGHT_PER_GRADE = 6;

type GradeBarsProps = { grade: number | undefined };

export default function GradeBars({ grade = 0 }: GradeBarsProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {GRADES.map((barGrade) => (
        <View key={barGrade} style={styles.column}>
          <View
            style={[
              styles.bar,
              { height: (barGrade + 1) * HEIGHT_PER_GRADE },
              barGrade <= grade && styles.reached,
              barGrade < grade && styles.passed,
            ]}
          />
          <AppText
            variant="micro"
            color={barGrade === grade ? "primary" : "textMuted"}
            isCentered
            isCompact
          >
            {barGrade}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    bars: {
      width: "52%",
      maxWidth: 220,
      flexDirection: "row",
      alignItems: "flex-end",
      gap: SPACING.xs,
    },
    column: { flex: 1, gap: SPACING.xs },
    bar: { borderRadius: 4, backgroundColor: colors.surfaceMuted },
    reached: { backgroundColor: colors.primary },
    passed: { opacity: 0.3 },
  }),
);
