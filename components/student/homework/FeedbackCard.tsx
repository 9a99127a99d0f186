import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Avatar from "@/components/common/Avatar";
import CardList from "@/components/common/CardList";
import FileRow from "@/components/homework/FileRow";
import MarkText from "@/components/homework/MarkText";
import { SPACING } from "@/constants/theme";
import { useDateLabels } from "@/hooks/homework/useDateLabels";
import type { SubmissionSummary } from "@/types/resources";

type FeedbackCardProps = { submission: SubmissionSummary };

/** Renders nothing until the submission is corrected. */
export default function FeedbackCard({ submission }: FeedbackCardProps): ReactNode {
  const { t } = useTranslation(["homework", "common"]);
  const { formatDay } = useDateLabels();
  const { corrector, correctedAt, mark, comment, annotatedFile } = submission;
  if (mark === null || correctedAt === null) {
    return null;
  }
  const teacherName = corrector?.displayName ?? t("common:roles.teacher");
  return (
    <CardList>
      <View style={styles.content}>
        <View style={styles.header}>
          <Avatar name={teacherName} size={40} />
          <View style={styles.teacher}>
            <AppText variant="label">{teacherName}</AppText>
            <AppText variant="caption" color="textMuted">
              {t("returnedOn", { date: formatDay(correctedAt) })}
            </AppText>
          </View>
          <MarkText mark={mark} isLarge />
        </View>
        {comment !== "" && (
          <AppText variant="quote" color="textSecondary" selectable>
            {t("quote", { comment })}
          </AppText>
        )}
      </View>
      {annotatedFile && <FileRow file={annotatedFile} />}
    </CardList>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md, gap: SPACING.xs },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
  teacher: { flexGrow: 1, flexBasis: 80 },
});
