import { useEffect } from "react";

import { useAccount } from "@/context/SessionContext";
import { useListMessagesInfiniteQuery } from "@/services/chat.service";
import type { UnsentMessage } from "@/store/chat/chat.slice";
import { trimMessages } from "@/store/chat/chatConnection";
import { selectUnsentMessages } from "@/store/chat/chatSelectors";
import { markThreadRead } from "@/store/chat/chatWrites";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Message } from "@/types/resources";

import { useIsScreenActive } from "./useIsScreenActive";

export type ThreadItem = Message | UnsentMessage;

interface ThreadMessages {
  /** Newest first, with the unsent messages before the stored ones. */
  readonly items: readonly ThreadItem[];
  readonly query: {
    currentData?: unknown;
    error?: unknown;
    isError: boolean;
    isFetching: boolean;
    refetch: () => unknown;
  };
  readonly loadOlderMessages: () => void;
}

/** Returns the messages of a thread, and marks them read while the screen is in view. */
export function useThreadMessages(threadId: string): ThreadMessages {
  const dispatch = useAppDispatch();
  const userId = useAccount().user.id;
  const query = useListMessagesInfiniteQuery(threadId);
  const messages = query.currentData?.pages.flat() ?? [];
  // The broadcast of an own message can arrive before its ack.
  const unsentMessages = useAppSelector(selectUnsentMessages).filter(
    (unsent) =>
      unsent.threadId === threadId &&
      !messages.some(
        ({ authorId, clientId }) => authorId === userId && clientId === unsent.clientId,
      ),
  );

  const sequence = useIsScreenActive() ? messages[0]?.sequence : undefined;
  useEffect(() => {
    if (sequence) {
      dispatch(markThreadRead({ threadId, sequence }));
    }
  }, [dispatch, threadId, sequence]);
  useEffect(() => () => dispatch(trimMessages(threadId)), [dispatch, threadId]);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }
  return { items: [...unsentMessages.reverse(), ...messages], query, loadOlderMessages };
}
