import { exportMusicXmlInSteps } from "@/music/formats/musicxml/exportMusicXml";
import type { Score } from "@/music/score/model";
import type { PickedDocument } from "@/services/device/documents/types";
import { postFile, type UploadConfig } from "@/services/files.service";
import { postSubmission } from "@/services/homework.service";
import { api } from "@/services/http/api";
import { runInSlices } from "@/utils/runInSlices";

import type { AppThunk } from "../types";

/** What a user has chosen to attach or hand in. */
export type Work =
  { kind: "score"; score: Score; scoreId: string } | { kind: "file"; document: PickedDocument };

export function submitWork(
  homeworkId: string,
  work: Work,
  config: UploadConfig,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const fields =
      work.kind === "score"
        ? { scoreId: work.scoreId, content: await runInSlices(exportMusicXmlInSteps(work.score)) }
        : { fileRef: (await postFile(http, work.document, config)).fileRef };
    try {
      await postSubmission(http, { homeworkId, ...fields }, config);
    } finally {
      // A refusal also means that the cached status is outdated.
      dispatch(api.util.invalidateTags(["Homework", "Submission"]));
    }
  };
}
