import { isPlayed, type Question, type QuestionTopic, type QuizResponse } from "./question";
import { isInTune } from "../../detection/voice/intonation";
import { getMidiNumber, SEMITONES_PER_OCTAVE } from "../../theory/pitch";
import type { PlayedResponse } from "../playedResponse";
import { computeScore } from "../scoring";

const RULES_BY_TOPIC = {
  cadence: "wrongCadence",
  firstCadence: "wrongCadence",
  key: "wrongKey",
  phraseEnd: "wrongForm",
  phraseFunction: "wrongForm",
  form: "wrongForm",
  note: "wrongNote",
  melodyNote: "wrongNote",
  voicing: "wrongNote",
  interval: "wrongInterval",
  secondNote: "wrongInterval",
  chord: "wrongChord",
} as const satisfies Record<QuestionTopic, string>;

export const QUIZ_RULES = [...Object.values(RULES_BY_TOPIC), "outOfTune", "unanswered"] as const;

type QuizRule = (typeof QUIZ_RULES)[number];

export interface QuizError {
  /** The index of the question. */
  readonly position: number;
  readonly rule: QuizRule;
}

export interface QuizResult {
  readonly score: number;
  readonly errors: readonly QuizError[];
}

export function gradeQuiz(
  questions: readonly Question[],
  responses: readonly QuizResponse[],
): QuizResult {
  const errors = questions.flatMap((question, position) => {
    const rule = findBrokenRule(question, responses[position] ?? null);
    return rule ? { position, rule } : [];
  });
  return { score: computeScore(questions.length - errors.length, errors.length), errors };
}

function findBrokenRule(question: Question, response: QuizResponse): QuizRule | undefined {
  const topicRule = RULES_BY_TOPIC[question.topic];
  if (!response) {
    return "unanswered";
  }
  if (!isPlayed(response)) {
    return response.choice === question.expectedChoice ? undefined : topicRule;
  }
  if (!hasExpectedNotes(question, response)) {
    return topicRule;
  }
  return isInTune(response.centsOffset ?? 0) ? undefined : "outOfTune";
}

function hasExpectedNotes(question: Question, { source, midiNumbers }: PlayedResponse): boolean {
  const expectedNumbers = question.expectedPitches.map(getMidiNumber);
  const isTranscription = question.topic === "voicing" && source === "keys";
  if (isTranscription) {
    return isSameSet(midiNumbers, expectedNumbers);
  }
  // The shown bass alone is no octave, except that a microphone can hear an octave as one note.
  if (question.topic === "interval" && source !== "piano" && midiNumbers.length < 2) {
    return false;
  }
  return (
    isSameSet(midiNumbers.map(toChroma), expectedNumbers.map(toChroma)) &&
    toChroma(Math.min(...midiNumbers)) === toChroma(Math.min(...expectedNumbers))
  );
}

function toChroma(midiNumber: number): number {
  return midiNumber % SEMITONES_PER_OCTAVE;
}

function isSameSet(first: readonly number[], second: readonly number[]): boolean {
  return (
    first.every((item) => second.includes(item)) && second.every((item) => first.includes(item))
  );
}
