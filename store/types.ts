import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { AxiosInstance } from "axios";

import type { ChatSocket } from "@/services/chat/chatSocket";
import type { DeviceServices, Unsubscribe } from "@/services/device/types";
import type { Session } from "@/services/session/session";

import type { SliceName, SLICES } from "./slices";

export interface StoreDependencies {
  readonly device: DeviceServices;
  /** The session's client, or the public one when nobody is signed in. */
  readonly http: AxiosInstance;
  readonly session: Session | undefined;
}

/** The thunks' extra argument. */
interface ThunkDependencies extends StoreDependencies {
  /** Writes the changed slices at once. A failed write posts a notice. */
  readonly flushState: () => Promise<void>;
}

export type RootState = { [Name in SliceName]: ReturnType<(typeof SLICES)[Name]["reducer"]> };
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

/** What background work receives. */
export interface StoreContext extends StoreDependencies {
  readonly chatSocket: ChatSocket;
  readonly dispatch: AppDispatch;
  readonly getState: () => RootState;
  readonly subscribe: (listener: () => void) => Unsubscribe;
}
