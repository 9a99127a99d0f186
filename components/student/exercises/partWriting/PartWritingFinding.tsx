import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import RuleChapterLink from "@/components/book/RuleChapterLink";
import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import FindingCard from "@/components/harmony/FindingCard";
import RuleCard from "@/components/harmony/RuleCard";
import type { ScoreMark } from "@/components/harmony/scoreMark";
import { SPACING } from "@/constants/theme";
import { useScorePlayback } from "@/hooks/playback/useScorePlayback";
import { getItem, getLastItem } from "@/music/arrays";
import { type Finding, getViolationExcerpt } from "@/music/exercises/partWriting/findings";
import type { PartWritingTask } from "@/music/harmony/task";
import { isAdvice } from "@/music/harmony/violation";
import type { Score } from "@/music/score/model";

import PlayButton from "../PlayButton";

type PartWritingFindingProps = {
  task: PartWritingTask;
  score: Score;
  finding: Finding;
  mark: ScoreMark;
  onShowFix: () => void;
};

export default function PartWritingFinding({
  task,
  score,
  finding: { violation, addresses },
  mark,
  onShowFix,
}: PartWritingFindingProps): ReactNode {
  const { t } = useTranslation(["exercises", "notation"]);
  const playback = useScorePlayback();
  const { position, beatIndex, beatCount } = getItem(task.slots, violation.position);
  const bar = Math.floor(position / beatCount) + 1;
  const location = t("notation:barAndBeat", { bar, beat: beatIndex + 1 });
  const isGap = violation.rule === "missingNote";

  const actions = (
    <View style={styles.actions}>
      {!isGap && (
        <PlayButton
          label={t("result.hear")}
          player={playback}
          style={styles.action}
          onPlay={() => playback.playScore(score, getViolationExcerpt(task, violation))}
        />
      )}
      {!isAdvice(violation) && (
        <Button
          label={t("fix.show")}
          icon="eye"
          variant="tonal"
          isCompact
          style={styles.action}
          onPress={onShowFix}
        />
      )}
    </View>
  );

  if (!isGap || addresses.length === 1) {
    return (
      <RuleCard violation={violation} mark={mark} location={location}>
        {actions}
      </RuleCard>
    );
  }
  const lastBar = getLastItem(mark.positions).measureIndex + 1;
  return (
    <FindingCard
      title={t("result.missingNotes", { count: addresses.length })}
      mark={mark}
      location={lastBar > bar ? t("result.bars", { firstBar: bar, lastBar }) : location}
    >
      <AppText color="textSecondary">{t("partWriting.incompleteHint")}</AppText>
      {actions}
      <RuleChapterLink ruleId={violation.rule} />
    </FindingCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1 },
});
