import { Directory, File, Paths } from "expo-file-system";

import type { FileStorage } from "./types";

/** `modules/backup-exclusion` keeps the directory of this name out of iCloud backups. */
const ROOT_DIRECTORY_NAME = "accounts";

function locateFile(path: string): File {
  return new File(new Directory(Paths.document, ROOT_DIRECTORY_NAME), path);
}

function locateTemporaryFile(path: string): File {
  return locateFile(`${path}.tmp`);
}

/** On iOS a move first removes its destination, so a crash can leave only the temporary file. */
async function recoverFile(path: string): Promise<File> {
  const [file, temporaryFile] = [locateFile(path), locateTemporaryFile(path)];
  if (!file.exists && temporaryFile.exists) {
    await temporaryFile.move(file);
  }
  return file;
}

export const fileStorage: FileStorage = {
  async getItem(path) {
    const file = await recoverFile(path);
    return file.exists ? file.text() : null;
  },
  async setItem(path, text) {
    const file = await recoverFile(path);
    const temporaryFile = locateTemporaryFile(path);
    temporaryFile.create({ intermediates: true, overwrite: true });
    try {
      temporaryFile.write(text);
    } catch (error) {
      // On a full disk it is truncated, and `recoverFile` must not take it for the content.
      temporaryFile.delete();
      throw error;
    }
    await temporaryFile.move(file, { overwrite: true });
  },
  async removeItem(path) {
    [locateTemporaryFile(path), locateFile(path)]
      .filter((file) => file.exists)
      .forEach((file) => file.delete());
  },
};
