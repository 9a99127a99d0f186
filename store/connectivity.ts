import type { Unsubscribe } from "@/services/device/types";
import { api } from "@/services/http/api";

import type { RootState, StoreContext } from "./types";

export function selectIsOnline(state: RootState): boolean {
  return state.api.config.online;
}

/** Tells RTK Query when the phone reconnects or the app returns, which refreshes open screens. */
export function startDeviceListeners({ device, dispatch }: StoreContext): Unsubscribe {
  // `setupListeners` serves one store per process, and the app opens one per account.
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
  const subscriptions = [
    device.connectivity.subscribe((isOnline) => dispatch(isOnline ? onOnline() : onOffline())),
    device.lifecycle.subscribe((isInForeground) =>
      dispatch(isInForeground ? onFocus() : onFocusLost()),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
