import { sumBy } from "@/music/arrays";

import { removeBookFile } from "./book/bookSync";
import { removeSyncedScoreFiles } from "./scores/scores";
import { findUnsentWork, SLICE_NAMES } from "./slices";
import type { AppThunk, RootState } from "./types";
import { pruneAccountSlices } from "./unsentWork";

export function selectUnsentCount(state: RootState): number {
  return sumBy(SLICE_NAMES, (name) => findUnsentWork(name)?.countItems(state[name]) ?? 0);
}

/** Reduces the account's files and slices to its unsent work. */
export function removeSyncedData(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.allSettled([dispatch(removeSyncedScoreFiles()), dispatch(removeBookFile())]);
    dispatch(pruneAccountSlices());
  };
}
