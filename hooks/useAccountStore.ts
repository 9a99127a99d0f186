import { useEffect, useRef, useState, useSyncExternalStore } from "react";

import { useDevice } from "@/context/DeviceContext";
import { type Account, useSessionManager } from "@/context/SessionContext";
import type { Session } from "@/services/session/session";
import { type AppStore, openStore } from "@/store/openStore";

type AccountStoreState =
  | { status: "opening" }
  | { status: "failed"; retry: () => void }
  | { status: "open"; store: AppStore; account: Account | undefined };

/** `store` is undefined if the store of `session` could not be read. */
type OpenResult = { session: Session | undefined; store?: AppStore };

/** Opens the store of whoever is signed in, and replaces it when that changes. */
export function useAccountStore(): AccountStoreState {
  const device = useDevice();
  const manager = useSessionManager();
  const sessionState = useSyncExternalStore(manager.subscribe, manager.getState);
  const [result, setResult] = useState<OpenResult>();
  const [retryCount, setRetryCount] = useState(0);
  const previousClose = useRef<Promise<unknown>>(Promise.resolve());
  const isRestoring = sessionState.status === "restoring";
  const account = sessionState.status === "signedIn" ? sessionState : undefined;
  const session = account?.session;

  useEffect(() => {
    if (isRestoring) {
      return undefined;
    }
    const http = session?.http ?? manager.publicHttp;
    // The previous store writes the device's preferences before this one reads them.
    const opening = previousClose.current.then(() => openStore({ device, http, session }));
    opening.then(
      ({ store }) => setResult({ session, store }),
      () => setResult({ session }),
    );
    return () => {
      const isSignedOut = manager.getState().status === "signedOut";
      previousClose.current = Promise.allSettled([
        opening.then((opened) => opened.closeStore({ isSignedOut })),
      ]);
    };
  }, [device, manager, session, isRestoring, retryCount]);

  if (!result || result.session !== session) {
    return { status: "opening" };
  }
  return result.store
    ? { status: "open", store: result.store, account }
    : { status: "failed", retry: () => setRetryCount(retryCount + 1) };
}
