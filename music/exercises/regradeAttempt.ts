import type { AttemptCreate, ExercisePrompt, PartWritingPrompt } from "@/types/resources";

import { createEmptyAnswer, isCompleteVoicing, parseAnswer } from "./partWriting/answer";
import { gradePartWriting, type PartWritingResult } from "./partWriting/grading";
import { createPartWritingTask } from "./partWriting/variant";
import { gradeQuiz, type QuizResult } from "./quiz/grading";
import type { Question, QuizResponse } from "./quiz/question";
import { parseResponses } from "./quiz/responses";
import { createQuestions } from "./quiz/variant";
import type { PartWritingTask } from "../harmony/task";
import type { Voicing } from "../harmony/voices";

export interface GradedPartWriting extends PartWritingResult {
  readonly kind: "partWriting";
  readonly promptType: PartWritingPrompt["promptType"];
  readonly task: PartWritingTask;
  readonly voicings: readonly Voicing[];
}

export interface GradedQuiz extends QuizResult {
  readonly kind: "quiz";
  readonly questions: readonly Question[];
  readonly responses: readonly QuizResponse[];
}

export type GradedAttempt = (GradedPartWriting | GradedQuiz) & {
  readonly isAnswerReadable: boolean;
};

/** Grades a stored answer to any kind of exercise. An unparsable answer is graded as empty. */
export function regradeAttempt(
  prompt: ExercisePrompt,
  { seed, answer }: Pick<AttemptCreate, "seed" | "answer">,
): GradedAttempt {
  if (prompt.kind === "partWriting") {
    const task = createPartWritingTask(prompt, seed);
    const parsedVoicings = catchSyntaxError(() => parseAnswer(answer, task));
    const voicings = parsedVoicings ?? createEmptyAnswer(task);
    const result = gradePartWriting(task, voicings);
    return {
      ...result,
      kind: "partWriting",
      promptType: prompt.promptType,
      task,
      voicings,
      isAnswerReadable: !!parsedVoicings,
    };
  }
  const questions = createQuestions(prompt, seed);
  const parsedResponses = catchSyntaxError(() => parseResponses(answer, questions));
  const responses = parsedResponses ?? questions.map(() => null);
  const result = gradeQuiz(questions, responses);
  return { ...result, kind: "quiz", questions, responses, isAnswerReadable: !!parsedResponses };
}

/** Returns, for each chord or question, whether it has an answer. */
export function listCompletedFlags(graded: GradedAttempt): boolean[] {
  return graded.kind === "partWriting"
    ? graded.voicings.map(isCompleteVoicing)
    : graded.responses.map((response) => response !== null);
}

function catchSyntaxError<Result>(parse: () => Result): Result | undefined {
  try {
    return parse();
  } catch (error) {
    if (error instanceof SyntaxError) {
      return undefined;
    }
    throw error;
  }
}
