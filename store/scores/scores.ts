// What screens do with scores. Each change is stored on the phone first, and works offline.
import type { Score } from "@/music/score/model";
import { runExclusive } from "@/utils/runExclusive";

import { enqueueItem } from "../outbox/outbox.slice";
import type { AppThunk } from "../types";
import {
  readPreviewFile,
  readScoreFile,
  recordEdit,
  recoverEdit,
  removeScoreFiles,
  writeScoreFile,
} from "./scoreFiles";
import { cancelScoreUploads, queueScoreUpload } from "./scoreQueue";
import { NO_REVISION, selectScoreRecord, selectScoreRecords, setRecord } from "./scores.slice";
import { downloadScore, needsDownload } from "./scoreSync";

export const MAX_TITLE_LENGTH = 120;
/** After this time an outdated file opens instead of its download. */
const UPDATE_TIMEOUT_MS = 5_000;

export interface OpenedScore {
  readonly score: Score;
  /** Passed back to `saveScore`, so that a change from another device is never overwritten. */
  readonly baseRevision: number;
}

/** Writes a score to the phone. `queueScoreUpload` then sends it. */
export function saveScore(
  scoreId: string,
  { score, baseRevision }: OpenedScore,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { device, flushState }) =>
    runExclusive(scoreId, async () => {
      const saveId = device.createId();
      const record = selectScoreRecord(getState(), scoreId);
      if (record?.syncState === "synced") {
        // Stored before the file, so that the launch after a crash still uploads the edit.
        dispatch(setRecord({ ...record, syncState: "edited" }));
        await flushState();
      }
      try {
        await dispatch(writeScoreFile(scoreId, score, saveId));
      } catch (error) {
        if (record) {
          dispatch(setRecord(record));
        }
        throw error;
      }
      dispatch(recordEdit(scoreId, score, { saveId, baseRevision }));
      await flushState();
    });
}

/** Adds `score`, whose title must not be blank, to the user's scores and returns its id. */
export function createScore(score: Score): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { device }) => {
    const scoreId = device.createId();
    const title = [...score.title.trim()].slice(0, MAX_TITLE_LENGTH).join("");
    await dispatch(saveScore(scoreId, { score: { ...score, title }, baseRevision: NO_REVISION }));
    dispatch(queueScoreUpload(scoreId));
    return scoreId;
  };
}

/** Resolves when `task` has settled or `timeoutMs` has passed. */
function waitUntilSettled(task: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void Promise.allSettled([task]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Reads the latest content of a score, including edits that have not reached the server. */
export function openScore(scoreId: string): AppThunk<Promise<OpenedScore>> {
  return async (dispatch, getState) => {
    const readFile = (): Promise<OpenedScore> =>
      runExclusive(scoreId, async () => ({
        score: await dispatch(readScoreFile(scoreId)),
        baseRevision: selectScoreRecord(getState(), scoreId)?.file?.baseRevision ?? NO_REVISION,
      }));
    const record = selectScoreRecord(getState(), scoreId);
    if (record?.file && needsDownload(record)) {
      await waitUntilSettled(dispatch(downloadScore(record)), UPDATE_TIMEOUT_MS);
    }
    try {
      return await readFile();
    } catch (error) {
      if (record?.syncState !== "synced") {
        throw error;
      }
      await dispatch(downloadScore(record));
      return readFile();
    }
  };
}

/** Reads the first measures of a score, or undefined if it has not been downloaded. */
export function readScorePreview(scoreId: string): AppThunk<Promise<Score | undefined>> {
  return (dispatch) => runExclusive(scoreId, () => dispatch(readPreviewFile(scoreId)));
}

export function renameScore(scoreId: string, title: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { score, baseRevision } = await dispatch(openScore(scoreId));
    await dispatch(saveScore(scoreId, { score: { ...score, title }, baseRevision }));
    dispatch(queueScoreUpload(scoreId));
  };
}

export function duplicateScore(scoreId: string, title: string): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const { score } = await dispatch(openScore(scoreId));
    return dispatch(createScore({ ...score, title }));
  };
}

export function deleteScore(scoreId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { device }) =>
    runExclusive(scoreId, async () => {
      const baseRevision = selectScoreRecord(getState(), scoreId)?.revision ?? NO_REVISION;
      const payload = { scoreId, baseRevision };
      dispatch(cancelScoreUploads(scoreId));
      dispatch(enqueueItem({ id: device.createId(), kind: "scoreDeletion", payload }));
      await dispatch(removeScoreFiles(scoreId));
    });
}

/** Removes from the phone every score whose latest content the server has. */
export function removeSyncedScoreFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { id } of selectScoreRecords(getState())) {
      await runExclusive(id, async () => {
        await dispatch(recoverEdit(id));
        if (selectScoreRecord(getState(), id)?.syncState === "synced") {
          await dispatch(removeScoreFiles(id));
        }
      });
    }
  };
}
