import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "@/components/common/ConfirmDialog";
import type { ExerciseAttempt, GradedAnswer } from "@/hooks/exercises/useExerciseAttempt";
import { usePartWritingEntry } from "@/hooks/exercises/usePartWritingEntry";
import { useLocale } from "@/hooks/useLocale";
import { isCompleteVoicing, serializeAnswer } from "@/music/exercises/partWriting/answer";
import { gradePartWriting } from "@/music/exercises/partWriting/grading";
import { createPartWritingTask } from "@/music/exercises/partWriting/variant";
import type { Exercise, PartWritingPrompt } from "@/types/resources";
import { describeViolation } from "@/utils/violationText";

import ProgressSegments from "../ProgressSegments";
import RunnerHeader from "../RunnerHeader";
import EntryPanel from "./EntryPanel";
import EntryScore from "./EntryScore";
import EntryStatus from "./EntryStatus";
import TaskPrompt from "./TaskPrompt";

type PartWritingRunnerProps = {
  exercise: Exercise;
  prompt: PartWritingPrompt;
  attempt: ExerciseAttempt;
  onSubmit: (graded: GradedAnswer) => void;
  onClose: () => void;
};

export default function PartWritingRunner({
  exercise,
  prompt,
  attempt,
  onSubmit,
  onClose,
}: PartWritingRunnerProps): ReactNode {
  const { t } = useTranslation("exercises");
  const { t: translateHarmony } = useTranslation("harmony");
  const { language, noteNaming } = useLocale();
  const task = createPartWritingTask(prompt, attempt.seed);
  const entry = usePartWritingEntry(task, attempt.initialAnswer, attempt.saveDraft);
  const [isConfirming, setIsConfirming] = useState(false);
  const completedFlags = entry.voicings.map(isCompleteVoicing);
  const incompleteCount = completedFlags.filter((isCompleted) => !isCompleted).length;

  function submitAnswer(): void {
    const result = gradePartWriting(task, entry.voicings);
    const errors = result.errors.map((violation) => ({
      position: violation.position,
      rule: violation.rule,
      message: describeViolation(violation, translateHarmony, noteNaming),
    }));
    setIsConfirming(false);
    onSubmit({ answer: serializeAnswer(entry.voicings), score: result.score, errors });
  }

  return (
    <>
      <RunnerHeader
        exercise={exercise}
        onClose={onClose}
        onSubmit={incompleteCount > 0 ? () => setIsConfirming(true) : submitAnswer}
      />
      <ProgressSegments completedFlags={completedFlags} currentIndex={entry.state.caret.position} />
      <EntryScore
        entry={entry}
        header={<TaskPrompt prompt={prompt} instructions={exercise.instructions[language]} />}
      />
      <EntryStatus entry={entry} />
      <EntryPanel entry={entry} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("runner.incompleteTitle", { count: incompleteCount })}
        message={t("runner.incompleteHint")}
        confirmLabel={t("runner.submitAnyway")}
        onConfirm={submitAnswer}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
