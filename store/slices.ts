import { api } from "@/services/http/api";

import { chatSlice } from "./chat/chat.slice";
import { exerciseDraftsSlice } from "./exerciseDrafts.slice";
import { exerciseSeedsSlice } from "./exerciseSeeds.slice";
import { noticesSlice } from "./notices.slice";
import { outboxSlice } from "./outbox/outbox.slice";
import { preferencesSlice } from "./preferences.slice";
import { scoresSlice } from "./scores/scores.slice";

/**
 * - "device": user data shared by the phone's accounts.
 * - "account": user data of one account, which is never dropped.
 * - "cache": a copy of server data, dropped at sign-out or when it cannot be read.
 * - "memory": not stored.
 */
export type StorageScope = "device" | "account" | "cache" | "memory";

/** Every slice, with where it is stored. The state of a stored slice is a plain object. */
export const SLICES = {
  api: { reducer: api.reducer, scope: "cache" },
  chat: { reducer: chatSlice.reducer, scope: "account" },
  exerciseDrafts: { reducer: exerciseDraftsSlice.reducer, scope: "account" },
  exerciseSeeds: { reducer: exerciseSeedsSlice.reducer, scope: "account" },
  notices: { reducer: noticesSlice.reducer, scope: "memory" },
  outbox: { reducer: outboxSlice.reducer, scope: "account" },
  preferences: { reducer: preferencesSlice.reducer, scope: "device" },
  scores: { reducer: scoresSlice.reducer, scope: "account" },
} as const satisfies Record<string, { reducer: unknown; scope: StorageScope }>;

export type SliceName = keyof typeof SLICES;
