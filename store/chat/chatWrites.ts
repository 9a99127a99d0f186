import { putReadMarker, type ReadMarker } from "@/services/chat.service";
import type { OutgoingMessage } from "@/types/resources";

import type { OutboxHandler } from "../outbox/handler";
import { enqueueItem } from "../outbox/outbox.slice";
import type { AppThunk } from "../types";
import {
  addRefusedMessage,
  addReportedMessage,
  removeRefusedMessage,
  setReadMarker,
} from "./chat.slice";

/** Also sends a refused message again. */
export function queueMessage({ threadId, text, clientId }: OutgoingMessage): AppThunk {
  return (dispatch) => {
    dispatch(enqueueItem({ id: clientId, kind: "message", payload: { threadId, text, clientId } }));
    dispatch(removeRefusedMessage(clientId));
  };
}

export function queueReport(messageId: string): AppThunk {
  return (dispatch, _, { device }) => {
    dispatch(enqueueItem({ id: device.createId(), kind: "messageReport", payload: { messageId } }));
    dispatch(addReportedMessage(messageId));
  };
}

export function markThreadRead(marker: ReadMarker): AppThunk {
  return (dispatch, getState, { device }) => {
    if (marker.sequence > (getState().chat.readSequencesByThreadId[marker.threadId] ?? 0)) {
      dispatch(enqueueItem({ id: device.createId(), kind: "threadRead", payload: marker }));
      dispatch(setReadMarker(marker));
    }
  };
}

export const messageHandler: OutboxHandler<OutgoingMessage> = {
  sendPayload: (message, { chatSocket }) => chatSocket.sendMessage(message),
  onRefused(message, { dispatch }, error) {
    dispatch(addRefusedMessage({ ...message, errorCode: error.code }));
  },
};

export const messageReportHandler: OutboxHandler<{ messageId: string }> = {
  sendPayload: ({ messageId }, { chatSocket }) => chatSocket.reportMessage(messageId),
};

export const threadReadHandler: OutboxHandler<ReadMarker> = {
  sendPayload: (marker, { http }) => putReadMarker(http, marker),
};
