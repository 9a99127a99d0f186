import type { Articulation } from "../../score/model";
import { type Glyph, GLYPHS } from "../glyphs";
import { type Direction, reverseDirection, STAFF_HEIGHT, STEP_HEIGHT, UP } from "../metrics";
import { placeGlyph } from "../shapes";
import { addShape, getCenterX, getEdgeY, type PlacedEvent } from "./placedEvent";

const GAP = 0.4;
/** From the note outward. */
const STACKING_ORDER: readonly Articulation[] = ["staccato", "tenuto", "accent", "fermata"];

/** Articulations go by the notehead, or by the stem when the staff has several voices. */
export function drawArticulations(placed: PlacedEvent): void {
  const { event, direction, isPolyphonic } = placed.layout;
  const { articulations } = event;
  if (!articulations) {
    return;
  }
  for (const articulation of STACKING_ORDER.filter((item) => articulations.includes(item))) {
    const singleVoiceSide = articulation === "fermata" ? UP : reverseDirection(direction);
    const side = isPolyphonic ? direction : singleVoiceSide;
    const glyph = getArticulationGlyph(articulation, side);
    const fitsInsideStaff = articulation === "staccato" || articulation === "tenuto";
    const edgeY = fitsInsideStaff ? getEdgeY(placed, side) : getEdgeOutsideStaff(placed, side);
    const centerY = avoidStaffLines(edgeY + side * (GAP + (glyph.bottom - glyph.top) / 2), side);
    const x = getCenterX(placed) - (glyph.left + glyph.right) / 2;
    addShape(placed, placeGlyph(glyph, x, centerY - (glyph.top + glyph.bottom) / 2));
  }
}

function getArticulationGlyph(articulation: Articulation, side: Direction): Glyph {
  switch (articulation) {
    case "staccato":
      return GLYPHS.articStaccatoAbove;
    case "tenuto":
      return GLYPHS.articTenutoAbove;
    case "accent":
      return GLYPHS.articAccentAbove;
    case "fermata":
      return side === UP ? GLYPHS.fermataAbove : GLYPHS.fermataBelow;
  }
}

function getEdgeOutsideStaff(placed: PlacedEvent, side: Direction): number {
  return side === UP ? Math.min(placed.top, 0) : Math.max(placed.bottom, STAFF_HEIGHT);
}

/** Inside the staff, moves `y` toward `side` to the middle of a space. */
function avoidStaffLines(y: number, side: Direction): number {
  if (y < -STEP_HEIGHT || y > STAFF_HEIGHT + STEP_HEIGHT) {
    return y;
  }
  return Math.floor(y + (side * STEP_HEIGHT) / 2) + STEP_HEIGHT;
}
