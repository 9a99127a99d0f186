import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Touchable from "@/components/common/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useDayLabel } from "@/hooks/useDayLabel";
import { useLocale } from "@/hooks/useLocale";
import type { SubmissionSummary } from "@/types/resources";
import { formatMark, MAX_MARK } from "@/utils/marks";

type FeedbackRowProps = { submission: SubmissionSummary };

/** The mark and the start of the comment of a corrected submission. It opens the detail. */
export default function FeedbackRow({ submission }: FeedbackRowProps): ReactNode {
  const { t } = useTranslation("homework");
  const styles = useStyles();
  const navigation = useNavigation();
  const getDayLabel = useDayLabel();
  const { language } = useLocale();
  const { homeworkId, homeworkTitle, mark, comment, correctedAt } = submission;
  if (mark === null || correctedAt === null) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate("HomeworkDetail", { homeworkId })}
      style={styles.row}
    >
      <View style={styles.tile}>
        <AppText variant="title2" color="primary" isCompact>
          {formatMark(mark, language)}
        </AppText>
        <AppText variant="micro" color="primary" isCompact>{`/ ${MAX_MARK}`}</AppText>
      </View>
      <View style={styles.text}>
        <View style={styles.header}>
          <AppText variant="label" style={styles.text}>
            {homeworkTitle}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {getDayLabel(correctedAt)}
          </AppText>
        </View>
        {comment !== "" && (
          <AppText variant="quote" color="textSecondary" numberOfLines={3}>
            {t("quote", { comment })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md, padding: SPACING.md },
    tile: {
      minWidth: 48,
      alignItems: "center",
      padding: 6,
      borderRadius: RADII.key,
      backgroundColor: colors.primarySubtle,
    },
    text: { flex: 1, gap: 2 },
    header: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  }),
);
