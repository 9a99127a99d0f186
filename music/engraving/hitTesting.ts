import { getItem } from "../arrays";
import { MIDDLE_LINE_Y } from "./metrics";
import type { Point } from "./shapes";
import { isSamePosition } from "../score/events";
import type { ScorePosition } from "../score/model";
import type { EngravedEvent, EngravedSystem } from "./system/types";

/** The beat matters more than the height, so a tap anywhere in a column stays in that column. */
const HORIZONTAL_WEIGHT = 4;
/** A rest is hit in the upper or lower half of the staff, by its voice. */
const REST_OFFSET = 1;

export function findEngravedEvent(
  system: EngravedSystem,
  position: ScorePosition,
): EngravedEvent | undefined {
  return system.events.find((event) => isSamePosition(event, position));
}

/** Returns the one of `events` (by default all of the system's) that is nearest to `point`. */
export function findNearestEvent(
  system: EngravedSystem,
  point: Point,
  events: readonly EngravedEvent[] = system.events,
): EngravedEvent | undefined {
  const distances = events.map((event) => {
    const targets = [getEventPoint(system, event), ...event.notes];
    const verticalDistances = targets.map(({ y }) => Math.abs(y - point.y));
    return HORIZONTAL_WEIGHT * Math.abs(event.x - point.x) + Math.min(...verticalDistances);
  });
  return events[distances.indexOf(Math.min(...distances))];
}

/** Returns the centre of the lowest notehead or, for a rest, a point on its voice's side. */
export function getEventPoint(system: EngravedSystem, event: EngravedEvent): Point {
  const middleY = getItem(system.staffTops, event.staffIndex) + MIDDLE_LINE_Y;
  const restY = middleY + (event.voiceIndex % 2 === 0 ? -REST_OFFSET : REST_OFFSET);
  return event.notes[0] ?? { x: event.x, y: restY };
}
