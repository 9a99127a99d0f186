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

/** The yearly grades; the last is the top band. */
export const GRADES = [1, 2, 3, 4, 5, 6, 7];
