import type { MigrationManifest } from "redux-persist";

import type { SliceName } from "../slices";

/**
 * The format of the stored slices. To change one after a release, increase this number and add a
 * tested migration under it. Caches of another version are dropped and need none.
 */
export const STORAGE_VERSION = 1;

export const MIGRATIONS: Partial<Record<SliceName, MigrationManifest>> = {};
