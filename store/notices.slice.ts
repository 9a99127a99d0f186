import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { common } from "@/locales/en";
import type { ErrorCode } from "@/services/http/apiError";

/** A failure of background work, which the root shows as a toast. */
export interface Notice {
  readonly messageKey: keyof typeof common.notices;
  readonly errorCode?: ErrorCode;
}

const initialState: { latest?: Notice } = {};

export const noticesSlice = createSlice({
  name: "notices",
  initialState,
  reducers: {
    postNotice: (_, { payload }: PayloadAction<Notice>) => ({ latest: payload }),
  },
});

export const { postNotice } = noticesSlice.actions;
