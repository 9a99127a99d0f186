import type { Unsubscribe } from "@/services/device/types";

import { startBookSync } from "./book/bookSync";
import { startChatConnection } from "./chat/chatConnection";
import { startDeviceListeners } from "./connectivity";
import { startOutboxProcessor } from "./outbox/processor";
import { startScoreSync } from "./scores/scoreSync";
import type { StoreContext } from "./types";

/** Started in this order once an account's store has been read, and stopped when it closes. */
export const BACKGROUND_TASKS: readonly ((context: StoreContext) => Unsubscribe)[] = [
  startDeviceListeners,
  startChatConnection,
  startOutboxProcessor,
  startScoreSync,
  startBookSync,
];
