import type { AxiosInstance } from "axios";

import type { Profile, Schemas } from "@/types/resources";

import {
  postForgotPassword,
  postLogin,
  postResetPassword,
  type TokenResponse,
} from "../auth.service";
import { CredentialStore } from "./credentialStore";
import { Session } from "./session";
import type { DeviceServices, Unsubscribe } from "../device/types";
import type { ErrorCode } from "../http/apiError";
import { createHttpClient } from "../http/client";

type SessionState =
  | { readonly status: "restoring" }
  | { readonly status: "signedOut"; readonly reason?: ErrorCode }
  | { readonly status: "signedIn"; readonly session: Session; readonly user: Profile };

/** Who is signed in. `subscribe` and `getState` have the shape of `useSyncExternalStore`. */
export class SessionManager {
  /** The client for the routes that need no token. */
  readonly publicHttp: AxiosInstance;
  private readonly credentialStore: CredentialStore;
  private readonly listeners = new Set<() => void>();
  private state: SessionState = { status: "restoring" };

  constructor(
    readonly apiUrl: string,
    device: DeviceServices,
  ) {
    this.publicHttp = createHttpClient(apiUrl);
    this.credentialStore = new CredentialStore(device);
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored session without waiting for the network, then refreshes its tokens. */
  async restoreSession(): Promise<void> {
    const credentials = await this.credentialStore.readCredentials();
    if (!credentials) {
      this.setState({ status: "signedOut" });
      return;
    }
    const session = this.openSession(credentials);
    // A refusal ends the session through its listener; any other failure leaves the cache open.
    await session.refreshTokens().catch(() => undefined);
  }

  async signIn(request: Schemas["LoginRequest"]): Promise<void> {
    await this.startSession(await postLogin(this.publicHttp, request));
  }

  async requestResetCode(request: Schemas["ForgotPasswordRequest"]): Promise<void> {
    await postForgotPassword(this.publicHttp, request);
  }

  async resetPassword(request: Schemas["ResetPasswordRequest"]): Promise<void> {
    await this.startSession(await postResetPassword(this.publicHttp, request));
  }

  async signOut(reason?: ErrorCode): Promise<void> {
    if (this.state.status === "signedIn") {
      this.state.session.end();
    }
    await this.credentialStore.clearCredentials();
    this.setState({ status: "signedOut", reason });
  }

  private async startSession(credentials: TokenResponse): Promise<void> {
    await this.credentialStore.writeCredentials(credentials);
    this.openSession(credentials);
  }

  private openSession(credentials: TokenResponse): Session {
    const session = new Session(this.apiUrl, credentials, {
      onRefreshed: (refreshed) => {
        void this.credentialStore.writeCredentials(refreshed);
        this.setState({ status: "signedIn", session, user: refreshed.user });
      },
      onRefused: (code) => this.signOut(code),
    });
    this.setState({ status: "signedIn", session, user: credentials.user });
    return session;
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
