import { getTupletTicks } from "./duration";
import type { ScoreEvent } from "./model";

/** Indices into a voice's events; `end` is exclusive. */
export interface EventRange {
  readonly start: number;
  readonly end: number;
}

/** Returns the tuplet groups of one voice of a measure. */
export function findTupletRanges(events: readonly ScoreEvent[]): EventRange[] {
  const ranges: EventRange[] = [];
  let start = 0;
  let groupTicks = 0;
  events.forEach(({ duration: { tuplet, ticks } }, index) => {
    groupTicks += ticks;
    const nextTuplet = events[index + 1]?.duration.tuplet;
    const isGroupOpen =
      tuplet && groupTicks < getTupletTicks(tuplet) && nextTuplet?.actual === tuplet.actual;
    if (isGroupOpen) {
      return;
    }
    if (tuplet) {
      ranges.push({ start, end: index + 1 });
    }
    start = index + 1;
    groupTicks = 0;
  });
  return ranges;
}
