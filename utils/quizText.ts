import type { TFunction } from "i18next";

import type { quiz } from "@/locales/en";
import { isPlayed, type Question, type QuizResponse } from "@/music/exercises/quiz/question";
import { spellPlayedNotes } from "@/music/exercises/quiz/responses";
import { getScaleDegree, parseKey } from "@/music/theory/key";
import { formatNoteName, formatPitchName, type NoteNaming } from "@/music/theory/noteNames";
import type { Pitch } from "@/music/theory/pitch";

type Term = keyof typeof quiz.terms;

export interface QuizText {
  formatQuestion(question: Question): string;
  formatChoice(question: Question, choice: string): string;
  formatExpected(question: Question): string;
  formatResponse(question: Question, response: QuizResponse): string;
  /** Says how to recognise the expected answer, where a sentence can. */
  findExplanation(question: Question): string | undefined;
}

export function createQuizText(t: TFunction<"quiz">, naming: NoteNaming): QuizText {
  function formatPitches(pitches: readonly Pitch[]): string {
    return pitches.map((pitch) => formatPitchName(pitch, naming)).join(" ");
  }

  function formatChoice({ topic }: Question, choice: string): string {
    if (topic === "phraseEnd") {
      return t("bar", { number: choice });
    }
    if (topic !== "note" && topic !== "key") {
      return t(`terms.${choice as Term}.name`);
    }
    const { tonic, mode } = parseKey(choice);
    const note = formatNoteName(tonic, naming);
    return topic === "key" ? t(`keys.${mode}`, { note }) : note;
  }

  return {
    formatChoice,
    formatQuestion: ({ topic, bars }) =>
      t(`questions.${topic}`, bars ?? { firstBar: "", lastBar: "" }),
    formatExpected: (question) =>
      question.expectedChoice && question.choices.length > 0
        ? formatChoice(question, question.expectedChoice)
        : formatPitches(question.expectedPitches),
    formatResponse(question, response) {
      if (!isPlayed(response)) {
        return response ? formatChoice(question, response.choice) : t("noAnswer");
      }
      const notes = formatPitches(spellPlayedNotes(question, response));
      const cents = Math.round(response.centsOffset ?? 0);
      if (cents === 0) {
        return notes;
      }
      return t(cents > 0 ? "sharpBy" : "flatBy", { notes, count: Math.abs(cents) });
    },
    findExplanation({ topic, expectedChoice }) {
      if (!expectedChoice || topic === "note") {
        return undefined;
      }
      if (topic === "key") {
        const leadingTone = getScaleDegree({ ...parseKey(expectedChoice), mode: "major" }, 7);
        return t("keyHint", { note: formatNoteName(leadingTone, naming) });
      }
      return topic === "phraseEnd" ? t("phraseEndHint") : t(`terms.${expectedChoice as Term}.hint`);
    },
  };
}
