import { BADGE_RADIUS } from "@/components/score/NumberBadge";
import { getItem, groupBy } from "@/music/arrays";
import type { Bounds } from "@/music/engraving/glyphs";
import { findEngravedEvent, getEventPoint } from "@/music/engraving/hitTesting";
import { STAFF_HEIGHT } from "@/music/engraving/metrics";
import { mergeBounds, type Point } from "@/music/engraving/shapes";
import type { EngravedSystem } from "@/music/engraving/system/types";

import type { ScoreMark } from "./scoreMark";

const NOTE_MARGIN = 1.35;
const BADGE_DISTANCE = 2 * BADGE_RADIUS + 0.1;

interface PlacedMark {
  readonly mark: ScoreMark;
  readonly bounds: Bounds;
  /** From each marked note to the next one of its voice. */
  readonly lines: readonly (readonly [Point, Point])[];
  readonly badgeCenter: Point;
}

/** Returns the geometry, in staff spaces, of the marks that have a note in `system`. */
export function placeMarks(system: EngravedSystem, marks: readonly ScoreMark[]): PlacedMark[] {
  const placedMarks: PlacedMark[] = [];
  for (const mark of marks) {
    const events = mark.positions.flatMap((position) => findEngravedEvent(system, position) ?? []);
    if (events.length === 0) {
      continue;
    }
    const writtenEvents = events.filter(({ notes }) => notes.length > 0);
    const voicePoints = [
      ...groupBy(writtenEvents, (event) => `${event.staffIndex} ${event.voiceIndex}`).values(),
    ].map((voiceEvents) => voiceEvents.map((event) => getEventPoint(system, event)));
    const bounds = mergeBounds(events.map((event) => getNoteBounds(getEventPoint(system, event))));
    const lines = voicePoints.flatMap((points) =>
      points.slice(1).map((point, index) => [getItem(points, index), point] as const),
    );
    const occupiedPoints = placedMarks.map(({ badgeCenter }) => badgeCenter);
    placedMarks.push({
      mark,
      bounds,
      lines,
      badgeCenter: placeBadge(system, bounds, occupiedPoints),
    });
  }
  return placedMarks;
}

function getNoteBounds({ x, y }: Point): Bounds {
  return {
    left: x - NOTE_MARGIN,
    right: x + NOTE_MARGIN,
    top: y - NOTE_MARGIN,
    bottom: y + NOTE_MARGIN,
  };
}

/** Picks the point above or below the mark, nearest to it, that covers no staff, note or badge. */
function placeBadge(system: EngravedSystem, bounds: Bounds, badgeCenters: readonly Point[]): Point {
  const x = (bounds.left + bounds.right) / 2;
  const middleY = (bounds.top + bounds.bottom) / 2;
  const obstacles = [...badgeCenters, ...system.events.flatMap((event) => event.notes)];
  const isFree = (y: number): boolean =>
    system.staffTops.every(
      (top) => y < top - BADGE_RADIUS || y > top + STAFF_HEIGHT + BADGE_RADIUS,
    ) &&
    system.annotations.every(
      (label) => y < label.top - BADGE_RADIUS || y > label.bottom + BADGE_RADIUS,
    ) &&
    obstacles.every((point) => Math.hypot(point.x - x, point.y - y) >= BADGE_DISTANCE);

  const candidateCount = Math.floor(2 * (system.height - 2 * BADGE_RADIUS));
  const candidateYs = Array.from(
    { length: candidateCount },
    (_, index) => BADGE_RADIUS + index / 2,
  );
  candidateYs.sort((first, second) => Math.abs(first - middleY) - Math.abs(second - middleY));
  return { x, y: candidateYs.find(isFree) ?? BADGE_RADIUS };
}
