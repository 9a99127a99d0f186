import { compareAsc } from "date-fns/compareAsc";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { Homework, SubmissionSummary } from "@/types/resources";

const DUE_SOON_DAY_COUNT = 7;

/** Returns what is not handed in and is overdue or due within seven days, earliest first. */
export function listDueHomework(homeworkList: readonly Homework[], now: Date): Homework[] {
  return homeworkList
    .filter(
      ({ submission, dueAt }) =>
        !submission && differenceInCalendarDays(dueAt, now) <= DUE_SOON_DAY_COUNT,
    )
    .sort((first, second) => compareAsc(first.dueAt, second.dueAt));
}

export function findLatestFeedback(
  homeworkList: readonly Homework[],
): SubmissionSummary | undefined {
  const corrections = homeworkList.flatMap(({ submission }) =>
    submission?.correctedAt ? { submission, correctedAt: submission.correctedAt } : [],
  );
  corrections.sort((first, second) => compareAsc(first.correctedAt, second.correctedAt));
  return corrections.at(-1)?.submission;
}

/** Returns the homework for the whole class whose due date is nearest to `now`, on either side. */
export function findCurrentHomework(
  homeworkList: readonly Homework[],
  classId: string,
  now: Date,
): Homework | undefined {
  const getDistanceMs = ({ dueAt }: Homework): number =>
    Math.abs(Date.parse(dueAt) - now.getTime());
  return homeworkList
    .filter(({ schoolClass, isForWholeClass }) => isForWholeClass && schoolClass?.id === classId)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}
