// What joins the staves of a system: their vertical positions, lines, barlines, braces and bracket.
import { getItem, getLastItem } from "../../arrays";
import { listPartStaves } from "../../score/parts";
import { drawBarline } from "../barlines";
import { GLYPHS, stretchGlyph } from "../glyphs";
import { STAFF_HEIGHT, STAFF_LINE_THICKNESS, THICK_LINE_THICKNESS } from "../metrics";
import { createRectangle, placeGlyph, type Shape } from "../shapes";
import type { SystemPlan } from "../systemPlan";
import type { PlacedMeasure } from "./justification";
import type { Skyline } from "./skyline";

/** The minimums hold ordinary notes, so that a system rarely changes height during entry. */
const MIN_STAFF_GAP = 6;
const MIN_OUTER_MARGIN = 3.5;
const STAFF_INK_GAP = 1;
const OUTER_INK_MARGIN = 0.6;
const STAFF_LINE_YS = [0, 1, 2, 3, 4];
const BRACE = { scaleX: 3.4, gap: 0.25 };
const BRACKET = { gap: 0.4, overhang: 0.25 };
const REPEAT_START_GAP = 0.6;

export function stackStaves(skylines: readonly Skyline[]): { staffTops: number[]; height: number } {
  let y = Math.max(MIN_OUTER_MARGIN, OUTER_INK_MARGIN - getItem(skylines, 0).getTop());
  const staffTops = skylines.map((skyline, index) => {
    const above = skylines[index - 1];
    if (above) {
      y += Math.max(
        STAFF_HEIGHT + MIN_STAFF_GAP,
        above.getContactDistance(skyline) + STAFF_INK_GAP,
      );
    }
    return y;
  });
  const inkBottom = getLastItem(skylines).getBottom() + OUTER_INK_MARGIN;
  return { staffTops, height: y + Math.max(STAFF_HEIGHT + MIN_OUTER_MARGIN, inkBottom) };
}

export function drawStaffLines(left: number, right: number, staffTops: readonly number[]): Shape[] {
  return staffTops.flatMap((top) =>
    STAFF_LINE_YS.map((y) =>
      createRectangle(left, top + y - STAFF_LINE_THICKNESS / 2, right - left, STAFF_LINE_THICKNESS),
    ),
  );
}

export function drawFrame(
  plan: SystemPlan,
  measures: readonly PlacedMeasure[],
  staffTops: readonly number[],
): Shape[] {
  const shapes = listPartStaves(plan.parts).flatMap(({ start, end }) => {
    const partTops = staffTops.slice(start, end);
    const barlines = drawBarlines(measures, partTops);
    return partTops.length > 1 ? [...barlines, drawBrace(plan.staffLeft, partTops)] : barlines;
  });
  if (staffTops.length > 1) {
    shapes.push(...drawBarline("single", plan.staffLeft, staffTops));
  }
  if (staffTops.length > 1 && plan.parts.length === staffTops.length) {
    shapes.push(...drawBracket(plan.staffLeft, staffTops));
  }
  return shapes;
}

function drawBarlines(measures: readonly PlacedMeasure[], partTops: readonly number[]): Shape[] {
  return measures.flatMap((measure, index) => {
    const endBarline = drawBarline(measure.barline, measure.barlineLeft, partTops);
    if (!measure.layout.measure.startsRepeat) {
      return endBarline;
    }
    // The thick line of a repeat covers the previous barline, unless a signature stands between.
    const followsBarline = measures[index - 1]?.barlineRight === measure.left;
    const x = measure.left + (followsBarline ? -THICK_LINE_THICKNESS : REPEAT_START_GAP);
    return [...drawBarline("repeatStart", x, partTops), ...endBarline];
  });
}

function drawBrace(staffLeft: number, partTops: readonly number[]): Shape {
  const bottom = getLastItem(partTops) + STAFF_HEIGHT;
  const scaleY = (getItem(partTops, 0) - bottom) / GLYPHS.brace.top;
  const glyph = stretchGlyph(GLYPHS.brace, BRACE.scaleX, scaleY);
  return placeGlyph(glyph, staffLeft - BRACE.gap - glyph.right, bottom);
}

function drawBracket(staffLeft: number, staffTops: readonly number[]): Shape[] {
  const x = staffLeft - BRACKET.gap - THICK_LINE_THICKNESS;
  const top = getItem(staffTops, 0) - BRACKET.overhang;
  const bottom = getLastItem(staffTops) + STAFF_HEIGHT + BRACKET.overhang;
  return [
    placeGlyph(GLYPHS.bracketTop, x, top),
    createRectangle(x, top, THICK_LINE_THICKNESS, bottom - top),
    placeGlyph(GLYPHS.bracketBottom, x, bottom),
  ];
}
