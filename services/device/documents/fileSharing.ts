import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharing, FileViewer, SharedFile } from "./types";

/** Returns the file's URI. It stays in the cache, because the receiving app may read it later. */
function writeCacheFile({ name, content }: SharedFile): string {
  const file = new File(Paths.cache, "shared", name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

export const fileSharing: FileSharing = {
  async shareFile(file) {
    await shareAsync(writeCacheFile(file), { mimeType: file.mimeType, dialogTitle: file.name });
  },
};

export const fileViewer: FileViewer = {
  async viewFile(file) {
    // Imported on use, because the import itself loads the native module.
    const { errorCodes, isErrorWithCode, viewDocument } =
      await import("@react-native-documents/viewer");
    try {
      await viewDocument({ uri: writeCacheFile(file), mimeType: file.mimeType });
    } catch (error) {
      if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        throw error;
      }
      // The user can still save the file, or send it to an app that reads it.
      await fileSharing.shareFile(file);
    }
  },
};
