import type { Session } from "@/services/session/session";
import type { SessionManager } from "@/services/session/sessionManager";
import type { Profile } from "@/types/resources";

import { createRequiredContext } from "./createRequiredContext";

export interface Account {
  readonly session: Session;
  readonly user: Profile;
}

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>("SessionManager");

/** Provided to the signed-in screens only. */
export const [AccountContext, useAccount] = createRequiredContext<Account>("Account");
