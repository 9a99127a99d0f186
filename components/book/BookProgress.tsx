import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import type { NumberedChapter } from "@/store/book/book.slice";
import { selectReadChapterIds } from "@/store/book/readMarks";
import { useAppSelector } from "@/store/hooks";

/** Past this count the gaps would be wider than the segments. */
const MAX_SEPARATED_SEGMENT_COUNT = 24;

type BookProgressProps = { chapters: readonly NumberedChapter[] };

export default function BookProgress({ chapters }: BookProgressProps): ReactNode {
  const { t } = useTranslation("book");
  const styles = useStyles();
  const readIds = useAppSelector(selectReadChapterIds);
  const readCount = chapters.filter(({ id }) => readIds.includes(id)).length;
  const hasGaps = chapters.length <= MAX_SEPARATED_SEGMENT_COUNT;
  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.segments, hasGaps && styles.separated]}>
        {chapters.map(({ id }) => (
          <View key={id} style={[styles.segment, readIds.includes(id) && styles.read]} />
        ))}
      </View>
      <AppText variant="footnote" color="textMuted">
        {t("readCount", { count: readCount, total: chapters.length })}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
    segments: { flex: 1, flexDirection: "row" },
    separated: { gap: 3 },
    segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.border },
    read: { backgroundColor: colors.brand },
  }),
);
