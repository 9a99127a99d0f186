import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ScoreSummary } from "@/types/resources";

import type { UnsentWork } from "../unsentWork";

/** Precedes every revision that the server gives. */
export const NO_REVISION = 0;

/** Identifies the content of a score's file on this phone. */
export interface FileVersion {
  readonly saveId: string;
  /** The server revision that the content derives from, or `NO_REVISION`. */
  readonly baseRevision: number;
}

/** The metadata of a score. Its content is a file, which can be too large for AsyncStorage. */
export interface ScoreRecord extends Pick<
  ScoreSummary,
  "id" | "title" | "updatedAt" | "isConflictCopy" | "revision"
> {
  /** Absent until the score has been downloaded. */
  file?: FileVersion;
  /** An "edited" file is one that the server has not confirmed, whether or not it is in the outbox. */
  syncState: "edited" | "synced";
  /** This phone's last save that the server confirmed. A restored backup can lack it. */
  confirmedSaveId?: string;
}

interface ScoresState {
  byId: Record<string, ScoreRecord>;
  hasLoadedList: boolean;
  /** Lets the server tell this phone's saves from another device's. */
  deviceId?: string;
}

const initialState: ScoresState = { byId: {}, hasLoadedList: false };

function applySummary(state: ScoresState, summary: ScoreSummary): void {
  const { id, title, updatedAt, isConflictCopy, revision } = summary;
  const metadata = { id, title, updatedAt, isConflictCopy, revision };
  const record = state.byId[id];
  if (!record) {
    state.byId[id] = { ...metadata, syncState: "synced" };
  } else if (record.syncState === "synced" && record.revision <= revision) {
    Object.assign(record, metadata);
  }
}

export const scoresSlice = createSlice({
  name: "scores",
  initialState,
  reducers: {
    setDeviceId(state, { payload: deviceId }: PayloadAction<string>) {
      state.deviceId = deviceId;
    },
    setRecord(state, { payload: record }: PayloadAction<ScoreRecord>) {
      state.byId[record.id] = record;
    },
    removeRecord(state, { payload: scoreId }: PayloadAction<string>) {
      delete state.byId[scoreId];
    },
    /** Takes the server's metadata for every score without local edits. */
    mergeSummaries(state, { payload: summaries }: PayloadAction<ScoreSummary[]>) {
      summaries.forEach((summary) => applySummary(state, summary));
      state.hasLoadedList = true;
    },
  },
  selectors: {
    selectScoreRecord: (state, scoreId: string): ScoreRecord | undefined => state.byId[scoreId],
    /** Last edited first. */
    selectScoreRecords: createSelector([(state: ScoresState) => state.byId], (byId) =>
      Object.values(byId)
        .map((record) => ({ record, timeMs: Date.parse(record.updatedAt) }))
        .sort((first, second) => second.timeMs - first.timeMs)
        .map(({ record }) => record),
    ),
  },
});

export const { setDeviceId, setRecord, removeRecord, mergeSummaries } = scoresSlice.actions;
export const { selectScoreRecord, selectScoreRecords } = scoresSlice.selectors;

export const unsentScores: UnsentWork<ScoresState> = {
  countItems: ({ byId }) =>
    Object.values(byId).filter(({ syncState }) => syncState !== "synced").length,
  // `removeSyncedScoreFiles` has run, so only an unsent score still has a file.
  pruneState: ({ byId, deviceId }) => ({
    ...initialState,
    deviceId,
    byId: Object.fromEntries(Object.entries(byId).filter(([, record]) => record.file)),
  }),
};
