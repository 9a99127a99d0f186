import { useAccount } from "@/context/SessionContext";
import { useListHomeworkQuery } from "@/services/homework.service";
import type { Homework } from "@/types/resources";

/** Returns the homework that the user can still hand in; for a teacher, none. */
export function useOpenHomework(): Homework[] {
  const isStudent = useAccount().user.role === "student";
  const { currentData = [] } = useListHomeworkQuery(undefined, { skip: !isStudent });
  return currentData.filter(({ submission }) => submission?.status !== "corrected");
}
