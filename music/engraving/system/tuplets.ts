import { getItem, getLastItem } from "../../arrays";
import { listDigitGlyphs, scaleGlyph } from "../glyphs";
import { STAFF_HEIGHT, STEM_THICKNESS, UP } from "../metrics";
import { createRectangle, measureGlyphRun, placeGlyphRun, type Shape } from "../shapes";
import type { PlacedEvent } from "./placedEvent";

const NUMBER_SCALE = 0.8;
const NUMBER_HALF_HEIGHT = 0.6;
const NUMBER_MARGIN = 0.35;
const NOTE_GAP = 1.05;
const HOOK_LENGTH = 0.6;

/** Draws the number of a tuplet on the stem side, with a bracket unless the notes are beamed. */
export function drawTuplet(group: readonly PlacedEvent[]): Shape[] {
  const [first, last] = [getItem(group, 0), getLastItem(group)];
  const { tuplet } = first.layout.event.duration;
  if (!tuplet || group.every(({ layout }) => layout.event.isHidden)) {
    return [];
  }
  const side = (group.find(({ layout }) => layout.noteheads.length > 0) ?? first).layout.direction;
  const y =
    side === UP
      ? Math.min(0, ...group.map((placed) => placed.top)) - NOTE_GAP
      : Math.max(STAFF_HEIGHT, ...group.map((placed) => placed.bottom)) + NOTE_GAP;
  // Slurs are drawn later, and pass outside the number.
  group.forEach((placed) => {
    placed.top = Math.min(placed.top, y - NUMBER_HALF_HEIGHT);
    placed.bottom = Math.max(placed.bottom, y + NUMBER_HALF_HEIGHT);
  });

  const digits = listDigitGlyphs("tuplet", tuplet.actual).map((glyph) =>
    scaleGlyph(glyph, NUMBER_SCALE),
  );
  const [left, right] = [first.x, last.x + last.layout.glyph.advance];
  const numberX = (left + right - measureGlyphRun(digits)) / 2;
  const number = placeGlyphRun(digits, numberX, y + NUMBER_HALF_HEIGHT);
  const armLength = numberX - NUMBER_MARGIN - left;
  if (armLength <= 0 || group.every(({ layout }) => layout.isBeamed)) {
    return number;
  }
  const hookTop = side === UP ? y : y + STEM_THICKNESS - HOOK_LENGTH;
  return [
    ...number,
    createRectangle(left, y, armLength, STEM_THICKNESS),
    createRectangle(right - armLength, y, armLength, STEM_THICKNESS),
    createRectangle(left, hookTop, STEM_THICKNESS, HOOK_LENGTH),
    createRectangle(right - STEM_THICKNESS, hookTop, STEM_THICKNESS, HOOK_LENGTH),
  ];
}
