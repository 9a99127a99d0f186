import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import ScoreView from "@/components/score/ScoreView";
import { SPACING } from "@/constants/theme";
import { useQuizText } from "@/hooks/exercises/useQuizText";
import { useRunnerLayout } from "@/hooks/exercises/useRunnerLayout";
import { useScorePlayback } from "@/hooks/playback/useScorePlayback";
import type { Question } from "@/music/exercises/quiz/question";

import PassageHighlight from "../PassageHighlight";
import PlayButton from "../PlayButton";
import TaskPrompt from "../TaskPrompt";

/** A single staff is drawn larger. */
const SINGLE_STAFF_SCALE = 1.5;
/** A passage is heard from this many measures earlier, which sets its key. */
const LEAD_IN_MEASURE_COUNT = 1;

type WrittenQuestionProps = { question: Question; instructions: string };

/** A question about a score, with the passage in question highlighted. */
export default function WrittenQuestion({
  question,
  instructions,
}: WrittenQuestionProps): ReactNode {
  const { t } = useTranslation("exercises");
  const text = useQuizText();
  const { isShort, staffSpace } = useRunnerLayout();
  const playback = useScorePlayback();
  const { cursor, stopPlayback } = playback;
  const { score, passage, credit } = question;
  // Hearing a note that is to be read would give it away.
  const isAudible = question.expectedPitches.length === 0;
  const isSingleStaff = score.parts[0]?.staffCount === 1;
  const firstMeasureIndex = Math.max(0, (passage?.start.measureIndex ?? 0) - LEAD_IN_MEASURE_COUNT);
  const playPassage = (): void =>
    playback.playScore(score, {
      start: { measureIndex: firstMeasureIndex, offset: 0 },
      end: passage?.end,
    });
  useEffect(() => stopPlayback, [question, stopPlayback]);

  return (
    <>
      <View style={styles.prompt}>
        <TaskPrompt
          task={text.formatQuestion(question)}
          instructions={isShort ? undefined : instructions}
          action={
            isAudible && (
              <PlayButton label={t("play")} player={playback} isIconOnly onPlay={playPassage} />
            )
          }
        />
      </View>
      <ScoreView
        score={score}
        staffSpace={isSingleStaff ? staffSpace * SINGLE_STAFF_SCALE : staffSpace - 1}
        focus={{ measureIndex: (cursor ?? passage?.end)?.measureIndex ?? 0, staffIndex: 0 }}
        header={
          credit ? (
            <AppText variant="caption" color="textMuted" style={styles.credit}>
              {credit}
            </AppText>
          ) : undefined
        }
        renderUnderlay={(system) => (
          <>
            <PassageHighlight system={system} {...passage} color="brand" />
            <PassageHighlight system={system} start={cursor} color="info" />
          </>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACING.md },
  credit: { textAlign: "right" },
});
