import type { QuizPrompt } from "@/types/resources";

import { createEarQuestions } from "./earTraining";
import {
  createMelodyQuestions,
  createNoteQuestions,
  createOpenScoreQuestions,
} from "./noteReading";
import { createPhraseQuestions } from "./phraseAnalysis";
import type { Question } from "./question";

/** Returns the variant of `prompt` that `seed` selects. */
export function createQuestions(prompt: QuizPrompt, seed: number): Question[] {
  switch (prompt.kind) {
    case "phraseAnalysis":
      return createPhraseQuestions(prompt, seed);
    case "noteReading":
      return createNoteQuestions(prompt, seed);
    case "sightSinging":
      return createMelodyQuestions(prompt, seed);
    case "openScore":
      return createOpenScoreQuestions(prompt, seed);
    case "earTraining":
      return createEarQuestions(prompt, seed);
  }
}
