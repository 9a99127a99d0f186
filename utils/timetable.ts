import type { ColorName } from "@/constants/colors";
import { EXERCISE_FAMILIES } from "@/constants/exercises";
import { getItem, sumBy } from "@/music/arrays";
import type { ClassSession } from "@/types/resources";

import { parseHours } from "./schoolTime";

const DEFAULT_FIRST_HOUR = 9;
const DEFAULT_LAST_HOUR = 17;
const WEB_LINK_PATTERN = /^https?:\/\/\S+$/i;

export interface PlacedSession {
  readonly session: ClassSession;
  readonly columnIndex: number;
  readonly columnCount: number;
}

/** Any other location is shown as a room and never opened. */
export function isWebLink(location: string): boolean {
  return WEB_LINK_PATTERN.test(location);
}

/** Shortens "Room 204" to "R. 204", so that the number fits in a day's column. */
export function abbreviateRoom(room: string): string {
  return room.replace(/^(\S)\S{2,} (?=\S*\d)/u, "$1. ");
}

/** Sessions with the same title have the same colour. */
export function getSessionColor({ title, isCancelled }: ClassSession): ColorName {
  const titleHash = sumBy([...title], (letter) => letter.charCodeAt(0));
  return isCancelled
    ? "textMuted"
    : getItem(EXERCISE_FAMILIES, titleHash % EXERCISE_FAMILIES.length);
}

/** Returns office hours, extended to the whole hours that contain every session. */
export function getHourRange(sessions: readonly ClassSession[]): [first: number, last: number] {
  const startHours = sessions.map(({ startTime }) => Math.floor(parseHours(startTime)));
  const endHours = sessions.map(({ endTime }) => Math.ceil(parseHours(endTime)));
  return [Math.min(DEFAULT_FIRST_HOUR, ...startHours), Math.max(DEFAULT_LAST_HOUR, ...endHours)];
}

/** Puts overlapping sessions side by side. `daySessions` is in order of start time. */
export function placeSessions(daySessions: readonly ClassSession[]): PlacedSession[] {
  return groupOverlappingSessions(daySessions).flatMap((group) => {
    const columnEndTimes: string[] = [];
    const placements = group.map((session) => {
      const freeIndex = columnEndTimes.findIndex((endTime) => endTime <= session.startTime);
      const columnIndex = freeIndex < 0 ? columnEndTimes.length : freeIndex;
      columnEndTimes[columnIndex] = session.endTime;
      return { session, columnIndex };
    });
    return placements.map((placement) => ({ ...placement, columnCount: columnEndTimes.length }));
  });
}

function groupOverlappingSessions(daySessions: readonly ClassSession[]): ClassSession[][] {
  const groups: ClassSession[][] = [];
  for (const session of daySessions) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(({ endTime }) => endTime > session.startTime)) {
      lastGroup.push(session);
    } else {
      groups.push([session]);
    }
  }
  return groups;
}
