import { HttpStatusCode } from "axios";

import { type ApiError, toApiError } from "@/services/http/apiError";

import { postNotice } from "../notices.slice";
import type { StoreContext } from "../types";
import { OUTBOX_HANDLERS } from "./handlers";
import { type OutboxItem, type OutboxKind, removeItem, setItemFailure } from "./outbox.slice";

const REFUSAL_STATUSES = [HttpStatusCode.Forbidden, HttpStatusCode.Conflict];
const TRANSIENT_STATUSES = [HttpStatusCode.Unauthorized, HttpStatusCode.TooManyRequests];

type DeliveryOutcome = "delivered" | "refused" | "failed" | "transient";

/** Sends one item and updates the queue. After a "transient" outcome the item is still first. */
export async function deliverItem<Kind extends OutboxKind>(
  { id, kind, payload }: OutboxItem<Kind>,
  context: StoreContext,
): Promise<DeliveryOutcome> {
  const handler = OUTBOX_HANDLERS[kind];
  const error = await handler.sendPayload(payload, context).then(() => undefined, toApiError);
  if (!error) {
    handler.onDelivered?.(payload, context);
    context.dispatch(removeItem(id));
    return "delivered";
  }

  const outcome = classifyError(error);
  if (outcome === "refused") {
    handler.onRefused?.(payload, context, error);
    context.dispatch(removeItem(id));
    context.dispatch(postNotice({ messageKey: "itemRefused", errorCode: error.code }));
  } else if (outcome === "failed") {
    context.dispatch(setItemFailure({ id, failureCode: error.code }));
    context.dispatch(postNotice({ messageKey: "itemFailed" }));
  }
  return outcome;
}

function classifyError({ code, status, isFromApi }: ApiError): DeliveryOutcome {
  if (status === undefined) {
    // Without a response, "unexpected" is a local exception, which must not block the queue.
    return code === "unexpected" ? "failed" : "transient";
  }
  if (!isFromApi) {
    // A 5xx, or a proxy's answer, says nothing about the item, unless it is about its size.
    return code === "tooLarge" ? "failed" : "transient";
  }
  if (TRANSIENT_STATUSES.includes(status) || status >= HttpStatusCode.InternalServerError) {
    return "transient";
  }
  return REFUSAL_STATUSES.includes(status) ? "refused" : "failed";
}
