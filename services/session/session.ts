import { type AxiosInstance, CanceledError } from "axios";

import { postLogout, postRefresh, type TokenResponse } from "../auth.service";
import { type ErrorCode, toApiError } from "../http/apiError";
import { createAuthenticatedClient, createHttpClient, type TokenSource } from "../http/client";

/** Only the API's own refusal ends a session; a network error or a proxy's 401 never does. */
const SESSION_ENDING_CODES: readonly ErrorCode[] = ["invalidToken", "accountInactive"];

interface SessionListener {
  onRefreshed(credentials: TokenResponse): void;
  onRefused(code: ErrorCode): Promise<void>;
}

/** One sign-in. Its client only ever sends this account's token, even after another signs in. */
export class Session implements TokenSource {
  readonly userId: string;
  readonly http: AxiosInstance;
  private readonly publicHttp: AxiosInstance;
  private pendingRefresh: Promise<void> | undefined;
  private isEnded = false;

  constructor(
    readonly apiUrl: string,
    private credentials: TokenResponse,
    private readonly listener: SessionListener,
  ) {
    this.userId = credentials.user.id;
    this.http = createAuthenticatedClient(apiUrl, this);
    this.publicHttp = createHttpClient(apiUrl);
  }

  getAccessToken(): string {
    if (this.isEnded) {
      // An axios error without a response, so that a queued write stays queued.
      throw new CanceledError("the session has ended");
    }
    return this.credentials.accessToken;
  }

  hasEnded(): boolean {
    return this.isEnded;
  }

  /** Concurrent callers share one request. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.requestTokens().finally(() => (this.pendingRefresh = undefined));
    return this.pendingRefresh;
  }

  /** Stops this session's requests, and revokes its tokens if the server can be reached. */
  end(): void {
    this.isEnded = true;
    const { refreshToken } = this.credentials;
    // Offline the token is only deleted from the phone; the server expires it after 30 days.
    postLogout(this.publicHttp, { refreshToken }).catch(() => undefined);
  }

  private async requestTokens(): Promise<void> {
    const { refreshToken } = this.credentials;
    try {
      this.credentials = await postRefresh(this.publicHttp, { refreshToken });
    } catch (error) {
      const { code } = toApiError(error);
      if (!this.isEnded && SESSION_ENDING_CODES.includes(code)) {
        await this.listener.onRefused(code);
      }
      throw error;
    }
    if (!this.isEnded) {
      this.listener.onRefreshed(this.credentials);
    }
  }
}
