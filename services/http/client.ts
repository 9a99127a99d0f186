import axios, { AxiosError, type AxiosInstance, HttpStatusCode, isAxiosError } from "axios";

const REQUEST_TIMEOUT_MS = 10_000;

declare module "axios" {
  interface AxiosRequestConfig {
    /** Set on the one repetition of a request that follows a token refresh. */
    isRetry?: boolean;
  }
}

export interface TokenSource {
  getAccessToken(): string;
  refreshTokens(): Promise<void>;
}

export function createHttpClient(apiUrl: string): AxiosInstance {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use((response) => {
    // The API never answers HTML. A 200 from a portal or a maintenance page is not a success.
    if (String(response.headers["content-type"]).startsWith("text/html")) {
      throw new AxiosError("response has content-type=text/html", AxiosError.ERR_NETWORK);
    }
    return response;
  });
  return http;
}

/** Returns a client that sends the access token and, after a 401, refreshes it and retries once. */
export function createAuthenticatedClient(apiUrl: string, tokens: TokenSource): AxiosInstance {
  const http = createHttpClient(apiUrl);
  const getAuthorization = (): string => `Bearer ${tokens.getAccessToken()}`;

  http.interceptors.request.use((config) => {
    config.headers.Authorization = getAuthorization();
    return config;
  });
  http.interceptors.response.use(undefined, async (error: unknown) => {
    const isUnauthorized =
      isAxiosError(error) && error.response?.status === HttpStatusCode.Unauthorized;
    if (!isUnauthorized || !error.config || error.config.isRetry) {
      throw error;
    }
    // A slow request can fail after another one has already refreshed the token.
    if (error.config.headers.Authorization === getAuthorization()) {
      // The caller gets its own 401, so that a 403 of the refresh never reads as a refused write.
      await tokens.refreshTokens().catch(() => Promise.reject(error));
    }
    return http.request({ ...error.config, isRetry: true });
  });
  return http;
}
