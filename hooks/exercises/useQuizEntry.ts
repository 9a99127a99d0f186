import { useEffect, useEffectEvent, useState } from "react";

import { getItem, updateItem } from "@/music/arrays";
import type { PlayedResponse } from "@/music/exercises/playedResponse";
import type { Question, QuizResponse } from "@/music/exercises/quiz/question";
import { applyPlayedNotes } from "@/music/exercises/quiz/responses";
import type { GradedQuiz } from "@/music/exercises/regradeAttempt";

export interface QuizEntry {
  readonly responses: readonly QuizResponse[];
  readonly index: number;
  readonly question: Question;
  readonly response: QuizResponse;
  readonly setIndex: (index: number) => void;
  readonly selectChoice: (choice: string) => void;
  readonly enterNotes: (input: PlayedResponse) => void;
  readonly clearResponse: () => void;
}

/** Holds the responses and the current question, and reports each change of a response. */
export function useQuizEntry(
  { questions, responses: initialResponses }: GradedQuiz,
  onAnswerChange: (answer: string) => void,
): QuizEntry {
  const [responses, setResponses] = useState(initialResponses);
  const [index, setIndex] = useState(Math.max(0, initialResponses.indexOf(null)));
  const question = getItem(questions, index);

  const reportAnswer = useEffectEvent(() => {
    if (responses !== initialResponses) {
      onAnswerChange(JSON.stringify(responses));
    }
  });
  useEffect(() => reportAnswer(), [responses]);

  function updateResponse(update: (response: QuizResponse) => QuizResponse): void {
    setResponses((current) => updateItem(current, index, update));
  }

  return {
    responses,
    index,
    question,
    response: getItem(responses, index),
    setIndex,
    selectChoice: (choice) => updateResponse(() => ({ choice })),
    enterNotes: (input) => updateResponse((current) => applyPlayedNotes(question, current, input)),
    clearResponse: () => updateResponse(() => null),
  };
}
