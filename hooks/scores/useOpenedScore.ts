import { useEffect, useState } from "react";

import { useAppDispatch } from "@/store/hooks";
import { type OpenedScore, openScore } from "@/store/scores/scores";

interface OpenedScoreQuery {
  readonly currentData?: OpenedScore;
  readonly error?: unknown;
  readonly isFetching: boolean;
  readonly refetch: () => void;
}

/** Reads a score once, in the shape of a query. */
export function useOpenedScore(scoreId: string): OpenedScoreQuery {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{
    scoreId: string;
    currentData?: OpenedScore;
    error?: unknown;
  }>();
  const isFetching = result?.scoreId !== scoreId;

  useEffect(() => {
    if (isFetching) {
      dispatch(openScore(scoreId)).then(
        (currentData) => setResult({ scoreId, currentData }),
        (error: unknown) => setResult({ scoreId, error }),
      );
    }
  }, [dispatch, scoreId, isFetching]);

  return { ...(!isFetching && result), isFetching, refetch: () => setResult(undefined) };
}
