import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePartWritingEntry } from "@/hooks/exercises/usePartWritingEntry";
import { useScorePlayback } from "@/hooks/playback/useScorePlayback";
import { useLocale } from "@/hooks/useLocale";
import { isCompleteVoicing, serializeAnswer } from "@/music/exercises/partWriting/answer";
import type { GradedPartWriting } from "@/music/exercises/regradeAttempt";

import RunnerFrame, { type RunnerProps } from "../RunnerFrame";
import TaskPrompt from "../TaskPrompt";
import EntryPanel from "./EntryPanel";
import EntryScore from "./EntryScore";
import EntryStatus from "./EntryStatus";
import VocabularyButton from "./VocabularyButton";

export default function PartWritingRunner({
  exercise,
  initialState,
  onAnswerChange,
  onSubmit,
  onClose,
}: RunnerProps<GradedPartWriting>): ReactNode {
  const { t } = useTranslation("exercises");
  const { language } = useLocale();
  const entry = usePartWritingEntry(initialState, onAnswerChange);
  const playback = useScorePlayback();
  const { task, caret } = entry.state;

  return (
    <RunnerFrame
      exercise={exercise}
      kind="partWriting"
      completedFlags={entry.voicings.map(isCompleteVoicing)}
      currentIndex={caret.position}
      panel={
        <>
          <EntryStatus entry={entry} playback={playback} />
          <EntryPanel entry={entry} inputModes={exercise.inputModes} />
        </>
      }
      onSubmit={() => onSubmit(serializeAnswer(entry.voicings))}
      onClose={onClose}
    >
      <EntryScore
        entry={entry}
        cursor={playback.cursor}
        header={
          <TaskPrompt
            task={t(`tasks.${initialState.promptType}`)}
            instructions={exercise.instructions[language]}
            action={task.isOpen && <VocabularyButton task={task} />}
          />
        }
      />
    </RunnerFrame>
  );
}
