import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharing } from "./types";

export const fileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    // The file stays in the cache, because the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, "shared", name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
