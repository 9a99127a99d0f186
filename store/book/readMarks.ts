import { createSelector } from "@reduxjs/toolkit";

import { bookApi, type ChapterReadMark, putReadMark } from "@/services/book.service";

import type { OutboxHandler } from "../outbox/handler";
import { enqueueItem, selectOutboxItems } from "../outbox/outbox.slice";
import type { AppThunk } from "../types";

export function queueReadMark(mark: ChapterReadMark): AppThunk {
  return (dispatch, _getState, { device }) => {
    dispatch(enqueueItem({ id: device.createId(), kind: "chapterRead", payload: mark }));
  };
}

export const chapterReadHandler: OutboxHandler<ChapterReadMark> = {
  sendPayload: (mark, { http }) => putReadMark(http, mark),
  onDelivered(mark, { dispatch }) {
    const { updateQueryData, invalidateTags } = bookApi.util;
    dispatch(updateQueryData("listReadChapterIds", undefined, (ids) => applyReadMark(ids, mark)));
    dispatch(invalidateTags(["ChapterReads"]));
  },
};

/** The server's marks, changed by those that are still in the outbox. */
export const selectReadChapterIds = createSelector(
  [bookApi.endpoints.listReadChapterIds.select(), selectOutboxItems],
  ({ data: chapterIds = [] }, items) =>
    items
      .flatMap((item) => (item.kind === "chapterRead" ? item.payload : []))
      .reduce(applyReadMark, chapterIds),
);

function applyReadMark(chapterIds: string[], { chapterId, isRead }: ChapterReadMark): string[] {
  const otherIds = chapterIds.filter((id) => id !== chapterId);
  return isRead ? [...otherIds, chapterId] : otherIds;
}
