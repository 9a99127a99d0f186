import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";

import type { ChapterReadMark } from "@/services/book.service";
import type { ReadMarker } from "@/services/chat.service";
import type { ErrorCode } from "@/services/http/apiError";
import type { AttemptCreate, OutgoingMessage } from "@/types/resources";

import type { UnsentWork } from "../unsentWork";

/** The payload of each kind of queued write. `handlers.ts` has one handler for each. */
export interface OutboxPayloads {
  attempt: AttemptCreate;
  chapterRead: ChapterReadMark;
  message: OutgoingMessage;
  messageReport: { messageId: string };
  threadRead: ReadMarker;
  score: { scoreId: string };
  scoreDeletion: { scoreId: string; baseRevision: number };
}

export type OutboxKind = keyof OutboxPayloads;

export type OutboxItem<Kinds extends OutboxKind = OutboxKind> = {
  [Kind in Kinds]: {
    readonly id: string;
    readonly kind: Kind;
    readonly payload: OutboxPayloads[Kind];
    /** Set when the item failed and waits for the user to retry or discard it. */
    failureCode?: ErrorCode;
  };
}[Kinds];

const initialState: { items: OutboxItem[] } = { items: [] };

// `current` spares a long queue one draft proxy per item.
export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    enqueueItem(state, { payload: item }: PayloadAction<OutboxItem>) {
      if (!current(state).items.some(({ id }) => id === item.id)) {
        state.items.push(item);
      }
    },
    removeItem(state, { payload: id }: PayloadAction<string>) {
      return { items: current(state).items.filter((item) => item.id !== id) };
    },
    setItemFailure(state, { payload }: PayloadAction<{ id: string; failureCode?: ErrorCode }>) {
      const item = state.items.find(({ id }) => id === payload.id);
      if (item) {
        item.failureCode = payload.failureCode;
      }
    },
  },
  selectors: {
    selectOutboxItems: (state) => state.items,
    selectNextItem: (state) => state.items.find((item) => !item.failureCode),
    selectIsQueued: (state, id: string) => state.items.some((item) => item.id === id),
  },
});

export const { enqueueItem, removeItem, setItemFailure } = outboxSlice.actions;
export const { selectOutboxItems, selectNextItem, selectIsQueued } = outboxSlice.selectors;

/** The scores slice counts its own uploads, and a thread's read marker is not the user's act. */
const UNCOUNTED_KINDS: readonly OutboxKind[] = ["score", "threadRead"];

export const unsentOutboxItems: UnsentWork<typeof initialState> = {
  countItems: ({ items }) => items.filter(({ kind }) => !UNCOUNTED_KINDS.includes(kind)).length,
};
