import { current } from "@reduxjs/toolkit";
import { QueryStatus } from "@reduxjs/toolkit/query";

import { chatApi } from "@/services/chat.service";
import type { Unsubscribe } from "@/services/device/types";
import type { Message } from "@/types/resources";

import type { AppThunk, StoreContext } from "../types";

const MAX_CLOSED_THREAD_MESSAGES = 50;

const { invalidateTags, updateQueryData } = chatApi.util;

/** Keeps the socket open while the phone is online and the app is in the foreground. */
export function startChatConnection({
  chatSocket,
  dispatch,
  getState,
  subscribe,
}: StoreContext): Unsubscribe {
  let isConnected = false;

  function updateConnection(): void {
    const { online, focused } = getState().api.config;
    if ((online && focused) === isConnected) {
      return;
    }
    isConnected = !isConnected;
    if (isConnected) {
      chatSocket.connect({
        onConnected: () => dispatch(invalidateTags(["Threads", "Messages"])),
        onMessage(message) {
          dispatch(applyToMessages(message));
          dispatch(applyToThreads(message));
        },
      });
    } else {
      chatSocket.disconnect();
    }
  }

  const unsubscribe = subscribe(updateConnection);
  updateConnection();
  return () => {
    unsubscribe();
    chatSocket.disconnect();
  };
}

/** Keeps only the newest page of a closed thread, which bounds the cache and the next refresh. */
export function trimMessages(threadId: string): AppThunk {
  return (dispatch) => {
    dispatch(
      updateQueryData("listMessages", threadId, ({ pages: [newestPage = []] }) => ({
        pages: [newestPage.slice(0, MAX_CLOSED_THREAD_MESSAGES)],
        pageParams: [null],
      })),
    );
  };
}

function applyToMessages(message: Message): AppThunk {
  return (dispatch, getState) => {
    const { data, status } = chatApi.endpoints.listMessages.select(message.threadId)(getState());
    const newestSequence = data?.pages[0]?.[0]?.sequence ?? 0;
    // A response that is on its way can predate this message.
    if (status === QueryStatus.pending || message.sequence > newestSequence + 1) {
      dispatch(invalidateTags([{ type: "Messages", id: message.threadId }]));
    }
    dispatch(
      updateQueryData("listMessages", message.threadId, ({ pages }) => {
        if (message.sequence > newestSequence) {
          pages[0]?.unshift(message);
        } else {
          // Searching the draft of a long thread would create a proxy for every message.
          const hasSameId = ({ id }: Message): boolean => id === message.id;
          const pageIndex = current(pages).findIndex((page) => page.some(hasSameId));
          Object.assign(pages[pageIndex]?.find(hasSameId) ?? {}, message);
        }
      }),
    );
  };
}

function applyToThreads(message: Message): AppThunk {
  return (dispatch, getState, { session }) => {
    const { data: threads = [], status } = chatApi.endpoints.listThreads.select()(getState());
    const thread = threads.find(({ id }) => id === message.threadId);
    if (!thread || status === QueryStatus.pending) {
      dispatch(invalidateTags(["Threads"]));
      return;
    }
    const lastSequence = thread.lastMessage?.sequence ?? 0;
    if (message.sequence < lastSequence) {
      return;
    }
    const isUnread = message.sequence > lastSequence && message.authorId !== session?.userId;
    const updatedThread = {
      ...thread,
      lastMessage: message,
      lastMessageAt: message.createdAt,
      unreadCount: thread.unreadCount + Number(isUnread),
    };
    dispatch(
      updateQueryData("listThreads", undefined, () => [
        updatedThread,
        ...threads.filter((other) => other !== thread),
      ]),
    );
  };
}
