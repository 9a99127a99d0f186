import type { AxiosInstance } from "axios";

import type { Homework, Schemas, Submission, SubmissionSummary } from "@/types/resources";

import type { UploadConfig } from "./files.service";
import { api } from "./http/api";
import { CONTENT_CONFIG } from "./scores.service";

/** Of instructions, and of a correction's comment. */
export const MAX_LONG_TEXT_LENGTH = 5000;
/** A response with MusicXML can be megabytes long, so it leaves the cache soon after its screen. */
const CONTENT_LIFETIME_SEC = 60;

const homeworkApi = api.injectEndpoints({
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
  useListPendingSubmissionsQuery,
  useListStudentSubmissionsQuery,
  useGetSubmissionQuery,
  useSaveCorrectionMutation,
} = homeworkApi;

export const selectHomeworkList = homeworkApi.endpoints.listHomework.select();

export async function fetchHomeworkScore(
  http: AxiosInstance,
  homeworkId: string,
): Promise<Schemas["HomeworkScore"]> {
  const url = `/homework/${homeworkId}/score`;
  return (await http.get<Schemas["HomeworkScore"]>(url, CONTENT_CONFIG)).data;
}

export async function putHomeworkDraft(
  http: AxiosInstance,
  homeworkId: string,
  draft: Schemas["DraftSave"],
): Promise<void> {
  await http.put(`/homework/${homeworkId}/draft`, draft);
}

export async function postSubmission(
  http: AxiosInstance,
  submission: Schemas["SubmissionCreate"],
  config: UploadConfig,
): Promise<void> {
  await http.post("/submissions", submission, { ...CONTENT_CONFIG, ...config });
}
