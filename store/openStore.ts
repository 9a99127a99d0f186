import { configureStore, type Middleware, type Store } from "@reduxjs/toolkit";
import { type Persistor, persistStore } from "redux-persist";

import { ChatSocket } from "@/services/chat/chatSocket";
import { api } from "@/services/http/api";

import { BACKGROUND_TASKS } from "./backgroundTasks";
import { postNotice } from "./notices.slice";
import { enqueueItem } from "./outbox/outbox.slice";
import { createPersistedReducer, listCacheKeys } from "./persistence/persistedReducer";
import { removeSyncedData } from "./signOut";
import type { AppDispatch, RootState, StoreContext, StoreDependencies } from "./types";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface OpenedStore {
  readonly store: AppStore;
  /** Stops background work and writes pending changes. A sign-out keeps only unsent work. */
  closeStore(options: { isSignedOut: boolean }): Promise<void>;
}

/**
 * Opens the store of one account, or of nobody. Each account has its own store and storage keys,
 * so nothing of one account is ever visible to, or sent by, the next.
 * Rejects, leaving storage untouched, if user data cannot be read.
 */
export async function openStore(dependencies: StoreDependencies): Promise<OpenedStore> {
  const { device, session } = dependencies;
  if (!session) {
    // This store opens after every sign-out, and at the next launch if the app was killed first.
    await Promise.allSettled([device.clearDocumentCache()]);
  }
  const { store, persistor } = await createRehydratedStore(dependencies);
  const context: StoreContext | undefined = session && {
    ...dependencies,
    ...store,
    chatSocket: new ChatSocket(session, device.createSocket),
  };
  const subscriptions = [
    device.lifecycle.subscribe(() => void persistor.flush()),
    ...(context ? BACKGROUND_TASKS.map((startTask) => startTask(context)) : []),
  ];

  return {
    store,
    async closeStore({ isSignedOut }) {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      if (isSignedOut) {
        await store.dispatch(removeSyncedData());
      }
      persistor.pause();
      await persistor.flush();
      store.dispatch(api.util.resetApiState());
      if (isSignedOut && session) {
        await Promise.all(
          listCacheKeys(session.userId).map((key) => device.keyValueStorage.removeItem(key)),
        );
      }
    },
  };
}

/** Stores a new outbox item at once, ahead of the deletion of the draft that it came from. */
function createOutboxFlushMiddleware(flushState: () => Promise<void>): Middleware {
  return () => (next) => (action) => {
    const result = next(action);
    if (enqueueItem.match(action)) {
      void flushState();
    }
    return result;
  };
}

function createRehydratedStore(
  dependencies: StoreDependencies,
): Promise<{ store: AppStore; persistor: Persistor }> {
  return new Promise((resolve, reject) => {
    const flushState = (): Promise<void> => persistor.flush();
    const store: AppStore = configureStore({
      reducer: createPersistedReducer({
        device: dependencies.device,
        userId: dependencies.session?.userId,
        onReadError: reject,
        onWriteError: () => store.dispatch(postNotice({ messageKey: "writeFailed" })),
      }),
      middleware: (getDefaultMiddleware) =>
        getDefaultMiddleware({
          thunk: { extraArgument: { ...dependencies, flushState } },
          // Both checks walk the whole cache on every action, which stalls note entry.
          immutableCheck: false,
          serializableCheck: false,
        }).concat(api.middleware, createOutboxFlushMiddleware(flushState)),
    });
    const persistor: Persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
