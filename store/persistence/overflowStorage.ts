import type { DeviceServices, KeyValueStorage } from "@/services/device/types";
import { runExclusive } from "@/utils/runExclusive";

/** Under 1 MB in UTF-8, which takes at most three bytes for each UTF-16 unit. */
const MAX_VALUE_LENGTH = 300_000;
/** Stands for a value that is in a file. It is not JSON, so no slice serialises to it. */
const FILE_MARKER = "@file";

export type DeviceStorages = Pick<DeviceServices, "fileStorage" | "keyValueStorage">;

/**
 * Stores one slice, in a file while it is large: Android cannot read back an AsyncStorage value
 * over about 2 MB, and unsent work has no upper limit.
 */
export class OverflowStorage implements KeyValueStorage {
  private hasFile = false;

  constructor(private readonly device: DeviceStorages) {}

  async getItem(key: string): Promise<string | null> {
    const value = await this.device.keyValueStorage.getItem(key);
    this.hasFile = value === FILE_MARKER;
    return this.hasFile ? this.device.fileStorage.getItem(getPath(key)) : value;
  }

  setItem(key: string, value: string): Promise<void> {
    return runExclusive(this, async () => {
      if (value.length > MAX_VALUE_LENGTH) {
        await this.device.fileStorage.setItem(getPath(key), value);
        this.hasFile = true;
        await this.device.keyValueStorage.setItem(key, FILE_MARKER);
      } else {
        await this.device.keyValueStorage.setItem(key, value);
        await this.removeFile(key);
      }
    });
  }

  removeItem(key: string): Promise<void> {
    return runExclusive(this, async () => {
      await this.device.keyValueStorage.removeItem(key);
      await this.removeFile(key);
    });
  }

  private async removeFile(key: string): Promise<void> {
    if (this.hasFile) {
      await this.device.fileStorage.removeItem(getPath(key));
      this.hasFile = false;
    }
  }
}

function getPath(key: string): string {
  return `slices/${key}.json`;
}
