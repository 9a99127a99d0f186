import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import type { ClassSession, SeriesScope } from "@/types/resources";

import { DAYS_PER_WEEK, shiftDay } from "./schoolTime";

export const MAX_WEEK_COUNT = 52;
const DEFAULT_WEEK_COUNT = 12;

export interface SessionFormValues extends Pick<
  ClassSession,
  "classId" | "title" | "day" | "startTime" | "endTime" | "location" | "note"
> {
  frequency: "once" | "weekly";
  lastDay: string;
  scope: SeriesScope;
}

/** Returns the values of `session`, or those of a new session of `classId` on `day`. */
export function createFormValues(
  day: string,
  classId: string,
  session?: ClassSession,
): SessionFormValues {
  return {
    classId: session?.classId ?? classId,
    title: session?.title ?? "",
    day,
    startTime: session?.startTime ?? "18:00",
    endTime: session?.endTime ?? "19:00",
    location: session?.location ?? "",
    note: session?.note ?? "",
    frequency: "once",
    lastDay: shiftDay(day, (DEFAULT_WEEK_COUNT - 1) * DAYS_PER_WEEK),
    scope: "single",
  };
}

/** Returns how often a weekly session that starts on `firstDay` occurs, `lastDay` included. */
export function countWeeks(firstDay: string, lastDay: string): number {
  const dayCount = differenceInCalendarDays(parseISO(lastDay), parseISO(firstDay));
  return Math.floor(dayCount / DAYS_PER_WEEK) + 1;
}
