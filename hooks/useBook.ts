import type { ApiError } from "@/services/http/apiError";
import { type NumberedChapter, selectChapters } from "@/store/book/book.slice";
import { refreshBook } from "@/store/book/bookSync";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

interface BookQuery {
  readonly currentData: NumberedChapter[] | undefined;
  readonly error: ApiError | undefined;
  readonly isError: boolean;
  readonly isFetching: boolean;
  readonly refetch: () => Promise<void>;
}

/** Returns the book's chapters in the shape that `QueryView` and `OfflineBanner` take. */
export function useBook(): BookQuery {
  const dispatch = useAppDispatch();
  const currentData = useAppSelector(selectChapters);
  const { error, isFetching } = useAppSelector((state) => state.book);
  const refetch = (): Promise<void> => dispatch(refreshBook());
  return { currentData, error, isError: error !== undefined, isFetching, refetch };
}
