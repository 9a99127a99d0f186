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
  onDelivered(attempt, { dispatch, getState }) {
    const { updateQueryData, invalidateTags } = attemptsApi.util;
    dispatch(
      updateQueryData("summarizeAttempts", undefined, (summaries) =>
        addAttempts(summaries, [attempt]),
      ),
    );
    // A backlog refreshes the open screens once, and not after each attempt.
    const hasNextAttempt = selectOutboxItems(getState()).some(
      ({ id, kind, failureCode }) => kind === "attempt" && id !== attempt.id && !failureCode,
    );
    if (!hasNextAttempt) {
      dispatch(invalidateTags(["Attempts"]));
    }
  },
};

/** The server's summaries plus the attempts that are still in the outbox. */
export const selectAttemptSummaries = createSelector(
  [attemptsApi.endpoints.summarizeAttempts.select(), selectOutboxItems],
  ({ data: summaries = [] }, items) =>
    addAttempts(
      summaries,
      items.filter((item) => item.kind === "attempt").map((item) => item.payload),
    ),
);

function addAttempts(
  summaries: readonly AttemptSummary[],
  attempts: readonly AttemptCreate[],
): AttemptSummary[] {
  const summariesById = new Map(summaries.map((summary) => [summary.exerciseId, summary]));
  for (const { exerciseId, score } of attempts) {
    const previous = summariesById.get(exerciseId);
    const attemptCount = (previous?.attemptCount ?? 0) + 1;
    const bestScore = Math.max(previous?.bestScore ?? 0, score);
    summariesById.set(exerciseId, { exerciseId, attemptCount, bestScore });
  }
  return [...summariesById.values()];
}
