import type { DraftMeasure } from "./types";
import { groupBy } from "../../../arrays";
import { type Ticks, TICKS_PER_QUARTER } from "../../../score/duration";
import { ImportError } from "../importError";

/** Keeps the length of the longest allowed score a safe integer. */
const MAX_MEASURE_TICKS = 240 * TICKS_PER_QUARTER;
/** Bounds the layout passes whose cost is quadratic in the content of a staff. */
const MAX_ITEM_COUNT = 1000;
const MAX_TEXT_LENGTH = 2000;

export function checkMeasureTicks(ticks: Ticks): void {
  if (ticks > MAX_MEASURE_TICKS) {
    throw new ImportError("measureTooLong");
  }
}

export function checkMeasureContent({
  events,
  annotations,
  clefChanges,
  ticks,
}: DraftMeasure): void {
  checkMeasureTicks(ticks);
  const eventsByStaff = groupBy(events, (event) => event.staffIndex).values();
  const itemLists = [...eventsByStaff, ...clefChanges, annotations];
  const isTooLong = (items: readonly unknown[]): boolean => items.length > MAX_ITEM_COUNT;
  if (itemLists.some(isTooLong) || events.some(({ notes }) => isTooLong(notes))) {
    throw new ImportError("measureTooLong");
  }
  if (annotations.some(({ annotation }) => annotation.text.length > MAX_TEXT_LENGTH)) {
    throw new ImportError("textTooLong");
  }
}
