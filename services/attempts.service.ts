import type { AxiosInstance } from "axios";

import type { Attempt, AttemptCreate, AttemptSummary } from "@/types/resources";

import { api } from "./http/api";

const PAGE_SIZE = 10;

export const attemptsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Newest first. Without `studentId`, the signed-in student's. */
    listAttempts: build.infiniteQuery<Attempt[], { studentId?: string }, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, _, lastOffset) =>
          lastPage.length < PAGE_SIZE ? undefined : lastOffset + PAGE_SIZE,
      },
      query: ({ queryArg, pageParam }) => ({
        url: "/attempts",
        params: { ...queryArg, limit: PAGE_SIZE, offset: pageParam },
      }),
      providesTags: ["Attempts"],
    }),
    summarizeAttempts: build.query<AttemptSummary[], void>({
      query: () => ({ url: "/attempts/summary" }),
      providesTags: ["Attempts"],
    }),
  }),
});

export const { useListAttemptsInfiniteQuery, useSummarizeAttemptsQuery } = attemptsApi;

/** Idempotent by `attempt.id`; the outbox calls it. */
export async function postAttempt(http: AxiosInstance, attempt: AttemptCreate): Promise<void> {
  await http.post("/attempts", attempt);
}
