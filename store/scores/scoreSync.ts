// Brings the server's changes to the phone.
import { isAxiosError } from "axios";

import { importMusicXmlInSteps } from "@/music/formats/musicxml/importMusicXml";
import type { Unsubscribe } from "@/services/device/types";
import { toApiError } from "@/services/http/apiError";
import { fetchScore, fetchScoreSummaries, fetchScoreVersion } from "@/services/scores.service";
import type { Schemas } from "@/types/resources";
import { runExclusive } from "@/utils/runExclusive";
import { runInSlices } from "@/utils/runInSlices";

import { selectIsOnline } from "../connectivity";
import type { AppThunk, RootState, StoreContext } from "../types";
import { recoverEdit, removeScoreFiles, writeScoreFile } from "./scoreFiles";
import { ensureDeviceId, listPendingDeletions, queueScoreUpload } from "./scoreQueue";
import {
  mergeSummaries,
  NO_REVISION,
  type ScoreRecord,
  selectScoreRecord,
  selectScoreRecords,
  setRecord,
} from "./scores.slice";

export function needsDownload(record: ScoreRecord | undefined): boolean {
  return record?.syncState === "synced" && record.file?.baseRevision !== record.revision;
}

/** Returns the current record of `earlier`, if it is synced and still has the same file. */
function findUnchangedRecord(state: RootState, earlier: ScoreRecord): ScoreRecord | undefined {
  const record = selectScoreRecord(state, earlier.id);
  return record?.syncState === "synced" && record.file === earlier.file ? record : undefined;
}

/** True if the server once had the content of the file, and was restored from an older backup. */
function isLostOnServer(
  { file, confirmedSaveId }: ScoreRecord,
  version: Schemas["ScoreVersionResponse"],
): boolean {
  const lacksOwnSave = confirmedSaveId !== undefined && confirmedSaveId !== version.lastSaveId;
  return lacksOwnSave || version.revision < (file?.baseRevision ?? NO_REVISION);
}

/** Uploads a synced score again if the server has lost it, and removes it if it was deleted. */
function reconcileScore(earlier: ScoreRecord): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const { id } = earlier;
    const version = await fetchScoreVersion(http, id, dispatch(ensureDeviceId()));
    await runExclusive(id, async () => {
      const isReadable = await dispatch(recoverEdit(id));
      const record = findUnchangedRecord(getState(), earlier);
      if (!record) {
        return;
      }
      if (record.file && isReadable && isLostOnServer(record, version)) {
        // Without a base, the upload keeps another device's content as a copy.
        const file = { ...record.file, baseRevision: NO_REVISION };
        dispatch(setRecord({ ...record, file, syncState: "edited" }));
      } else if (version.isDeleted || (version.revision === NO_REVISION && !record.file)) {
        await dispatch(removeScoreFiles(id));
      } else {
        dispatch(setRecord({ ...record, revision: version.revision }));
      }
    });
    dispatch(queueScoreUpload(id));
  };
}

function replaceScoreFile(earlier: ScoreRecord): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, http }) => {
    const { content, ...summary } = await fetchScore(http, earlier.id);
    const { score } = await runInSlices(importMusicXmlInSteps(content));
    await runExclusive(earlier.id, async () => {
      const record = findUnchangedRecord(getState(), earlier);
      if (!record || summary.revision < record.revision) {
        return;
      }
      const file = { saveId: device.createId(), baseRevision: summary.revision };
      await dispatch(writeScoreFile(record.id, { ...score, title: summary.title }, file.saveId));
      dispatch(setRecord({ ...record, file }));
      dispatch(mergeSummaries([summary]));
    });
  };
}

/** Replaces the file of `record` with the server's content, unless it has changed meanwhile. */
export function downloadScore(record: ScoreRecord): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    runExclusive(`download ${record.id}`, async () => {
      if (findUnchangedRecord(getState(), record)?.file) {
        await dispatch(reconcileScore(record));
      }
      if (findUnchangedRecord(getState(), record)) {
        await dispatch(replaceScoreFile(record));
      }
    });
}

/** Updates the records from the server's list, then starts downloading what changed. */
export function refreshScores(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    // The response does not reflect a save or a deletion that happened during the request.
    const stateBefore = getState();
    const recordsBefore = selectScoreRecords(stateBefore);
    const summaries = await fetchScoreSummaries(http);
    const deletedIds = new Set([
      ...[stateBefore, getState()].flatMap(listPendingDeletions),
      ...recordsBefore.map(({ id }) => id).filter((id) => !selectScoreRecord(getState(), id)),
    ]);
    dispatch(mergeSummaries(summaries.filter(({ id }) => !deletedIds.has(id))));

    const listedRevisions = new Map(summaries.map(({ id, revision }) => [id, revision]));
    for (const record of recordsBefore.filter(({ syncState }) => syncState === "synced")) {
      const listedRevision = listedRevisions.get(record.id);
      if (listedRevision === undefined || listedRevision < record.revision) {
        await dispatch(reconcileScore(record));
      }
    }
    void runExclusive("downloads", () => dispatch(downloadChangedScores()));
  };
}

/** Makes every score available offline. Opening a score reports what failed here. */
function downloadChangedScores(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const record of selectScoreRecords(getState()).filter(needsDownload)) {
      const error: unknown = await dispatch(downloadScore(record)).catch((cause: unknown) => cause);
      if (isAxiosError(error) && toApiError(error).code !== "notFound") {
        return;
      }
    }
  };
}

/** A refresh in the background. The Scores screen runs its own, and shows its failure. */
export function syncScores(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsOnline(getState())) {
      void Promise.allSettled([dispatch(refreshScores())]);
    }
  };
}

/**
 * Queues every unsent score, also one whose upload was refused or discarded, and refreshes
 * whenever the phone comes online.
 */
export function startScoreSync({ device, dispatch, getState }: StoreContext): Unsubscribe {
  selectScoreRecords(getState()).forEach(({ id }) => dispatch(queueScoreUpload(id)));
  return device.connectivity.subscribe(() => dispatch(syncScores()));
}
