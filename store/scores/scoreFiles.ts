// The files of a score, and the record that describes them. Callers hold `runExclusive`.
import { parseScore, serializeScore } from "@/music/formats/scoreFile";
import type { Score } from "@/music/score/model";

import type { AppThunk, StoreDependencies } from "../types";
import {
  type FileVersion,
  NO_REVISION,
  removeRecord,
  selectScoreRecord,
  setRecord,
} from "./scores.slice";

const PREVIEW_MEASURE_COUNT = 4;

function getPath(
  { session }: StoreDependencies,
  scoreId: string,
  kind: "score" | "preview",
): string {
  if (!session) {
    throw new Error(`scoreId=${scoreId} needs a signed-in account`);
  }
  return `${session.userId}/scores/${scoreId}.${kind}`;
}

/** Writes the first measures for the list, then the score after a line that holds `saveId`. */
export function writeScoreFile(
  scoreId: string,
  score: Score,
  saveId: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, dependencies) => {
    const { fileStorage } = dependencies.device;
    const preview = { ...score, measures: score.measures.slice(0, PREVIEW_MEASURE_COUNT) };
    await fileStorage.setItem(getPath(dependencies, scoreId, "preview"), serializeScore(preview));
    await fileStorage.setItem(
      getPath(dependencies, scoreId, "score"),
      `${saveId}\n${serializeScore(score)}`,
    );
  };
}

export function readScoreFile(scoreId: string): AppThunk<Promise<Score>> {
  return async (dispatch, getState, dependencies) => {
    const text = await dependencies.device.fileStorage.getItem(
      getPath(dependencies, scoreId, "score"),
    );
    const file = selectScoreRecord(getState(), scoreId)?.file;
    if (text === null || !file) {
      throw new Error(`scoreId=${scoreId} has no file`);
    }
    const saveId = text.slice(0, text.indexOf("\n"));
    const score = parseScore(text.slice(saveId.length + 1));
    if (saveId !== file.saveId) {
      // The app was killed after writing the file and before storing its record.
      dispatch(recordEdit(scoreId, score, { ...file, saveId }));
    }
    return score;
  };
}

/** Records an edit that reached the file but not its record. Resolves to whether it is readable. */
export function recoverEdit(scoreId: string): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(readScoreFile(scoreId)).then(
      () => true,
      () => false,
    );
}

export function readPreviewFile(scoreId: string): AppThunk<Promise<Score | undefined>> {
  return async (_dispatch, _getState, dependencies) => {
    const text = await dependencies.device.fileStorage.getItem(
      getPath(dependencies, scoreId, "preview"),
    );
    return text === null ? undefined : parseScore(text);
  };
}

export function removeScoreFiles(scoreId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, dependencies) => {
    dispatch(removeRecord(scoreId));
    await dependencies.flushState();
    // Without its record, a file that could not be removed is never read again.
    await Promise.allSettled(
      (["score", "preview"] as const).map((kind) =>
        dependencies.device.fileStorage.removeItem(getPath(dependencies, scoreId, kind)),
      ),
    );
  };
}

/** The server ignores an earlier save of the same device, so a clock set back must not make one. */
export function computeEditTime(previousUpdatedAt: string | undefined): string {
  const minTimeMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), minTimeMs)).toISOString();
}

export function recordEdit(id: string, { title }: Score, file: FileVersion): AppThunk {
  return (dispatch, getState) => {
    const record = selectScoreRecord(getState(), id);
    const updatedAt = computeEditTime(record?.updatedAt);
    const revision = record?.revision ?? NO_REVISION;
    dispatch(
      setRecord({
        id,
        title,
        updatedAt,
        revision,
        file,
        isConflictCopy: false,
        syncState: "edited",
      }),
    );
  };
}
