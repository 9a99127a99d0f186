import type { ExerciseFamily } from "@/types/resources";

/** In curriculum order. Each name is also a colour of the theme. */
export const EXERCISE_FAMILIES: readonly ExerciseFamily[] = [
  "voiceLeading",
  "modulation",
  "borrowedChords",
  "augmentedSixth",
  "phraseAnalysis",
  "noteReading",
  "earTraining",
];
