import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import SectionHeader from "@/components/common/SectionHeader";
import SubmissionPill from "@/components/homework/SubmissionPill";
import { SPACING } from "@/constants/theme";
import { useDateLabels } from "@/hooks/homework/useDateLabels";
import type { SubmissionSummary } from "@/types/resources";

import FeedbackCard from "./FeedbackCard";
import SubmittedWork from "./SubmittedWork";

type SubmissionSectionProps = { submission: SubmissionSummary };

export default function SubmissionSection({ submission }: SubmissionSectionProps): ReactNode {
  const { t } = useTranslation("homework");
  const { formatDayAndTime } = useDateLabels();
  const { version, correctedAt, submittedAt, isLate } = submission;
  const isCorrected = correctedAt !== null;
  return (
    <>
      {isCorrected ? (
        <FeedbackCard submission={submission} />
      ) : (
        <SectionHeader title={t("work.title")} />
      )}
      {/* A new key reloads the score and its annotations. */}
      <SubmittedWork key={`${version} ${correctedAt}`} summary={submission} />
      <View style={styles.note}>
        <Icon
          name={isCorrected ? "lock-closed-outline" : "time-outline"}
          size={16}
          color="textMuted"
        />
        <AppText variant="footnote" color="textMuted" style={styles.noteText}>
          {`${t("handedInOn", { date: formatDayAndTime(submittedAt) })}. ${t(isCorrected ? "work.locked" : "work.replaceable")}`}
        </AppText>
        {isCorrected && isLate && <SubmissionPill status="late" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  noteText: { flex: 1 },
});
