import type { FileStorage } from "@/services/device/types";

const STORE_NAME = "files";

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open("tierce-files");
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Stores files in IndexedDB, since localStorage holds only about 5 MB. */
export function createBrowserFileStorage(): FileStorage {
  const database = openDatabase();

  async function runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await database).transaction(STORE_NAME, "readwrite");
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    getItem: async (path) =>
      (await runRequest<string | undefined>((store) => store.get(path))) ?? null,
    setItem: async (path, text) => void (await runRequest((store) => store.put(text, path))),
    removeItem: (path) => runRequest((store) => store.delete(path)),
  };
}
