import { attemptHandler } from "../attempts";
import type { OutboxHandler } from "./handler";
import type { OutboxKind, OutboxPayloads } from "./outbox.slice";

export const OUTBOX_HANDLERS: { [Kind in OutboxKind]: OutboxHandler<OutboxPayloads[Kind]> } = {
  attempt: attemptHandler,
};
