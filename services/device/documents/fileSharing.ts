import { shareAsync } from "expo-sharing";

import { writeCacheFile } from "./documentCache";
import type { FileSharing, FileViewer } from "./types";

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
