import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { Unsubscribe } from "./types";

export function keepScreenAwake(tag: string): Unsubscribe {
  // Both calls reject while Android has no activity, when there is no screen to keep awake.
  void Promise.allSettled([activateKeepAwakeAsync(tag)]);
  return () => void Promise.allSettled([deactivateKeepAwake(tag)]);
}
