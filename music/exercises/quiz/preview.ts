import type { QuizPrompt } from "@/types/resources";

import { createSonoritySound } from "./earTraining";
import { createChordScore, hasPickup } from "./notation";
import { createQuestions } from "./variant";
import { getItem } from "../../arrays";
import type { Score } from "../../score/model";
import { parsePitch } from "../../theory/pitch";

const EXAMPLE_PITCH = parsePitch("G4");

/** Returns the top line of the first question or, in ear training, an example that reveals none. */
export function createQuizPreviewScore(prompt: QuizPrompt, seed: number): Score {
  if (prompt.kind === "earTraining") {
    const sonority = getItem(prompt.sonorities, Math.floor(prompt.sonorities.length / 2));
    return createChordScore(createSonoritySound(sonority, EXAMPLE_PITCH, prompt.isMelodic));
  }
  const { score } = getItem(createQuestions(prompt, seed), 0);
  const measures = score.measures.slice(hasPickup(score) ? 1 : 0).map((measure) => {
    const staff = getItem(measure.staves, 0);
    return {
      ...measure,
      annotations: [],
      staves: [{ ...staff, voices: staff.voices.slice(0, 1) }],
    };
  });
  return { ...score, parts: [{ name: "", staffCount: 1 }], measures };
}
