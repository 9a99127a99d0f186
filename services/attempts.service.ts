import type { AxiosInstance } from "axios";

import type { AttemptCreate, AttemptSummary } from "@/types/resources";

import { api } from "./http/api";

export const attemptsApi = api.injectEndpoints({
  endpoints: (build) => ({
    summarizeAttempts: build.query<AttemptSummary[], void>({
      query: () => ({ url: "/attempts/summary" }),
      providesTags: ["Attempts"],
    }),
  }),
});

export const { useSummarizeAttemptsQuery } = attemptsApi;

/** Idempotent by `attempt.id`; the outbox calls it. */
export async function postAttempt(http: AxiosInstance, attempt: AttemptCreate): Promise<void> {
  await http.post("/attempts", attempt);
}
