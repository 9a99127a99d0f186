import { Directory, File, Paths } from "expo-file-system";

import type { SharedFile } from "./types";

const SHARED_DIRECTORY_NAME = "shared";
/** expo-document-picker and expo-print choose the other two names. */
const DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, "DocumentPicker", "Print"];

/** Returns the file's URI. It stays until sign-out, because the receiving app may read it later. */
export function writeCacheFile({ name, content }: SharedFile): string {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

export async function clearDocumentCache(): Promise<void> {
  DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .filter((directory) => directory.exists)
    .forEach((directory) => directory.delete());
}
