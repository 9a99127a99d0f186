import { isKeyName, type Reading, splitReadings } from "../../theory/progression";
import type { Glyph } from "../glyphs";
import { measureGlyphRun, placeGlyphRun, type Shape } from "../shapes";
import {
  createLabel,
  findTextGlyphs,
  getTextGlyphs,
  type Label,
  replaceAccidentals,
} from "./label";

const FONT_SIZE = 1.75;
const FIGURE_FONT_SIZE = 1.2;
const SUPERSCRIPT_Y = -0.62;
const SUBSCRIPT_Y = 0.36;
const FIGURE_GAP = 0.05;
const KEY_GAP = 0.45;
const PIVOT_LINE_HEIGHT = 2.3;
/** Typographic only: it also accepts a numeral that is still being typed. */
const NUMERAL_PATTERN = /^([b#n]*)([A-Za-z]*?)([oø+]?)(\d?)(\d?)(?:\/([b#]*)([A-Za-z]*))?$/;

/**
 * Engraves `V65/V`, `e:V7` or `vi=G:ii`; returns undefined for other text. At a pivot the new
 * reading stays on the baseline, where the following numerals continue it.
 */
export function layoutRomanNumeral(text: string): Label | undefined {
  const lines = splitReadings(text).map((reading, index, readings) =>
    drawReading(reading, (index + 1 - readings.length) * PIVOT_LINE_HEIGHT),
  );
  return lines.every((line) => line !== undefined) ? createLabel(lines.flat()) : undefined;
}

function drawReading({ keyName, numeral }: Reading, y: number): Shape[] | undefined {
  const match = NUMERAL_PATTERN.exec(numeral);
  const key = keyName ? findTextGlyphs(`${formatKeyName(keyName)}:`, FONT_SIZE) : [];
  if (!match || !key) {
    return undefined;
  }
  const [, prefix = "", symbol = "", sign = "", upper = "", lower = "", targetPrefix = "", target] =
    match;
  const degree = getTextGlyphs(replaceAccidentals(prefix) + symbol, FONT_SIZE);
  const [quality, upperFigure, lowerFigure] = [getFigure(sign), getFigure(upper), getFigure(lower)];
  const targetText = target ? `/${replaceAccidentals(targetPrefix)}${target}` : "";

  const degreeX = -measureGlyphRun(degree) / 2;
  const qualityX = -degreeX + FIGURE_GAP;
  const figureX = qualityX + measureGlyphRun(quality);
  return [
    ...placeGlyphRun(key, degreeX - KEY_GAP - measureGlyphRun(key), y),
    ...placeGlyphRun(degree, degreeX, y),
    ...placeGlyphRun(quality, qualityX, y + SUPERSCRIPT_Y),
    ...placeGlyphRun(upperFigure, figureX, y + SUPERSCRIPT_Y),
    ...placeGlyphRun(lowerFigure, figureX, y + SUBSCRIPT_Y),
    ...placeGlyphRun(
      getTextGlyphs(targetText, FONT_SIZE),
      figureX + measureGlyphRun(upperFigure),
      y,
    ),
  ];
}

function getFigure(text: string): Glyph[] {
  return getTextGlyphs(text, FIGURE_FONT_SIZE);
}

/** A translated key name, such as `si♭`, is already in its display form. */
function formatKeyName(keyName: string): string {
  return isKeyName(keyName) ? keyName.charAt(0) + replaceAccidentals(keyName.slice(1)) : keyName;
}
