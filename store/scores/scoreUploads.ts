// Sends the phone's saves and deletions through the outbox.
import { getStaffCount } from "@/music/editing/staves";
import { exportMusicXmlInSteps } from "@/music/formats/musicxml/exportMusicXml";
import { putScore, sendScoreDeletion } from "@/services/scores.service";
import type { Schemas } from "@/types/resources";
import { runExclusive } from "@/utils/runExclusive";
import { runInSlices } from "@/utils/runInSlices";

import { postNotice } from "../notices.slice";
import type { OutboxHandler } from "../outbox/handler";
import type { OutboxPayloads } from "../outbox/outbox.slice";
import type { AppThunk } from "../types";
import { computeEditTime, readScoreFile } from "./scoreFiles";
import { ensureDeviceId, queueScoreUpload } from "./scoreQueue";
import { mergeSummaries, NO_REVISION, selectScoreRecord, setRecord } from "./scores.slice";
import { syncScores } from "./scoreSync";

export const scoreUploadHandler: OutboxHandler<OutboxPayloads["score"]> = {
  async sendPayload({ scoreId }, { dispatch, getState, http }) {
    const { score, record } = await runExclusive(scoreId, async () => {
      const isEdited = selectScoreRecord(getState(), scoreId)?.syncState === "edited";
      return {
        score: isEdited && (await dispatch(readScoreFile(scoreId))),
        record: selectScoreRecord(getState(), scoreId),
      };
    });
    if (!score || !record?.file) {
      return;
    }
    const response = await putScore(http, scoreId, {
      ...record.file,
      title: record.title,
      updatedAt: record.updatedAt,
      content: await runInSlices(exportMusicXmlInSteps(score)),
      staves: getStaffCount(score),
      deviceId: dispatch(ensureDeviceId()),
    });
    const { saveId } = record.file;
    await runExclusive(scoreId, async () => dispatch(confirmUpload(saveId, response)));
    if (response.conflictCopy || !response.isCurrent) {
      dispatch(postNotice({ messageKey: "scoreConflict" }));
      dispatch(syncScores());
    }
  },
};

function confirmUpload(saveId: string, response: Schemas["ScoreSaveResponse"]): AppThunk {
  return (dispatch, getState) => {
    const { score: summary, isCurrent, isSuperseded } = response;
    const record = selectScoreRecord(getState(), summary.id);
    if (record?.file?.saveId !== saveId) {
      return;
    }
    if (isSuperseded) {
      // The clock was set back, and a crash lost the time of the previous save.
      dispatch(setRecord({ ...record, updatedAt: computeEditTime(summary.updatedAt) }));
      dispatch(queueScoreUpload(record.id));
      return;
    }
    const { revision } = summary;
    const file = { saveId, baseRevision: isCurrent ? revision : NO_REVISION };
    dispatch(
      setRecord({ ...record, revision, file, syncState: "synced", confirmedSaveId: saveId }),
    );
    // A replay can find the score deleted, and then its summary has no title.
    dispatch(mergeSummaries([{ ...summary, title: summary.title || record.title }]));
  };
}

export const scoreDeletionHandler: OutboxHandler<OutboxPayloads["scoreDeletion"]> = {
  sendPayload: ({ scoreId, baseRevision }, { dispatch, http }) =>
    sendScoreDeletion(http, scoreId, { baseRevision, deviceId: dispatch(ensureDeviceId()) }),
};
