import type { Student } from "@/types/resources";

/** Ignores letter case and accents. */
export function searchStudents(students: readonly Student[], searchText: string): Student[] {
  const words = foldText(searchText).split(/\s+/);
  return students.filter(({ displayName }) =>
    words.every((word) => foldText(displayName).includes(word)),
  );
}

/** Highest grade first, unranked last; students of one grade keep their order. */
export function sortByGrade(students: readonly Student[]): Student[] {
  return [...students].sort((first, second) => (second.grade ?? 0) - (first.grade ?? 0));
}

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
