import type { ApiError } from "@/services/http/apiError";

import type { StoreContext } from "../types";

export interface OutboxHandler<Payload> {
  /** Performs the write, which must be idempotent, and throws the request's error if it fails. */
  sendPayload(payload: Payload, context: StoreContext): Promise<void>;
  /** Updates local state in the same tick in which the item leaves the queue. */
  onDelivered?(payload: Payload, context: StoreContext): void;
  /** Keeps the user's content recoverable when the API refuses the write for good. */
  onRefused?(payload: Payload, context: StoreContext, error: ApiError): void;
}
