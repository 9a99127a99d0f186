import { attemptHandler } from "../attempts";
import type { OutboxHandler } from "./handler";
import type { OutboxKind, OutboxPayloads } from "./outbox.slice";
import { chapterReadHandler } from "../book/readMarks";
import { messageHandler, messageReportHandler, threadReadHandler } from "../chat/chatWrites";
import { scoreDeletionHandler, scoreUploadHandler } from "../scores/scoreUploads";

export const OUTBOX_HANDLERS: { [Kind in OutboxKind]: OutboxHandler<OutboxPayloads[Kind]> } = {
  attempt: attemptHandler,
  chapterRead: chapterReadHandler,
  message: messageHandler,
  messageReport: messageReportHandler,
  threadRead: threadReadHandler,
  score: scoreUploadHandler,
  scoreDeletion: scoreDeletionHandler,
};
