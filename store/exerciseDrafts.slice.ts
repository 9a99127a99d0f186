import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { AttemptCreate } from "@/types/resources";

import type { UnsentWork } from "./unsentWork";

/** An unfinished answer. */
export type ExerciseDraft = Pick<AttemptCreate, "exerciseId" | "seed" | "answer" | "durationSec">;

const initialState: { byExerciseId: Partial<Record<string, ExerciseDraft>> } = { byExerciseId: {} };

export const exerciseDraftsSlice = createSlice({
  name: "exerciseDrafts",
  initialState,
  reducers: {
    saveExerciseDraft(state, { payload: draft }: PayloadAction<ExerciseDraft>) {
      state.byExerciseId[draft.exerciseId] = draft;
    },
    deleteExerciseDraft(state, { payload: exerciseId }: PayloadAction<string>) {
      delete state.byExerciseId[exerciseId];
    },
  },
});

export const { saveExerciseDraft, deleteExerciseDraft } = exerciseDraftsSlice.actions;

export const unsentExerciseDrafts: UnsentWork<typeof initialState> = {
  countItems: ({ byExerciseId }) => Object.keys(byExerciseId).length,
};
