/** Removes what a search ignores: case, accents, ligatures and the shape of apostrophes. */
export function normalizeText(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("œ", "oe")
    .replaceAll("’", "'");
}
