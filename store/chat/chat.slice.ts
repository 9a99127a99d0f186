import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ReadMarker } from "@/services/chat.service";
import type { ErrorCode } from "@/services/http/apiError";
import type { OutgoingMessage } from "@/types/resources";

import type { UnsentWork } from "../unsentWork";

export interface UnsentMessage extends OutgoingMessage {
  /** Set once the server has refused the message; until then it is pending. */
  readonly errorCode?: ErrorCode;
}

interface ChatState {
  draftsByThreadId: Partial<Record<string, string>>;
  readSequencesByThreadId: Partial<Record<string, number>>;
  refusedMessages: UnsentMessage[];
  reportedMessageIds: string[];
}

const initialState: ChatState = {
  draftsByThreadId: {},
  readSequencesByThreadId: {},
  refusedMessages: [],
  reportedMessageIds: [],
};

export const chatSlice = createSlice({
  name: "chat",
  initialState,
  reducers: {
    setDraft(state, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      state.draftsByThreadId[payload.threadId] = payload.text || undefined;
    },
    setReadMarker(state, { payload }: PayloadAction<ReadMarker>) {
      state.readSequencesByThreadId[payload.threadId] = payload.sequence;
    },
    addRefusedMessage(state, { payload: message }: PayloadAction<UnsentMessage>) {
      state.refusedMessages.push(message);
    },
    removeRefusedMessage(state, { payload: clientId }: PayloadAction<string>) {
      state.refusedMessages = state.refusedMessages.filter(
        (message) => message.clientId !== clientId,
      );
    },
    addReportedMessage(state, { payload: messageId }: PayloadAction<string>) {
      state.reportedMessageIds.push(messageId);
    },
  },
});

export const {
  setDraft,
  setReadMarker,
  addRefusedMessage,
  removeRefusedMessage,
  addReportedMessage,
} = chatSlice.actions;

export const unsentChatTexts: UnsentWork<ChatState> = {
  countItems: ({ draftsByThreadId, refusedMessages }) =>
    Object.values(draftsByThreadId).filter(Boolean).length + refusedMessages.length,
  pruneState: ({ draftsByThreadId, refusedMessages }) => ({
    ...initialState,
    draftsByThreadId,
    refusedMessages,
  }),
};
