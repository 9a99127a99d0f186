import { api } from "@/services/http/api";

import { bookSlice } from "./book/book.slice";
import { chatSlice, unsentChatTexts } from "./chat/chat.slice";
import { exerciseDraftsSlice, unsentExerciseDrafts } from "./exerciseDrafts.slice";
import { exerciseSeedsSlice, unsentExerciseSeeds } from "./exerciseSeeds.slice";
import { teacherDraftsSlice, unsentTeacherDrafts } from "./homework/teacherDrafts.slice";
import { noticesSlice } from "./notices.slice";
import { outboxSlice, unsentOutboxItems } from "./outbox/outbox.slice";
import { preferencesSlice } from "./preferences.slice";
import { scoresSlice, unsentScores } from "./scores/scores.slice";
import type { UnsentWork } from "./unsentWork";

/**
 * - "device": user data shared by the phone's accounts.
 * - "account": user data of one account. A sign-out keeps what its `unsentWork` declares.
 * - "cache": a copy of server data, dropped at sign-out or when it cannot be read.
 * - "memory": not stored.
 */
export type StorageScope = "device" | "account" | "cache" | "memory";

type SliceDefinition =
  | { reducer: unknown; scope: Exclude<StorageScope, "account"> }
  | { reducer: unknown; scope: "account"; unsentWork: UnsentWork<unknown> };

/** Every slice, with where it is stored. The state of a stored slice is a plain object. */
export const SLICES = {
  api: { reducer: api.reducer, scope: "cache" },
  book: { reducer: bookSlice.reducer, scope: "memory" },
  chat: { reducer: chatSlice.reducer, scope: "account", unsentWork: unsentChatTexts },
  exerciseDrafts: {
    reducer: exerciseDraftsSlice.reducer,
    scope: "account",
    unsentWork: unsentExerciseDrafts,
  },
  exerciseSeeds: {
    reducer: exerciseSeedsSlice.reducer,
    scope: "account",
    unsentWork: unsentExerciseSeeds,
  },
  notices: { reducer: noticesSlice.reducer, scope: "memory" },
  outbox: { reducer: outboxSlice.reducer, scope: "account", unsentWork: unsentOutboxItems },
  preferences: { reducer: preferencesSlice.reducer, scope: "device" },
  scores: { reducer: scoresSlice.reducer, scope: "account", unsentWork: unsentScores },
  teacherDrafts: {
    reducer: teacherDraftsSlice.reducer,
    scope: "account",
    unsentWork: unsentTeacherDrafts,
  },
} as const satisfies Record<string, SliceDefinition>;

export type SliceName = keyof typeof SLICES;

export const SLICE_NAMES = Object.keys(SLICES) as SliceName[];

export function findUnsentWork(name: SliceName): UnsentWork<unknown> | undefined {
  const slice: SliceDefinition = SLICES[name];
  return slice.scope === "account" ? slice.unsentWork : undefined;
}
