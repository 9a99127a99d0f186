import type { Unsubscribe } from "@/services/device/types";
import { computeBackoffDelayMs } from "@/utils/backoff";

import { selectIsOnline } from "../connectivity";
import type { StoreContext } from "../types";
import { deliverItem } from "./delivery";
import { selectNextItem } from "./outbox.slice";

/** Replays the outbox in order, one item at a time, whenever the phone is online. */
export function startOutboxProcessor(context: StoreContext): Unsubscribe {
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelBackoff(): void {
    clearTimeout(backoffTimer);
    backoffTimer = undefined;
  }

  async function sendNextItem(): Promise<void> {
    const state = context.getState();
    if (isStopped || !selectIsOnline(state)) {
      // The first attempt after a reconnection does not wait.
      cancelBackoff();
      return;
    }
    const item = selectNextItem(state);
    if (!item || isSending || backoffTimer !== undefined) {
      return;
    }

    isSending = true;
    const outcome = await deliverItem(item, context).finally(() => (isSending = false));
    failureCount = outcome === "transient" ? failureCount + 1 : 0;
    if (failureCount > 0) {
      backoffTimer = setTimeout(() => {
        cancelBackoff();
        void sendNextItem();
      }, computeBackoffDelayMs(failureCount));
    }
    void sendNextItem();
  }

  const unsubscribe = context.subscribe(() => void sendNextItem());
  void sendNextItem();
  return () => {
    isStopped = true;
    cancelBackoff();
    unsubscribe();
  };
}
