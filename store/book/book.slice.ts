import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Book } from "@/services/book.service";
import type { ApiError } from "@/services/http/apiError";
import type { Chapter } from "@/types/resources";

export interface NumberedChapter extends Chapter {
  /** From 1, among the published chapters. */
  readonly number: number;
}

/** The book is stored as a file, because it can be too large for AsyncStorage. */
interface BookState {
  content?: Book;
  isFetching: boolean;
  /** Why the last refresh failed. */
  error?: ApiError;
}

const initialState: BookState = { isFetching: false };

export const bookSlice = createSlice({
  name: "book",
  initialState,
  reducers: {
    setBook(state, { payload: book }: PayloadAction<Book>) {
      state.content = book;
    },
    startRefresh(state) {
      state.isFetching = true;
    },
    finishRefresh(state, { payload: error }: PayloadAction<ApiError | undefined>) {
      state.isFetching = false;
      state.error = error;
    },
  },
  selectors: {
    selectChapters: createSelector([(state: BookState) => state.content], (book) =>
      book?.chapters.map((chapter, index): NumberedChapter => ({ ...chapter, number: index + 1 })),
    ),
  },
});

export const { setBook, startRefresh, finishRefresh } = bookSlice.actions;
export const { selectChapters } = bookSlice.selectors;
