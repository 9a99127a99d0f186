import type { Exercise } from "@/types/resources";

import { api } from "./http/api";

const exercisesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listExercises: build.query<Exercise[], void>({ query: () => ({ url: "/exercises" }) }),
  }),
});

export const { useListExercisesQuery } = exercisesApi;
