import { skipToken } from "@reduxjs/toolkit/query";

import { useGetSubmissionQuery, useListPendingSubmissionsQuery } from "@/services/homework.service";

interface CorrectionQueue {
  /** -1 if the submission does not await correction. */
  index: number;
  total: number;
  nextId: string | undefined;
}

/** Finds a submission among those to correct, and loads the next one ahead of time. */
export function useCorrectionQueue(submissionId: string): CorrectionQueue {
  const { currentData: queue = [] } = useListPendingSubmissionsQuery();
  const index = queue.findIndex(({ id }) => id === submissionId);
  const others = index < 0 ? [] : [...queue.slice(index + 1), ...queue.slice(0, index)];
  // Marks are fairer when the answers to one homework are corrected together.
  const next =
    others.find(({ homeworkId }) => homeworkId === queue[index]?.homeworkId) ?? others[0];
  useGetSubmissionQuery(next?.id ?? skipToken);
  return { index, total: queue.length, nextId: next?.id };
}
