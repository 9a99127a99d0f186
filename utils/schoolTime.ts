// A day is `yyyy-MM-dd` and a time is `HH:mm`, both on the school's clock, so they sort as text.
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

export const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;

export interface SchoolClock {
  readonly now: Date;
  readonly day: string;
  readonly time: string;
}

/** Uses `Intl` directly, because `@date-fns/tz` needs large polyfills on Hermes. */
export function readSchoolClock(now: Date, timeZone: string | undefined): SchoolClock {
  // The Swedish locale writes dates and times as ISO 8601 does.
  const formatNow = (options: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat("sv-SE", { ...options, timeZone }).format(now);
  return {
    now,
    day: formatNow({ year: "numeric", month: "2-digit", day: "2-digit" }),
    time: formatNow({ hour: "2-digit", minute: "2-digit", hourCycle: "h23" }),
  };
}

export function toDayText(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

export function toTimeText(date: Date): string {
  return lightFormat(date, "HH:mm");
}

export function shiftDay(day: string, dayCount: number): string {
  return toDayText(addDays(parseISO(day), dayCount));
}

export function getWeekStart(day: string): string {
  return toDayText(startOfISOWeek(parseISO(day)));
}

/** Returns Monday to Sunday of the week that contains `day`. */
export function listWeekDays(day: string): string[] {
  const weekStart = getWeekStart(day);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDay(weekStart, index));
}

/** Converts `"18:30"` to 18.5. */
export function parseHours(time: string): number {
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  return hours + minutes / MINUTES_PER_HOUR;
}
