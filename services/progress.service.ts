import type { Progress } from "@/types/resources";

import { api } from "./http/api";

const progressApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Without `studentId`, the signed-in student's. */
    getProgress: build.query<Progress, { studentId?: string }>({
      query: (params) => ({ url: "/progress", params }),
      providesTags: ["Attempts"],
    }),
  }),
});

export const { useGetProgressQuery } = progressApi;
