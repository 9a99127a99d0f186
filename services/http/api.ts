import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";
import type { AxiosInstance, AxiosRequestConfig } from "axios";

import { type ApiError, toApiError } from "./apiError";
import { CACHE_TAGS } from "./cacheTags";

const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (
  config,
  { extra, signal },
) => {
  const { http } = extra as { http: AxiosInstance };
  try {
    return { data: (await http.request<unknown>({ ...config, signal })).data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/**
 * The server-state cache. Each `<resource>.service.ts` injects its endpoints.
 * A screen opens from the cached response and then refreshes it.
 */
export const api = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  tagTypes: CACHE_TAGS,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
