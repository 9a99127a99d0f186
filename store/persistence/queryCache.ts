import { QueryStatus } from "@reduxjs/toolkit/query";
import { createTransform } from "redux-persist";

import type { RootState } from "../types";

/** Leaves room for JSON escaping, so that the stored value stays under 1 MB. */
const MAX_CACHE_CHARACTERS = 700_000;
/** Kept first, in this order, because the app must work offline with them. */
const ESSENTIAL_ENDPOINTS = [
  "listExercises",
  "summarizeAttempts",
  "listReadChapterIds",
  "getUpcomingTimetable",
  "getProgress",
  "listHomework",
  "listPendingSubmissions",
  "listThreads",
];
/** Large or numerous responses. They are never stored, because a restored one does not expire. */
const TRANSIENT_ENDPOINTS = [
  "getHomeworkScore",
  "getSession",
  "getStudentScore",
  "getSubmission",
  "getWeekTimetable",
];

type Queries = RootState["api"]["queries"];
type Query = Queries[string];

/** Returns the responses to store: the essential ones, then the newest, within the size limit. */
export function selectStoredQueries(queries: Queries): Queries {
  const entries = Object.entries(queries)
    .filter(([, query]) => query?.data !== undefined)
    .filter(([, query]) => !TRANSIENT_ENDPOINTS.includes(query?.endpointName ?? ""))
    .sort(([, first], [, second]) => getPriority(second) - getPriority(first));

  const storedQueries: Queries = {};
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const [key, query] of entries) {
    // A pending or failed refresh is stored as its last success, so that it can run again.
    const storedQuery = { ...query, status: QueryStatus.fulfilled, error: undefined } as Query;
    const characterCount = JSON.stringify(storedQuery).length;
    if (characterCount <= remainingCharacters) {
      storedQueries[key] = storedQuery;
      remainingCharacters -= characterCount;
    }
  }
  return storedQueries;
}

function getPriority(query: Query): number {
  const essentialIndex = ESSENTIAL_ENDPOINTS.indexOf(query?.endpointName ?? "");
  const isAboutAnotherUser = Object.hasOwn(query?.originalArgs ?? {}, "studentId");
  const isEssential = essentialIndex >= 0 && !isAboutAnotherUser;
  return isEssential ? Number.MAX_SAFE_INTEGER - essentialIndex : (query?.fulfilledTimeStamp ?? 0);
}

export const QUERY_CACHE_CONFIG = {
  whitelist: ["queries"],
  transforms: [createTransform(selectStoredQueries, null, { whitelist: ["queries"] })],
};
