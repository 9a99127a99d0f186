import { createSelector } from "@reduxjs/toolkit";

import { attemptsApi, postAttempt } from "@/services/attempts.service";
import type { AttemptCreate, AttemptSummary } from "@/types/resources";

import { deleteExerciseDraft } from "./exerciseDrafts.slice";
import { markSeedUsed } from "./exerciseSeeds.slice";
import type { OutboxHandler } from "./outbox/handler";
import { enqueueItem, selectOutboxItems } from "./outbox/outbox.slice";
import type { AppThunk } from "./types";

export function submitAttempt(attempt: AttemptCreate): AppThunk {
  return (dispatch) => {
    dispatch(enqueueItem({ id: attempt.id, kind: "attempt", payload: attempt }));
    dispatch(deleteExerciseDraft(attempt.exerciseId));
    dispatch(markSeedUsed(attempt));
  };
}

export const attemptHandler: OutboxHandler<AttemptCreate> = {
  sendPayload: (attempt, { http }) => postAttempt(http, attempt),
  onDelivered(attempt, { dispatch }) {
    const { updateQueryData, invalidateTags } = attemptsApi.util;
    dispatch(
      updateQueryData("summarizeAttempts", undefined, (summaries) =>
        addAttempt(summaries, attempt),
      ),
    );
    dispatch(invalidateTags(["Attempts"]));
  },
};

/** The server's summaries plus the attempts that are still in the outbox. */
export const selectAttemptSummaries = createSelector(
  [attemptsApi.endpoints.summarizeAttempts.select(), selectOutboxItems],
  ({ data: summaries = [] }, items) =>
    items
      .flatMap((item) => (item.kind === "attempt" ? item.payload : []))
      .reduce(addAttempt, summaries),
);

function addAttempt(
  summaries: AttemptSummary[],
  { exerciseId, score }: AttemptCreate,
): AttemptSummary[] {
  const previous = summaries.find((summary) => summary.exerciseId === exerciseId);
  const attemptCount = (previous?.attemptCount ?? 0) + 1;
  const bestScore = Math.max(previous?.bestScore ?? 0, score);
  return [
    ...summaries.filter((summary) => summary !== previous),
    { exerciseId, attemptCount, bestScore },
  ];
}
