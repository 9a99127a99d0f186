import { combineReducers, type Reducer } from "@reduxjs/toolkit";
import {
  createMigrate,
  getStoredState,
  type PersistConfig,
  type PersistedState,
  persistReducer,
} from "redux-persist";

import { findUnsentWork, SLICE_NAMES, type SliceName, SLICES, type StorageScope } from "../slices";
import type { RootState } from "../types";
import { pruneAccountSlices } from "../unsentWork";
import { MIGRATIONS, STORAGE_VERSION } from "./migrations";
import { type DeviceStorages, OverflowStorage } from "./overflowStorage";
import { QUERY_CACHE_CONFIG } from "./queryCache";

/** Spares a long outbox one write per delivery. A new item is written at once, and a replay is safe. */
const OUTBOX_THROTTLE_MS = 1_000;

interface PersistenceOptions {
  readonly device: DeviceStorages;
  readonly userId: string | undefined;
  readonly onReadError: (error: unknown) => void;
  readonly onWriteError: () => void;
}

export function createPersistedReducer(options: PersistenceOptions): Reducer<RootState> {
  const reducers = SLICE_NAMES.map((name) => [name, persistSlice(name, options)]);
  return combineReducers(Object.fromEntries(reducers) as Record<SliceName, Reducer>);
}

export function listCacheKeys(userId: string): string[] {
  return SLICE_NAMES.filter((name) => SLICES[name].scope === "cache").map((name) =>
    getAccountKey(userId, name),
  );
}

function getAccountKey(userId: string, name: SliceName): string {
  return `account.${userId}.${name}`;
}

function findStorageKey(name: SliceName, userId: string | undefined): string | undefined {
  const scope: StorageScope = SLICES[name].scope;
  if (scope === "device") {
    return `device.${name}`;
  }
  return userId && scope !== "memory" ? getAccountKey(userId, name) : undefined;
}

function createPrunableReducer(name: SliceName): Reducer {
  const reducer = SLICES[name].reducer as Reducer<unknown>;
  const unsentWork = findUnsentWork(name);
  return (state: unknown, action) =>
    unsentWork?.pruneState && pruneAccountSlices.match(action)
      ? unsentWork.pruneState(state)
      : reducer(state, action);
}

function persistSlice(name: SliceName, options: PersistenceOptions): Reducer {
  const reducer = createPrunableReducer(name);
  const key = findStorageKey(name, options.userId);
  if (!key) {
    return reducer;
  }
  const isCache = SLICES[name].scope === "cache";
  const config: PersistConfig<unknown> = {
    key,
    keyPrefix: "",
    storage: isCache ? options.device.keyValueStorage : new OverflowStorage(options.device),
    version: STORAGE_VERSION,
    // After its default timeout redux-persist would write the initial state over stored data.
    timeout: 0,
    getStoredState: isCache ? readCache : () => readUserData(name, config, options),
    writeFailHandler: options.onWriteError,
    ...(name === "api" && QUERY_CACHE_CONFIG),
    ...(name === "outbox" && { throttle: OUTBOX_THROTTLE_MS }),
  };
  return persistReducer(config, reducer);
}

async function readCache(config: PersistConfig<unknown>): Promise<PersistedState> {
  const state = (await getStoredState(config).catch(() => undefined)) as PersistedState;
  return state?._persist?.version === STORAGE_VERSION ? state : undefined;
}

async function readUserData(
  name: SliceName,
  config: PersistConfig<unknown>,
  { device, onReadError }: PersistenceOptions,
): Promise<PersistedState> {
  try {
    const state = await getStoredState(config).catch(async (error: unknown) => {
      if (!(error instanceof SyntaxError)) {
        throw error;
      }
      // Reading it again cannot succeed, so the value is set aside and the slice starts empty.
      const value = (await config.storage.getItem(config.key)) as string;
      await new OverflowStorage(device).setItem(`${config.key}.corrupt`, value);
    });
    return await createMigrate(MIGRATIONS[name] ?? {})(state as PersistedState, STORAGE_VERSION);
  } catch (error) {
    onReadError(error);
    // A rejection would make redux-persist write the initial state; a pending read writes nothing.
    return new Promise(() => undefined);
  }
}
