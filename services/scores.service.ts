import type { AxiosInstance } from "axios";

import type { Schemas, ScoreSummary } from "@/types/resources";

/** A score can be 10 MB, which takes longer than the default timeout on a slow connection. */
export const CONTENT_CONFIG = { timeout: 120_000 };

export async function fetchScoreSummaries(http: AxiosInstance): Promise<ScoreSummary[]> {
  return (await http.get<ScoreSummary[]>("/scores")).data;
}

export async function fetchScore(
  http: AxiosInstance,
  scoreId: string,
): Promise<Schemas["ScoreResponse"]> {
  return (await http.get<Schemas["ScoreResponse"]>(`/scores/${scoreId}`, CONTENT_CONFIG)).data;
}

export async function fetchScoreVersion(
  http: AxiosInstance,
  scoreId: string,
  deviceId: string,
): Promise<Schemas["ScoreVersionResponse"]> {
  const url = `/scores/${scoreId}/version`;
  return (await http.get<Schemas["ScoreVersionResponse"]>(url, { params: { deviceId } })).data;
}

/** Idempotent by `save.saveId`. */
export async function putScore(
  http: AxiosInstance,
  scoreId: string,
  save: Schemas["ScoreSave"],
): Promise<Schemas["ScoreSaveResponse"]> {
  const url = `/scores/${scoreId}`;
  return (await http.put<Schemas["ScoreSaveResponse"]>(url, save, CONTENT_CONFIG)).data;
}

export async function sendScoreDeletion(
  http: AxiosInstance,
  scoreId: string,
  params: Pick<Schemas["ScoreSave"], "baseRevision" | "deviceId">,
): Promise<void> {
  await http.delete(`/scores/${scoreId}`, { params });
}
