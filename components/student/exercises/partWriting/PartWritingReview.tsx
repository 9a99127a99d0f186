import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import CardList from "@/components/common/CardList";
import MarkOverlay from "@/components/harmony/MarkOverlay";
import MarkUnderlay from "@/components/harmony/MarkUnderlay";
import { findMarkColor, type ScoreMark } from "@/components/harmony/scoreMark";
import StaticScore from "@/components/score/StaticScore";
import { SPACING } from "@/constants/theme";
import { useScorePlayback } from "@/hooks/playback/useScorePlayback";
import { useLocale } from "@/hooks/useLocale";
import { getItem } from "@/music/arrays";
import { listFindings } from "@/music/exercises/partWriting/findings";
import { createTaskScore, getScorePosition } from "@/music/exercises/partWriting/taskScore";
import type { GradedPartWriting } from "@/music/exercises/regradeAttempt";
import { isAdvice } from "@/music/harmony/violation";

import PassageHighlight from "../PassageHighlight";
import PlayButton from "../PlayButton";
import ResultSummary from "../ResultSummary";
import ShowMoreButton, { INITIAL_CARD_COUNT } from "../ShowMoreButton";
import FixSheet from "./FixSheet";
import PartWritingFinding from "./PartWritingFinding";
import PassedRules from "./PassedRules";

const STAFF_SPACE = 8;

type PartWritingReviewProps = {
  graded: GradedPartWriting;
  previousBestScore: number | undefined;
  onFixShown: (() => void) | undefined;
};

/** A graded answer with each error drawn on its notes. */
export default function PartWritingReview({
  graded,
  previousBestScore,
  onFixShown,
}: PartWritingReviewProps): ReactNode {
  const { t } = useTranslation("exercises");
  const { figureConvention } = useLocale();
  const playback = useScorePlayback();
  const [cardCount, setCardCount] = useState(INITIAL_CARD_COUNT);
  const [isFixVisible, setIsFixVisible] = useState(false);
  const { task, voicings } = graded;
  const score = createTaskScore(task, voicings, figureConvention);
  const findings = listFindings(graded);
  const marks = findings.map(({ violation, addresses }, index): ScoreMark => ({
    number: index + 1,
    tone: isAdvice(violation) ? "warning" : "danger",
    positions: addresses.map((address) => getScorePosition(task, address)),
  }));
  const listedMarks = marks.slice(0, cardCount);

  function showFix(): void {
    setIsFixVisible(true);
    onFixShown?.();
  }

  return (
    <>
      <CardList>
        <ResultSummary
          score={graded.score}
          errorCount={graded.errors.length}
          detail={t("partWriting.correctItems", {
            count: graded.correctSlotCount,
            total: task.slots.length,
          })}
          previousBestScore={previousBestScore}
        >
          <PlayButton
            label={t("play")}
            player={playback}
            isIconOnly
            onPlay={() => playback.playScore(score)}
          />
        </ResultSummary>
        <View style={styles.score}>
          <StaticScore
            score={score}
            staffSpace={STAFF_SPACE}
            getEventColor={(position) => findMarkColor(marks, position)}
            renderUnderlay={(system) => (
              <>
                <MarkUnderlay system={system} marks={listedMarks} />
                <PassageHighlight system={system} start={playback.cursor} color="info" />
              </>
            )}
            renderOverlay={(system) => <MarkOverlay system={system} marks={listedMarks} />}
          />
        </View>
      </CardList>
      {listedMarks.map((mark, index) => (
        <PartWritingFinding
          key={mark.number}
          task={task}
          score={score}
          finding={getItem(findings, index)}
          mark={mark}
          onShowFix={showFix}
        />
      ))}
      <ShowMoreButton
        hiddenCount={marks.length - cardCount}
        onPress={() => setCardCount(marks.length)}
      />
      <PassedRules report={graded} />
      {isFixVisible && (
        <FixSheet task={task} answer={voicings} onClose={() => setIsFixVisible(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ score: { padding: SPACING.sm } });
