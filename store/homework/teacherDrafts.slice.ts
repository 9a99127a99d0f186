import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ManualAnnotation } from "@/music/annotations/model";
import type { StoredFile } from "@/types/resources";

import type { UnsentWork } from "../unsentWork";

export type HomeworkAttachment =
  /** Without `scoreId`, the score that the homework already has. */
  { kind: "score"; title: string; scoreId?: string } | { kind: "file"; file: StoredFile };

export interface AssignmentDraft {
  title: string;
  instructions: string;
  attachment: HomeworkAttachment | null;
  audience: "wholeClass" | "chosenStudents";
  classId: string | null;
  studentIds: string[];
  dueAt: string;
}

export type FindingDecision = "accepted" | "dismissed";

export interface CorrectionDraft {
  /** The version of the submission on which the draft was begun. */
  version: number;
  markText: string;
  comment: string;
  /** By `getFindingKey`. A finding without a decision is still a suggestion. */
  decisions: Partial<Record<string, FindingDecision>>;
  annotations: ManualAnnotation[];
  annotatedFile: StoredFile | null;
}

interface TeacherDraftsState {
  /** By homework id, or "new". */
  assignments: Partial<Record<string, AssignmentDraft>>;
  /** By submission id. */
  corrections: Partial<Record<string, CorrectionDraft>>;
}

const initialState: TeacherDraftsState = { assignments: {}, corrections: {} };

export const teacherDraftsSlice = createSlice({
  name: "teacherDrafts",
  initialState,
  reducers: {
    saveAssignmentDraft(
      state,
      { payload }: PayloadAction<{ key: string; draft: AssignmentDraft }>,
    ) {
      state.assignments[payload.key] = payload.draft;
    },
    deleteAssignmentDraft(state, { payload: key }: PayloadAction<string>) {
      delete state.assignments[key];
    },
    saveCorrectionDraft(
      state,
      { payload }: PayloadAction<{ submissionId: string; draft: CorrectionDraft }>,
    ) {
      state.corrections[payload.submissionId] = payload.draft;
    },
    deleteCorrectionDraft(state, { payload: submissionId }: PayloadAction<string>) {
      delete state.corrections[submissionId];
    },
  },
});

export const {
  saveAssignmentDraft,
  deleteAssignmentDraft,
  saveCorrectionDraft,
  deleteCorrectionDraft,
} = teacherDraftsSlice.actions;

export const unsentTeacherDrafts: UnsentWork<TeacherDraftsState> = {
  countItems: ({ assignments, corrections }) =>
    Object.keys(assignments).length + Object.keys(corrections).length,
};
