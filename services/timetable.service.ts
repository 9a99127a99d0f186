import type { ClassSession, Schemas } from "@/types/resources";

import { api } from "./http/api";

/** Only the upcoming weeks are kept for offline use. */
const BROWSED_LIFETIME_SEC = 600;

type Timetable = Schemas["TimetableResponse"];

const timetableApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** This week and the next two. It has no argument, so a later day finds it in the cache. */
    getUpcomingTimetable: build.query<Timetable, void>({
      query: () => ({ url: "/sessions" }),
      providesTags: ["Timetable"],
    }),
    getWeekTimetable: build.query<Timetable, string>({
      query: (firstDay) => ({ url: "/sessions", params: { firstDay, weekCount: 1 } }),
      providesTags: ["Timetable"],
      keepUnusedDataFor: BROWSED_LIFETIME_SEC,
    }),
    getSession: build.query<ClassSession, string>({
      query: (sessionId) => ({ url: `/sessions/${sessionId}` }),
      providesTags: ["Timetable"],
      keepUnusedDataFor: 0,
    }),
    createSessions: build.mutation<string[], Schemas["ClassSessionCreate"]>({
      query: (data) => ({ method: "POST", url: "/sessions", data }),
      invalidatesTags: ["Timetable"],
    }),
    updateSessions: build.mutation<void, Schemas["ClassSessionUpdate"] & { id: string }>({
      query: ({ id, ...data }) => ({ method: "PUT", url: `/sessions/${id}`, data }),
      invalidatesTags: ["Timetable"],
    }),
    setCancellation: build.mutation<void, Schemas["CancellationUpdate"] & { id: string }>({
      query: ({ id, ...data }) => ({ method: "PUT", url: `/sessions/${id}/cancellation`, data }),
      invalidatesTags: ["Timetable"],
    }),
  }),
});

export const {
  useGetUpcomingTimetableQuery,
  useGetWeekTimetableQuery,
  useGetSessionQuery,
  useCreateSessionsMutation,
  useUpdateSessionsMutation,
  useSetCancellationMutation,
} = timetableApi;
