import type { Progress, Schemas, ScoreSummary, Student } from "@/types/resources";

import { api } from "./http/api";
import { CONTENT_CONFIG } from "./scores.service";

const studentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** By last name. */
    listStudents: build.query<Student[], void>({
      query: () => ({ url: "/students" }),
      providesTags: ["Homework"],
    }),
    listClassErrors: build.query<Progress["frequentErrors"], string>({
      query: (classId) => ({ url: `/classes/${classId}/errors` }),
    }),
    listStudentScores: build.query<ScoreSummary[], string>({
      query: (studentId) => ({ url: "/scores", params: { studentId } }),
    }),
    /** The MusicXML can be megabytes long, so it leaves the cache with its screen. */
    getStudentScore: build.query<Schemas["ScoreResponse"], string>({
      query: (scoreId) => ({ ...CONTENT_CONFIG, url: `/scores/${scoreId}` }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useListStudentsQuery,
  useListClassErrorsQuery,
  useListStudentScoresQuery,
  useGetStudentScoreQuery,
} = studentsApi;
