import { skipToken } from "@reduxjs/toolkit/query";

import {
  useGetUpcomingTimetableQuery,
  useGetWeekTimetableQuery,
} from "@/services/timetable.service";
import type { ClassSession } from "@/types/resources";
import { getWeekStart, listWeekDays } from "@/utils/schoolTime";

export interface WeekSessionsQuery {
  readonly currentData: ClassSession[] | undefined;
  readonly error?: unknown;
  readonly isError: boolean;
  readonly isFetching: boolean;
  readonly refetch: () => PromiseLike<unknown>;
}

/** Returns the sessions of the week of `day`, from the upcoming weeks if these include it. */
export function useWeekSessions(day: string): WeekSessionsQuery {
  const upcomingQuery = useGetUpcomingTimetableQuery();
  const upcoming = upcomingQuery.currentData;
  const isOutOfRange = upcoming && (day < upcoming.firstDay || day > upcoming.lastDay);
  const weekQuery = useGetWeekTimetableQuery(isOutOfRange ? getWeekStart(day) : skipToken);

  const query = isOutOfRange ? weekQuery : upcomingQuery;
  const weekDays = listWeekDays(day);
  const sessions = query.currentData?.sessions.filter((session) => weekDays.includes(session.day));
  return { ...query, currentData: sessions };
}
