import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { AttemptCreate } from "@/types/resources";

import type { UnsentWork } from "./unsentWork";

/** More than any exercise has transpositions. */
const MAX_RECENT_SEED_COUNT = 16;

/** The seeds whose answers the student has seen, oldest first. */
const initialState: { byExerciseId: Partial<Record<string, number[]>> } = { byExerciseId: {} };

export const exerciseSeedsSlice = createSlice({
  name: "exerciseSeeds",
  initialState,
  reducers: {
    markSeedUsed(state, { payload }: PayloadAction<Pick<AttemptCreate, "exerciseId" | "seed">>) {
      const { exerciseId, seed } = payload;
      const otherSeeds = (state.byExerciseId[exerciseId] ?? []).filter((other) => other !== seed);
      state.byExerciseId[exerciseId] = [...otherSeeds, seed].slice(-MAX_RECENT_SEED_COUNT);
    },
  },
});

export const { markSeedUsed } = exerciseSeedsSlice.actions;

/** The seeds are a history and not work, so a sign-out keeps none. */
export const unsentExerciseSeeds: UnsentWork<typeof initialState> = {
  countItems: () => 0,
  pruneState: () => initialState,
};
