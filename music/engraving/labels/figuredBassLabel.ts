import { createBand, measureGlyphRun, placeGlyphRun, type Shape } from "../shapes";
import { createLabel, getTextGlyphs, type Label, replaceAccidentals } from "./label";

const FONT_SIZE = 1.7;
const ROW_HEIGHT = 1.55;
const SLASH = { overhang: 0.2, leftY: -0.32, rightY: -0.98, thickness: 0.14 };
const ROW_PATTERN = /^([b#n+]*)(\d{0,2})(\/?)$/;

/** Stacks rows such as `6 5/` downward from the baseline; returns undefined for other text. */
export function layoutFiguredBass(text: string): Label | undefined {
  const rows = text.split(" ").map((row) => ROW_PATTERN.exec(row));
  if (!rows.every((row) => row !== null)) {
    return undefined;
  }
  const textShapes: Shape[] = [];
  const slashes: Shape[] = [];
  rows.forEach(([, sign = "", digits = "", slash], rowIndex) => {
    const y = rowIndex * ROW_HEIGHT;
    const glyphs = getTextGlyphs(replaceAccidentals(sign) + digits, FONT_SIZE);
    // The numbers line up in a column, and a sign hangs to the left of its number.
    const halfWidth = measureGlyphRun(digits ? glyphs.slice(-digits.length) : glyphs) / 2;
    textShapes.push(...placeGlyphRun(glyphs, halfWidth - measureGlyphRun(glyphs), y));
    if (slash) {
      const x = halfWidth + SLASH.overhang;
      slashes.push(
        createBand({ x: -x, y: y + SLASH.leftY }, { x, y: y + SLASH.rightY }, SLASH.thickness),
      );
    }
  });
  return { ...createLabel(textShapes), strokes: slashes };
}
