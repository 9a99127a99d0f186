import { type InfiniteData, QueryStatus } from "@reduxjs/toolkit/query";
import { createTransform } from "redux-persist";

import type { RootState } from "../types";

/** Keeps the stored value under 1 MB. */
const MAX_CACHE_BYTES = 900_000;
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
type Query = NonNullable<Queries[string]>;

const byteCountCache = new WeakMap<Query, number>();

/** Returns the responses to store: the essential ones, then the newest, within the size limit. */
export function selectStoredQueries(queries: Queries): Queries {
  const entries = Object.entries(queries)
    .filter((entry): entry is [string, Query] => entry[1]?.data !== undefined)
    .filter(([, query]) => !TRANSIENT_ENDPOINTS.includes(query.endpointName ?? ""))
    .sort(([, first], [, second]) => getPriority(second) - getPriority(first));

  const storedQueries: Queries = {};
  let remainingBytes = MAX_CACHE_BYTES;
  for (const [key, query] of entries) {
    const storedQuery = toStoredQuery(query);
    const byteCount = byteCountCache.get(query) ?? countStoredBytes([key, storedQuery]);
    byteCountCache.set(query, byteCount);
    if (byteCount <= remainingBytes) {
      storedQueries[key] = storedQuery;
      remainingBytes -= byteCount;
    }
  }
  return storedQueries;
}

/** A pending or failed refresh is stored as its last success, so that it can run again. */
function toStoredQuery(query: Query): Query {
  const data = keepFirstPage(query.data);
  return { ...query, data, status: QueryStatus.fulfilled, error: undefined } as Query;
}

/** A refresh requests every cached page again, so a launch starts from one. */
function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown, unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** redux-persist serialises a value twice. */
function countStoredBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;
}

function getPriority(query: Query): number {
  const essentialIndex = ESSENTIAL_ENDPOINTS.indexOf(query.endpointName ?? "");
  const isAboutAnotherUser = Object.hasOwn(query.originalArgs ?? {}, "studentId");
  const isEssential = essentialIndex >= 0 && !isAboutAnotherUser;
  return isEssential ? Number.MAX_SAFE_INTEGER - essentialIndex : (query.fulfilledTimeStamp ?? 0);
}

export const QUERY_CACHE_CONFIG = {
  whitelist: ["queries"],
  transforms: [createTransform(selectStoredQueries, null, { whitelist: ["queries"] })],
};
