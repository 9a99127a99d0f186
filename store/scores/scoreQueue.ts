import { enqueueItem, removeItem, selectIsQueued, selectOutboxItems } from "../outbox/outbox.slice";
import type { AppThunk, RootState } from "../types";
import { selectScoreRecord, setDeviceId } from "./scores.slice";

export function ensureDeviceId(): AppThunk<string> {
  return (dispatch, getState, { device }) =>
    getState().scores.deviceId ?? dispatch(setDeviceId(device.createId())).payload;
}

export function cancelScoreUploads(scoreId: string): AppThunk {
  return (dispatch, getState) =>
    selectOutboxItems(getState())
      .filter((item) => item.kind === "score" && item.payload.scoreId === scoreId)
      .forEach((item) => dispatch(removeItem(item.id)));
}

/** Puts an edited score in the outbox, which holds one upload per score. */
export function queueScoreUpload(scoreId: string): AppThunk {
  return (dispatch, getState) => {
    const record = selectScoreRecord(getState(), scoreId);
    if (record?.syncState !== "edited") {
      return;
    }
    // Each edit has its own item, because the previous one may already be in flight.
    const itemId = `${scoreId}@${record.updatedAt}`;
    if (!selectIsQueued(getState(), itemId)) {
      dispatch(cancelScoreUploads(scoreId));
      dispatch(enqueueItem({ id: itemId, kind: "score", payload: { scoreId } }));
    }
  };
}

export function listPendingDeletions(state: RootState): string[] {
  return selectOutboxItems(state).flatMap((item) =>
    item.kind === "scoreDeletion" ? item.payload.scoreId : [],
  );
}
