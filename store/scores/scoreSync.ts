import { isAxiosError } from "axios";

import { getStaffCount } from "@/music/editing/staves";
import { exportMusicXml } from "@/music/formats/musicxml/exportMusicXml";
import { importMusicXml } from "@/music/formats/musicxml/importMusicXml";
import type { Unsubscribe } from "@/services/device/types";
import { toApiError } from "@/services/http/apiError";
import {
  fetchScore,
  fetchScoreSummaries,
  putScore,
  sendScoreDeletion,
} from "@/services/scores.service";
import type { Schemas } from "@/types/resources";
import { runExclusive } from "@/utils/runExclusive";

import { selectIsOnline } from "../connectivity";
import { postNotice } from "../notices.slice";
import type { OutboxHandler } from "../outbox/handler";
import {
  enqueueItem,
  type OutboxPayloads,
  removeItem,
  selectOutboxItems,
} from "../outbox/outbox.slice";
import type { AppThunk, RootState, StoreContext } from "../types";
import { readScoreFile, removeScoreFiles, writeScoreFile } from "./scoreFiles";
import {
  mergeSummaries,
  type ScoreRecord,
  selectScoreRecord,
  selectScoreRecords,
  setDeviceId,
  setRecord,
} from "./scores.slice";

export function needsDownload(record: ScoreRecord | undefined): boolean {
  return record?.syncState === "synced" && record.file?.baseRevision !== record.revision;
}

function getDeviceId({ device, dispatch, getState }: StoreContext): string {
  const deviceId = getState().scores.deviceId ?? device.createId();
  dispatch(setDeviceId(deviceId));
  return deviceId;
}

export function cancelScoreUploads(scoreId: string): AppThunk {
  return (dispatch, getState) =>
    selectOutboxItems(getState())
      .filter((item) => item.kind === "score" && item.payload.scoreId === scoreId)
      .forEach((item) => dispatch(removeItem(item.id)));
}

/** Puts an edited score in the outbox, which holds one upload per score. */
export function queueScoreUpload(scoreId: string): AppThunk {
  return (dispatch, getState, { device }) => {
    const record = selectScoreRecord(getState(), scoreId);
    if (record?.syncState === "edited") {
      dispatch(cancelScoreUploads(scoreId));
      dispatch(enqueueItem({ id: device.createId(), kind: "score", payload: { scoreId } }));
      dispatch(setRecord({ ...record, syncState: "queued" }));
    }
  };
}

export const scoreUploadHandler: OutboxHandler<OutboxPayloads["score"]> = {
  async sendPayload({ scoreId }, context) {
    const { dispatch, getState, http } = context;
    const { score, record } = await runExclusive(scoreId, async () => ({
      score: selectScoreRecord(getState(), scoreId) && (await dispatch(readScoreFile(scoreId))),
      record: selectScoreRecord(getState(), scoreId),
    }));
    if (!score || !record?.file) {
      return;
    }
    const response = await putScore(http, scoreId, {
      ...record.file,
      title: record.title,
      updatedAt: record.updatedAt,
      content: exportMusicXml(score),
      staves: getStaffCount(score),
      deviceId: getDeviceId(context),
    });
    dispatch(confirmUpload(record.file.saveId, response));
  },
};

function confirmUpload(saveId: string, response: Schemas["ScoreSaveResponse"]): AppThunk {
  return (dispatch, getState) => {
    const { score: summary, isCurrent, conflictCopy } = response;
    const record = selectScoreRecord(getState(), summary.id);
    if (record?.file?.saveId === saveId) {
      const file = isCurrent ? { saveId, baseRevision: summary.revision } : record.file;
      dispatch(setRecord({ ...record, file, syncState: "synced" }));
      dispatch(mergeSummaries([summary]));
    }
    if (conflictCopy || !isCurrent) {
      dispatch(postNotice({ messageKey: "scoreConflict" }));
      dispatch(syncScores());
    }
  };
}

export const scoreDeletionHandler: OutboxHandler<OutboxPayloads["scoreDeletion"]> = {
  sendPayload: ({ scoreId, baseRevision }, context) =>
    sendScoreDeletion(context.http, scoreId, { baseRevision, deviceId: getDeviceId(context) }),
};

/** Replaces the file with the server's content, unless the score was edited or deleted meanwhile. */
export function downloadScore(scoreId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, http }) => {
    const { content, ...summary } = await fetchScore(http, scoreId);
    await runExclusive(scoreId, async () => {
      // Reading the old file, if there is one, reveals an edit that its record missed.
      await Promise.allSettled([dispatch(readScoreFile(scoreId))]);
      const record = selectScoreRecord(getState(), scoreId);
      if (record?.syncState !== "synced" || summary.revision < record.revision) {
        return;
      }
      const file = { saveId: device.createId(), baseRevision: summary.revision };
      const score = { ...importMusicXml(content).score, title: summary.title };
      await dispatch(writeScoreFile(scoreId, score, file.saveId));
      dispatch(setRecord({ ...record, file }));
      dispatch(mergeSummaries([summary]));
    });
  };
}

function listPendingDeletions(state: RootState): string[] {
  return selectOutboxItems(state).flatMap((item) =>
    item.kind === "scoreDeletion" ? item.payload.scoreId : [],
  );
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

    const listedIds = new Set(summaries.map(({ id }) => id));
    for (const record of recordsBefore.filter(({ id }) => !listedIds.has(id))) {
      await runExclusive(record.id, async () => {
        if (record.syncState === "synced" && selectScoreRecord(getState(), record.id) === record) {
          await dispatch(removeScoreFiles(record.id));
        }
      });
    }
    void runExclusive("downloads", () => dispatch(downloadChangedScores()));
  };
}

/** Makes every score available offline. Opening a score reports what failed here. */
function downloadChangedScores(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { id } of selectScoreRecords(getState()).filter(needsDownload)) {
      const error: unknown = await dispatch(downloadScore(id)).catch((cause: unknown) => cause);
      if (isAxiosError(error) && toApiError(error).code !== "notFound") {
        return;
      }
    }
  };
}

/** A refresh in the background. The Scores screen runs its own, and shows its failure. */
function syncScores(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsOnline(getState())) {
      void Promise.allSettled([dispatch(refreshScores())]);
    }
  };
}

/** Sends what an earlier run left unsent, and refreshes whenever the phone comes online. */
export function startScoreSync({ device, dispatch, getState }: StoreContext): Unsubscribe {
  selectScoreRecords(getState()).forEach(({ id }) => dispatch(queueScoreUpload(id)));
  return device.connectivity.subscribe(() => dispatch(syncScores()));
}
