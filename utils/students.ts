import type { Student } from "@/types/resources";

import { normalizeText } from "./searchText";

/** Ignores letter case and accents. */
export function searchStudents(students: readonly Student[], searchText: string): Student[] {
  const words = normalizeText(searchText).split(/\s+/);
  return students.filter(({ displayName }) =>
    words.every((word) => normalizeText(displayName).includes(word)),
  );
}

/** Highest grade first, unranked last; students of one grade keep their order. */
export function sortByGrade(students: readonly Student[]): Student[] {
  return [...students].sort((first, second) => (second.grade ?? 0) - (first.grade ?? 0));
}
