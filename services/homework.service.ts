import type { Homework, Schemas, Submission, SubmissionSummary } from "@/types/resources";

import { api } from "./http/api";
import { CONTENT_CONFIG } from "./scores.service";

/** A response with MusicXML can be megabytes long, so it leaves the cache soon after its screen. */
const CONTENT_LIFETIME_SEC = 60;

export const homeworkApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Last due first. A student's items have `submission`; a teacher's have `counts`. */
    listHomework: build.query<Homework[], void>({
      query: () => ({ url: "/homework" }),
      providesTags: ["Homework"],
    }),
    getHomeworkScore: build.query<Schemas["HomeworkScore"], string>({
      query: (homeworkId) => ({ ...CONTENT_CONFIG, url: `/homework/${homeworkId}/score` }),
      providesTags: ["Homework"],
      keepUnusedDataFor: CONTENT_LIFETIME_SEC,
    }),
    listRecipients: build.query<Schemas["RecipientResponse"][], string>({
      query: (homeworkId) => ({ url: `/homework/${homeworkId}/recipients` }),
      providesTags: ["Homework"],
    }),
    saveHomework: build.mutation<void, Schemas["HomeworkSave"] & { id: string }>({
      query: ({ id, ...data }) => ({
        ...CONTENT_CONFIG,
        method: "PUT",
        url: `/homework/${id}`,
        data,
      }),
      invalidatesTags: ["Homework"],
    }),
    deleteHomework: build.mutation<void, string>({
      query: (homeworkId) => ({ method: "DELETE", url: `/homework/${homeworkId}` }),
      invalidatesTags: ["Homework"],
    }),
    saveHomeworkDraft: build.mutation<void, Schemas["DraftSave"] & { homeworkId: string }>({
      query: ({ homeworkId, ...data }) => ({
        method: "PUT",
        url: `/homework/${homeworkId}/draft`,
        data,
      }),
      invalidatesTags: ["Homework"],
    }),
    /** The submissions that await the teacher's correction, oldest first. */
    listPendingSubmissions: build.query<SubmissionSummary[], void>({
      query: () => ({ url: "/submissions/pending" }),
      providesTags: ["Homework"],
    }),
    /** Newest first. */
    listStudentSubmissions: build.query<SubmissionSummary[], string>({
      query: (studentId) => ({ url: "/submissions", params: { studentId } }),
      providesTags: ["Homework"],
    }),
    getSubmission: build.query<Submission, string>({
      query: (submissionId) => ({ ...CONTENT_CONFIG, url: `/submissions/${submissionId}` }),
      providesTags: (_result, _error, id) => [{ type: "Submission", id }],
      keepUnusedDataFor: CONTENT_LIFETIME_SEC,
    }),
    saveCorrection: build.mutation<void, Schemas["CorrectionSave"] & { id: string }>({
      query: ({ id, ...data }) => ({
        ...CONTENT_CONFIG,
        method: "PUT",
        url: `/submissions/${id}/correction`,
        data,
      }),
      invalidatesTags: (_result, _error, { id }) => ["Homework", { type: "Submission", id }],
    }),
  }),
});

export const {
  useListHomeworkQuery,
  useGetHomeworkScoreQuery,
  useListRecipientsQuery,
  useSaveHomeworkMutation,
  useDeleteHomeworkMutation,
  useSaveHomeworkDraftMutation,
  useListPendingSubmissionsQuery,
  useListStudentSubmissionsQuery,
  useGetSubmissionQuery,
  useSaveCorrectionMutation,
} = homeworkApi;
