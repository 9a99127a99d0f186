import { type Book, bookApi, fetchBook } from "@/services/book.service";
import type { FileStorage, Unsubscribe } from "@/services/device/types";
import { toApiError } from "@/services/http/apiError";
import type { Session } from "@/services/session/session";
import { runExclusive } from "@/utils/runExclusive";

import { postNotice } from "../notices.slice";
import type { AppThunk, StoreContext } from "../types";
import { finishRefresh, setBook, startRefresh } from "./book.slice";

function getBookPath({ userId }: Session): string {
  return `${userId}/book.json`;
}

/** The file is a cache, so an unreadable one counts as absent. */
async function readBookFile(fileStorage: FileStorage, path: string): Promise<Book | undefined> {
  try {
    const text = await runExclusive(path, () => fileStorage.getItem(path));
    return text === null ? undefined : (JSON.parse(text) as Book);
  } catch {
    return undefined;
  }
}

function downloadBook(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const book = await fetchBook(session.http, getState().book.content?.etag);
    if (!book || session.hasEnded()) {
      return;
    }
    dispatch(setBook(book));
    const path = getBookPath(session);
    await runExclusive(path, () => device.fileStorage.setItem(path, JSON.stringify(book))).catch(
      () => dispatch(postNotice({ messageKey: "writeFailed" })),
    );
  };
}

/** Opens the stored book if necessary, then replaces it if the school's has changed. */
export function refreshBook(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, session }) => {
    const { content, isFetching } = getState().book;
    if (!session || isFetching) {
      return;
    }
    dispatch(startRefresh());
    const storedBook = !content && (await readBookFile(device.fileStorage, getBookPath(session)));
    if (storedBook) {
      dispatch(setBook(storedBook));
    }
    const error = await dispatch(downloadBook(session)).then(() => undefined, toApiError);
    dispatch(finishRefresh(error));
  };
}

export function removeBookFile(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device, session }) => {
    if (session) {
      const path = getBookPath(session);
      await runExclusive(path, () => device.fileStorage.removeItem(path));
    }
  };
}

/** Keeps the book and its read marks available offline, whether or not a screen shows them. */
export function startBookSync({ device, dispatch }: StoreContext): Unsubscribe {
  const readMarks = dispatch(
    bookApi.endpoints.listReadChapterIds.initiate(undefined, { forceRefetch: true }),
  );
  const subscriptions = [
    () => readMarks.unsubscribe(),
    device.connectivity.subscribe(() => dispatch(refreshBook())),
    device.lifecycle.subscribe((isInForeground) => isInForeground && dispatch(refreshBook())),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
