import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "@/components/common/Button";
import { SPACING } from "@/constants/theme";
import type { SubmissionSummary } from "@/types/resources";

type TeacherActionsProps = { nextSubmission: SubmissionSummary | undefined };

/** The buttons of Home's hero. */
export default function TeacherActions({ nextSubmission }: TeacherActionsProps): ReactNode {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  return (
    <>
      {nextSubmission && (
        <Button
          label={t("startCorrecting")}
          icon="checkmark-done"
          variant="heroFilled"
          isCompact
          style={styles.action}
          onPress={() => navigation.navigate("Correction", { submissionId: nextSubmission.id })}
        />
      )}
      <Button
        label={t("assignHomework")}
        icon="add"
        variant={nextSubmission ? "heroTonal" : "heroFilled"}
        isCompact
        style={styles.action}
        onPress={() => navigation.navigate("AssignHomework")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, minHeight: 48, paddingHorizontal: SPACING.sm },
});
