import { importMusicXmlInSteps } from "@/music/formats/musicxml/importMusicXml";
import type { Score } from "@/music/score/model";
import { fetchHomeworkScore, putHomeworkDraft } from "@/services/homework.service";
import { api } from "@/services/http/api";
import type { Homework } from "@/types/resources";
import { runInSlices } from "@/utils/runInSlices";

import { createScore, deleteScore } from "../scores/scores";
import type { AppThunk } from "../types";

/** Adds `score` to the student's scores as their draft of the homework, and returns its id. */
export function createWorkingScore(homeworkId: string, score: Score): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { http }) => {
    const scoreId = await dispatch(createScore(score));
    try {
      await putHomeworkDraft(http, homeworkId, { scoreId });
    } catch (error) {
      // The next try would otherwise leave two copies.
      await dispatch(deleteScore(scoreId));
      throw error;
    }
    dispatch(api.util.invalidateTags(["Homework"]));
    return scoreId;
  };
}

export function copyAttachedScore({ id, title }: Homework): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { http }) => {
    const { content } = await fetchHomeworkScore(http, id);
    const { score } = await runInSlices(importMusicXmlInSteps(content));
    return dispatch(createWorkingScore(id, { ...score, title }));
  };
}
