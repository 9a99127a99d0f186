import { getFlagCount } from "../../score/duration";
import { type Glyph, type GlyphName, GLYPHS } from "../glyphs";
import type { EventLayout } from "../measure/types";
import { MIDDLE_LINE_Y, STEM_LENGTH, STEM_THICKNESS, UP } from "../metrics";
import { createRectangle, placeGlyph } from "../shapes";
import { addShape, getStemX, type PlacedEvent } from "./placedEvent";

/** Bravura's stem anchor is this far from the centre of the notehead. */
const STEM_ANCHOR_OFFSET = 0.168;
/** A stem that points away from the staff shortens by this much per space, down to a minimum. */
const SHORTENING_PER_SPACE = 0.4;
const MIN_STEM_LENGTH = 2.75;
/** Flags after the second one extend beyond the normal end of the stem. */
const EXTRA_FLAG_LENGTH = 0.65;

/** Returns the y of the notehead nearest to the end of the stem. */
export function getStemSideNoteY({ direction, topY, bottomY }: EventLayout): number {
  return direction === UP ? topY : bottomY;
}

/** Draws the stem and flag of a note that has no beam. */
export function drawFreeStem(placed: PlacedEvent): void {
  const { layout } = placed;
  const { direction } = layout;
  const flagCount = getFlagCount(layout.event.duration.value);
  const noteY = getStemSideNoteY(layout);
  const distancePastMiddle = direction * (noteY - MIDDLE_LINE_Y);
  const shortening = flagCount > 0 ? 0 : Math.max(0, distancePastMiddle) * SHORTENING_PER_SPACE;
  // The stem of a note on ledger lines reaches the middle line.
  const length = Math.max(STEM_LENGTH - shortening, MIN_STEM_LENGTH, -distancePastMiddle);
  const endY = noteY + direction * length;

  drawStem(placed, endY + direction * Math.max(0, flagCount - 2) * EXTRA_FLAG_LENGTH);
  if (flagCount > 0) {
    addShape(placed, placeGlyph(getFlagGlyph(layout), getStemX(placed), endY));
  }
}

export function drawStem(placed: PlacedEvent, endY: number): void {
  const { direction, topY, bottomY } = placed.layout;
  const startY = (direction === UP ? bottomY : topY) + direction * STEM_ANCHOR_OFFSET;
  const top = Math.min(startY, endY);
  addShape(placed, createRectangle(getStemX(placed), top, STEM_THICKNESS, Math.abs(endY - startY)));
}

function getFlagGlyph({ event, direction }: EventLayout): Glyph {
  const { value } = event.duration;
  const name = `flag${value === "eighth" ? "8th" : value}${direction === UP ? "Up" : "Down"}`;
  return GLYPHS[name as GlyphName];
}
