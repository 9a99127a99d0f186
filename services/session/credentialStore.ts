import type { Profile } from "@/types/resources";
import { runExclusive } from "@/utils/runExclusive";

import type { TokenResponse } from "../auth.service";
import type { DeviceServices } from "../device/types";

const TOKENS_KEY = "session.tokens";
const PROFILE_KEY = "session.profile";

type Storages = Pick<DeviceServices, "secureStorage" | "keyValueStorage">;
type StoredTokens = Omit<TokenResponse, "user"> & { userId: string };

/**
 * Keeps the tokens in secure storage and the profile in ordinary storage. A session needs both:
 * iOS keeps secure values after an uninstall, and a reinstalled app must open Sign-in.
 */
export class CredentialStore {
  constructor(private readonly storages: Storages) {}

  async readCredentials(): Promise<TokenResponse | undefined> {
    try {
      const [tokensJson, profileJson] = await Promise.all([
        this.storages.secureStorage.getItem(TOKENS_KEY),
        this.storages.keyValueStorage.getItem(PROFILE_KEY),
      ]);
      if (!tokensJson || !profileJson) {
        return undefined;
      }
      const { userId, ...tokens } = JSON.parse(tokensJson) as StoredTokens;
      const user = JSON.parse(profileJson) as Profile;
      return user.id === userId ? { ...tokens, user } : undefined;
    } catch {
      // Android cannot decrypt secure values after a restore; signing in replaces them.
      return undefined;
    }
  }

  writeCredentials({ user, ...tokens }: TokenResponse): Promise<void> {
    const storedTokens: StoredTokens = { ...tokens, userId: user.id };
    return this.enqueueWrites(() => [
      this.storages.secureStorage.setItem(TOKENS_KEY, JSON.stringify(storedTokens)),
      this.storages.keyValueStorage.setItem(PROFILE_KEY, JSON.stringify(user)),
    ]);
  }

  clearCredentials(): Promise<void> {
    return this.enqueueWrites(() => [
      this.storages.secureStorage.removeItem(TOKENS_KEY),
      this.storages.keyValueStorage.removeItem(PROFILE_KEY),
    ]);
  }

  /** Runs writes in call order. A failed one only means that the next launch asks to sign in. */
  private async enqueueWrites(startWrites: () => Promise<void>[]): Promise<void> {
    await runExclusive(this, () => Promise.allSettled(startWrites()));
  }
}
