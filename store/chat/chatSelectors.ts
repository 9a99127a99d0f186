import { createSelector } from "@reduxjs/toolkit";

import { sumBy } from "@/music/arrays";
import { chatApi } from "@/services/chat.service";

import { selectOutboxItems } from "../outbox/outbox.slice";
import type { RootState } from "../types";
import type { UnsentMessage } from "./chat.slice";

/** The cached threads, with unread counts that allow for read markers still in the outbox. */
export const selectThreads = createSelector(
  [
    chatApi.endpoints.listThreads.select(),
    (state: RootState) => state.chat.readSequencesByThreadId,
  ],
  ({ data: threads = [] }, readSequences) =>
    threads.map((thread) => {
      const newerCount = (thread.lastMessage?.sequence ?? 0) - (readSequences[thread.id] ?? 0);
      return { ...thread, unreadCount: Math.max(0, Math.min(thread.unreadCount, newerCount)) };
    }),
);

export function selectUnreadCount(state: RootState): number {
  return sumBy(selectThreads(state), (thread) => thread.unreadCount);
}

/** The refused messages, then the pending ones in the order in which they were written. */
export const selectUnsentMessages = createSelector(
  [(state: RootState) => state.chat.refusedMessages, selectOutboxItems],
  (refusedMessages, items): UnsentMessage[] => [
    ...refusedMessages,
    ...items.flatMap((item) => (item.kind === "message" ? item.payload : [])),
  ],
);
