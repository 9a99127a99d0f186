import type { Language } from "@/types/resources";

export const MAX_MARK = 20;
const MARK_PATTERN = /^\d{1,2}([.,]\d{0,2})?$/;

/** Reads `14,5` or `14.5`. Returns undefined unless `text` is a mark from 0 to `MAX_MARK`. */
export function parseMark(text: string): number | undefined {
  const mark = Number(text.replace(",", "."));
  return MARK_PATTERN.test(text.trim()) && mark <= MAX_MARK ? mark : undefined;
}

export function formatMark(mark: number, language: Language): string {
  return mark.toLocaleString(language);
}
