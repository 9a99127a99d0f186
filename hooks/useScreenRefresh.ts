import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useStableCallback } from "./useStableCallback";

/**
 * Refetches `queries` whenever the screen gains focus, because a tab stays mounted while hidden.
 * Returns the same refetch, for pull to refresh. Call it in the component that owns the queries:
 * a child's effect runs before they have started.
 */
export function useScreenRefresh(
  queries: readonly { refetch: () => PromiseLike<unknown> }[],
): () => Promise<unknown> {
  const isFocused = useIsFocused();
  const refetchQueries = useStableCallback(() =>
    Promise.all(queries.map((query) => query.refetch())),
  );
  useEffect(() => {
    if (isFocused) {
      void refetchQueries();
    }
  }, [isFocused, refetchQueries]);
  return refetchQueries;
}
