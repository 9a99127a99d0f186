import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import InlineNotice from "@/components/common/InlineNotice";
import RuleCard from "@/components/harmony/RuleCard";
import { SPACING } from "@/constants/theme";
import { useScoreLabels } from "@/hooks/editor/useScoreLabels";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { placeCaret } from "@/music/editing/editorState";
import type { HarmonyFinding } from "@/music/harmony/scoreCheck";

import NotesKey from "./NotesKey";
import { createFindingMark } from "../canvas/FindingMarks";
import PanelKey from "../PanelKey";
import type { PanelProps } from "../types";

type FindingsPanelProps = PanelProps & {
  /** Undefined if the score is not in four parts. */
  findings: readonly HarmonyFinding[] | undefined;
};

/** Steps through the findings of Check harmony, with the caret on a note of each. */
export default function FindingsPanel({
  editor,
  findings,
  onSelectPanel,
}: FindingsPanelProps): ReactNode {
  const { t } = useTranslation(["editor", "harmony"]);
  const { state, applyEdit } = editor;
  const { formatTime } = useScoreLabels(state.score);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const count = findings?.length ?? 0;
  const index = Math.min(requestedIndex, count - 1);
  const finding = findings?.[index];
  useAnnouncement(
    finding && `${t(`harmony:rules.${finding.violation.rule}.title`)}, ${formatTime(finding.time)}`,
  );

  useEffect(() => {
    const position = finding?.positions.at(-1);
    if (position) {
      applyEdit((current) => placeCaret({ ...current, rangeAnchor: undefined }, position));
    }
  }, [applyEdit, finding]);

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="headline" isCompact style={styles.title}>
          {finding ? t("check.position", { number: index + 1, total: count }) : t("check.title")}
        </AppText>
        <View style={styles.keys}>
          {count > 1 && (
            <>
              <PanelKey
                label={t("check.previous")}
                symbol="chevron-back"
                isDisabled={index === 0}
                onPress={() => setRequestedIndex(index - 1)}
              />
              <PanelKey
                label={t("check.next")}
                symbol="chevron-forward"
                isDisabled={index === count - 1}
                onPress={() => setRequestedIndex(index + 1)}
              />
            </>
          )}
          <NotesKey onSelectPanel={onSelectPanel} />
        </View>
      </View>
      <ScrollView nestedScrollEnabled style={styles.list} contentContainerStyle={styles.content}>
        {finding && (
          <RuleCard
            violation={finding.violation}
            mark={createFindingMark(finding, index)}
            location={formatTime(finding.time)}
          />
        )}
        {!findings && (
          <InlineNotice tone="info" icon="information-circle" message={t("check.notFourPart")} />
        )}
        {findings?.length === 0 && (
          <InlineNotice tone="primary" icon="checkmark-circle" message={t("check.passed")} />
        )}
        <AppText variant="footnote" color="textMuted">
          {t("check.hint")}
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, paddingLeft: SPACING.xs },
  keys: { flexDirection: "row", gap: 3 },
  list: { flexGrow: 1, height: 0 },
  content: { gap: SPACING.sm },
});
