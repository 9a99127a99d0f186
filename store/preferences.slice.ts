import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Language } from "@/types/resources";

/** Settings of the phone, shared by its accounts and in force before sign-in. */
export interface Preferences {
  language: Language | "system";
  appearance: "light" | "dark" | "system";
}

const initialState: Preferences = { language: "system", appearance: "system" };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
