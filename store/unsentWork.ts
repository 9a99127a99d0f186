import { createAction } from "@reduxjs/toolkit";

/** Declares which part of an "account" slice exists only on this phone, and survives a sign-out. */
export interface UnsentWork<State> {
  /** The number of items that the sign-out warning reports. */
  countItems(state: State): number;
  /** Returns the unsent part of `state`. Without it, the whole slice is unsent work. */
  pruneState?(state: State): State;
}

export const pruneAccountSlices = createAction("account/prune");
