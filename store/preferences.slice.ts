import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { STANDARD_REFERENCE_HZ } from "@/music/theory/frequency";
import type { NoteNaming } from "@/music/theory/noteNames";
import type { Language } from "@/types/resources";

/** Settings of the phone, shared by its accounts and in force before sign-in. */
export interface Preferences {
  language: Language | "system";
  /** Until the user chooses, it follows the language. */
  noteNaming?: NoteNaming;
  appearance: "light" | "dark" | "system";
  /** The frequency of A4, for detection and playback. */
  referenceHz: number;
  /** A name and not an id, because Android gives a device a new id each time it is plugged in. */
  midiDeviceName?: string;
}

const initialState: Preferences = {
  language: "system",
  appearance: "system",
  referenceHz: STANDARD_REFERENCE_HZ,
};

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
