import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import { GRADES } from "@/constants/exercises";
import { SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import type { Student } from "@/types/resources";

const MAX_BAR_HEIGHT = 48;

type GradeDistributionProps = { students: readonly Student[] };

/** Renders nothing until a student is ranked. */
export default function GradeDistribution({ students }: GradeDistributionProps): ReactNode {
  const { t } = useTranslation(["students", "progress"]);
  const styles = useStyles();
  const bars = GRADES.map((grade) => ({
    grade,
    count: students.filter((student) => student.grade === grade).length,
  }));
  const maxCount = Math.max(...bars.map(({ count }) => count));
  if (maxCount === 0) {
    return null;
  }
  return (
    <Card>
      <AppText role="heading" variant="headline">
        {t("overview.grades")}
      </AppText>
      <View style={styles.bars}>
        {bars.map(({ grade, count }) => (
          <View
            key={grade}
            accessible
            role="img"
            aria-label={`${t("progress:grade", { grade })}, ${t("count", { count })}`}
            style={styles.column}
          >
            <AppText variant="label" isCentered isCompact>
              {count}
            </AppText>
            <View style={[styles.bar, { height: (MAX_BAR_HEIGHT * count) / maxCount }]} />
            <AppText variant="micro" color="textMuted" isCentered isCompact>
              {grade}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    bars: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
    column: { flex: 1, gap: SPACING.xs },
    bar: { minHeight: 2, borderRadius: 4, backgroundColor: colors.brand },
  }),
);
