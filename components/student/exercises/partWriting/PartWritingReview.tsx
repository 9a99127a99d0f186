import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import CardList from "@/components/common/CardList";
import MarkOverlay from "@/components/harmony/MarkOverlay";
import MarkUnderlay from "@/components/harmony/MarkUnderlay";
import RuleCard from "@/components/harmony/RuleCard";
import { findMarkColor, type ScoreMark } from "@/components/harmony/scoreMark";
import StaticScore from "@/components/score/StaticScore";
import { SPACING } from "@/constants/theme";
import { useLocale } from "@/hooks/useLocale";
import { getItem } from "@/music/arrays";
import { parseAnswer } from "@/music/exercises/partWriting/answer";
import { gradePartWriting } from "@/music/exercises/partWriting/grading";
import { createTaskScore, getScorePosition } from "@/music/exercises/partWriting/taskScore";
import { createPartWritingTask } from "@/music/exercises/partWriting/variant";
import type { PartWritingTask } from "@/music/harmony/task";
import { isAdvice, type Violation } from "@/music/harmony/violation";
import type { AttemptCreate, PartWritingPrompt } from "@/types/resources";

import ResultSummary from "../ResultSummary";
import PassedRules from "./PassedRules";

const STAFF_SPACE = 8;

type PartWritingReviewProps = {
  prompt: PartWritingPrompt;
  attempt: Pick<AttemptCreate, "seed" | "answer">;
  previousBestScore?: number;
};

/** Regrades a stored answer and shows it with each error drawn on its notes. */
export default function PartWritingReview({
  prompt,
  attempt,
  previousBestScore,
}: PartWritingReviewProps): ReactNode {
  const { t } = useTranslation(["exercises", "notation"]);
  const { figureConvention } = useLocale();
  const task = createPartWritingTask(prompt, attempt.seed);
  const voicings = parseAnswer(attempt.answer, task);
  const result = gradePartWriting(task, voicings);
  const violations = [...result.errors, ...result.advice];
  const marks = violations.map((violation, index) => createMark(task, violation, index + 1));

  function formatLocation({ position }: Violation): string {
    const { beatIndex, beatCount } = getItem(task.slots, position);
    return t("notation:barAndBeat", {
      bar: Math.floor(position / beatCount) + 1,
      beat: beatIndex + 1,
    });
  }

  return (
    <>
      <CardList>
        <ResultSummary
          score={result.score}
          errorCount={result.errors.length}
          detail={t("result.correctChords", {
            count: result.correctSlotCount,
            total: task.slots.length,
          })}
          previousBestScore={previousBestScore}
        />
        <View style={styles.score}>
          <StaticScore
            score={createTaskScore(task, voicings, figureConvention)}
            staffSpace={STAFF_SPACE}
            getEventColor={(position) => findMarkColor(marks, position)}
            renderUnderlay={(system) => <MarkUnderlay system={system} marks={marks} />}
            renderOverlay={(system) => <MarkOverlay system={system} marks={marks} />}
          />
        </View>
      </CardList>
      {violations.map((violation, index) => (
        <RuleCard
          key={index}
          violation={violation}
          mark={getItem(marks, index)}
          location={formatLocation(violation)}
        />
      ))}
      <PassedRules report={result} />
    </>
  );
}

function createMark(task: PartWritingTask, violation: Violation, number: number): ScoreMark {
  const { notes, voices, position } = violation;
  // A missing note is marked where it should have been.
  const addresses = notes.length > 0 ? notes : voices.map((voice) => ({ position, voice }));
  return {
    number,
    tone: isAdvice(violation) ? "warning" : "danger",
    positions: addresses.map((address) => getScorePosition(task, address)),
  };
}

const styles = StyleSheet.create({ score: { padding: SPACING.sm } });
