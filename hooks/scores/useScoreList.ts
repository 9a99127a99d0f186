import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useDevice } from "@/context/DeviceContext";
import { type ApiError, toApiError } from "@/services/http/apiError";
import { selectIsOnline } from "@/store/connectivity";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { type ScoreRecord, selectScoreRecords } from "@/store/scores/scores.slice";
import { refreshScores } from "@/store/scores/scoreSync";

interface ScoreListQuery {
  readonly currentData: readonly ScoreRecord[] | undefined;
  readonly error: ApiError | undefined;
  readonly isError: boolean;
  readonly isFetching: boolean;
  readonly refetch: () => Promise<void>;
}

/** The user's scores in the shape of a query, refreshed whenever the screen comes into view. */
export function useScoreList(): ScoreListQuery {
  const dispatch = useAppDispatch();
  const { lifecycle } = useDevice();
  const records = useAppSelector(selectScoreRecords);
  const hasLoadedList = useAppSelector((state) => state.scores.hasLoadedList);
  const isOnline = useAppSelector(selectIsOnline);
  const [error, setError] = useState<ApiError>();

  const refetch = useCallback(async () => {
    setError(undefined);
    await dispatch(refreshScores()).catch((cause: unknown) => setError(toApiError(cause)));
  }, [dispatch]);

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) {
        return undefined;
      }
      void refetch();
      return lifecycle.subscribe((isInForeground) => isInForeground && refetch());
    }, [isOnline, lifecycle, refetch]),
  );

  const hasData = hasLoadedList || records.length > 0 || !isOnline;
  const isError = error !== undefined;
  return {
    currentData: hasData ? records : undefined,
    error,
    isError,
    isFetching: !isError && !hasData,
    refetch,
  };
}
