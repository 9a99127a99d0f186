import { hasStem } from "../measure/noteheads";
import type { EventLayout } from "../measure/types";
import {
  type Direction,
  LEDGER_LINE_EXTENSION,
  STAFF_HEIGHT,
  STEM_THICKNESS,
  THIN_LINE_THICKNESS,
  UP,
} from "../metrics";
import { createRectangle, placeGlyph, type Shape, translateShape } from "../shapes";
import { needsLedgerLine } from "../staffPosition";
import { getOffsetX, type PlacedMeasure } from "./justification";

/** An event at its final x. Each drawing pass adds shapes and extends `top` and `bottom`. */
export interface PlacedEvent {
  readonly layout: EventLayout;
  readonly measure: PlacedMeasure;
  /** The left edge of the main notehead or of the rest. */
  readonly x: number;
  readonly shapes: Shape[];
  top: number;
  bottom: number;
}

/** Draws the noteheads or the rest, with accidentals and dots. */
export function placeEvent(layout: EventLayout, measure: PlacedMeasure): PlacedEvent {
  const { glyph, noteheads, event } = layout;
  const columnX = getOffsetX(measure, layout.offset);
  const isCentered = layout.isMeasureRest && !event.isHidden;
  const x = isCentered ? (measure.left + measure.right - glyph.advance) / 2 : columnX + layout.x;

  const shapes = noteheads.map((notehead) => placeGlyph(glyph, x + notehead.x, notehead.y));
  if (noteheads.length === 0 && !event.isHidden) {
    shapes.push(placeGlyph(glyph, x, layout.topY));
  }
  layout.marks.forEach((mark) => shapes.push(translateShape(mark, columnX, 0)));
  return {
    layout,
    measure,
    x,
    shapes,
    top: layout.topY + glyph.top,
    bottom: layout.bottomY + glyph.bottom,
  };
}

export function addShape(placed: PlacedEvent, shape: Shape): void {
  placed.shapes.push(shape);
  placed.top = Math.min(placed.top, shape.top);
  placed.bottom = Math.max(placed.bottom, shape.bottom);
}

export function getCenterX({ x, layout }: PlacedEvent): number {
  return x + layout.glyph.advance / 2;
}

/** Returns the left edge of the stem. */
export function getStemX({ x, layout }: PlacedEvent): number {
  return layout.direction === UP ? x + layout.glyph.advance - STEM_THICKNESS : x;
}

/** Returns the outermost y of the event on `side`. */
export function getEdgeY(placed: PlacedEvent, side: Direction): number {
  return side === UP ? placed.top : placed.bottom;
}

export function isStemSide({ layout }: PlacedEvent, side: Direction): boolean {
  return hasStem(layout) && layout.direction === side;
}

export function drawLedgerLines({ x, layout }: PlacedEvent): Shape[] {
  const { glyph, noteheads, topY, bottomY, event } = layout;
  if (!needsLedgerLine(topY) && !needsLedgerLine(bottomY)) {
    return [];
  }
  const drawLine = (left: number, y: number): Shape =>
    createRectangle(
      left - LEDGER_LINE_EXTENSION,
      y - THIN_LINE_THICKNESS / 2,
      glyph.advance + 2 * LEDGER_LINE_EXTENSION,
      THIN_LINE_THICKNESS,
    );
  if (noteheads.length === 0) {
    // Outside the staff, only its line tells a whole rest from a half rest.
    const restsOnLine = layout.isMeasureRest || ["whole", "half"].includes(event.duration.value);
    return restsOnLine ? [drawLine(x, topY)] : [];
  }
  return noteheads.flatMap((notehead) =>
    listLedgerYs(notehead.y).map((y) => drawLine(x + notehead.x, y)),
  );
}

function listLedgerYs(noteY: number): number[] {
  const ledgerYs: number[] = [];
  for (let y = -1; y >= noteY; y--) {
    ledgerYs.push(y);
  }
  for (let y = STAFF_HEIGHT + 1; y <= noteY; y++) {
    ledgerYs.push(y);
  }
  return ledgerYs;
}
