import { AxiosError, HttpStatusCode, isAxiosError } from "axios";

import type { Schemas } from "@/types/resources";

/** A key of `locales/<language>/errors.ts`. */
export type ErrorCode = Schemas["ErrorCode"] | "network" | "timeout" | "unexpected";

/** A failed request, as a serialisable value. */
export interface ApiError {
  readonly code: ErrorCode;
  /** Undefined if no response arrived. */
  readonly status?: number;
  /** The API itself answered, and not a proxy or a captive portal. */
  readonly isFromApi: boolean;
}

/** Accepts what a request throws: an axios error, or the `ApiError` of an unwrapped mutation. */
export function toApiError(error: unknown): ApiError {
  if (typeof error === "object" && error !== null && "isFromApi" in error) {
    return error as ApiError;
  }
  if (!isAxiosError<Partial<Schemas["ErrorResponse"]> | null>(error)) {
    return { code: "unexpected", isFromApi: false };
  }
  if (!error.response) {
    return { code: error.code === AxiosError.ETIMEDOUT ? "timeout" : "network", isFromApi: false };
  }
  const { status, data } = error.response;
  if (data?.code && data.detail) {
    return { code: data.code, status, isFromApi: true };
  }
  const code = status === HttpStatusCode.PayloadTooLarge ? "tooLarge" : "unexpected";
  return { code, status, isFromApi: false };
}
