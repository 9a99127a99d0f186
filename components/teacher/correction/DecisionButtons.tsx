import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import IconButton from "@/components/common/IconButton";
import StatusPill from "@/components/common/StatusPill";
import Touchable from "@/components/common/Touchable";
import { MIN_TARGET_SIZE } from "@/constants/theme";
import type { FindingDecision } from "@/store/homework/teacherDrafts.slice";

type DecisionButtonsProps = {
  /** The finding's title, for screen readers. */
  title: string;
  decision: FindingDecision | undefined;
  onDecide: (decision: FindingDecision | undefined) => void;
};

/** Dismiss and Accept or, once decided, the decision, which a tap takes back. */
export default function DecisionButtons({
  title,
  decision,
  onDecide,
}: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation("correction");
  if (decision) {
    return (
      <Touchable
        accessibilityHint={t("findings.undo")}
        onPress={() => onDecide(undefined)}
        style={styles.decision}
      >
        <StatusPill
          label={t(`findings.${decision}`)}
          tone={decision === "accepted" ? "primary" : "neutral"}
          icon={decision === "accepted" ? "checkmark" : "arrow-undo"}
        />
      </Touchable>
    );
  }
  return (
    <>
      <IconButton
        icon="close"
        variant="outline"
        label={t("findings.dismiss", { title })}
        onPress={() => onDecide("dismissed")}
      />
      <IconButton
        icon="checkmark"
        variant="tonal"
        label={t("findings.accept", { title })}
        onPress={() => onDecide("accepted")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  decision: { minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
});
