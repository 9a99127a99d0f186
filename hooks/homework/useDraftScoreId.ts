import { useAppSelector } from "@/store/hooks";
import { selectScoreRecord } from "@/store/scores/scores.slice";
import type { Homework } from "@/types/resources";

/** Returns the id of the student's working score for `homework`, unless they have deleted it. */
export function useDraftScoreId({ draftScoreId }: Homework): string | undefined {
  return useAppSelector((state) => {
    if (!draftScoreId) {
      return undefined;
    }
    const isDeleted = state.scores.hasLoadedList && !selectScoreRecord(state, draftScoreId);
    return isDeleted ? undefined : draftScoreId;
  });
}
