import type { ReactNode } from "react";

import { useQuizEntry } from "@/hooks/exercises/useQuizEntry";
import { useLocale } from "@/hooks/useLocale";
import type { GradedQuiz } from "@/music/exercises/regradeAttempt";

import RunnerFrame, { type RunnerProps } from "../RunnerFrame";
import HeardQuestion from "./HeardQuestion";
import QuizPanel from "./QuizPanel";
import QuizStatus from "./QuizStatus";
import WrittenQuestion from "./WrittenQuestion";

export default function QuizRunner({
  exercise,
  initialState,
  onAnswerChange,
  onSubmit,
  onClose,
}: RunnerProps<GradedQuiz>): ReactNode {
  const { language } = useLocale();
  const entry = useQuizEntry(initialState, onAnswerChange);
  const { question, response, responses } = entry;
  const instructions = exercise.instructions[language];
  return (
    <RunnerFrame
      exercise={exercise}
      kind="quiz"
      completedFlags={responses.map((other) => other !== null)}
      currentIndex={entry.index}
      panel={
        <>
          <QuizStatus entry={entry} />
          <QuizPanel entry={entry} inputModes={exercise.inputModes} />
        </>
      }
      onSubmit={() => onSubmit(JSON.stringify(responses))}
      onClose={onClose}
    >
      {question.sound ? (
        <HeardQuestion
          question={question}
          sound={question.sound}
          response={response}
          instructions={instructions}
        />
      ) : (
        <WrittenQuestion question={question} instructions={instructions} />
      )}
    </RunnerFrame>
  );
}
