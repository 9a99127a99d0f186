import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import ScoreThumbnail from "@/components/score/ScoreThumbnail";
import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import type { Score } from "@/music/score/model";

type ScoreSummaryRowProps = { title: string; score: Score | undefined };

export default function ScoreSummaryRow({ title, score }: ScoreSummaryRowProps): ReactNode {
  const { t } = useTranslation("homework");
  const styles = useStyles();
  const leading = score ? (
    <View style={styles.thumbnail}>
      <ScoreThumbnail score={score} height={68} staffSpace={2.8} />
    </View>
  ) : (
    <IconTile icon="musical-notes-outline" />
  );
  return <ListRow title={title} subtitle={t("files.score")} leading={leading} />;
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    thumbnail: {
      width: 104,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.key,
      backgroundColor: colors.background,
    },
  }),
);
