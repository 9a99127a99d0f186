import { getItem, getLastItem, sumBy } from "../arrays";
import { GLYPHS } from "./glyphs";
import {
  MIDDLE_LINE_Y,
  STAFF_HEIGHT,
  STEP_HEIGHT,
  THICK_LINE_THICKNESS,
  THIN_LINE_THICKNESS,
} from "./metrics";
import { createRectangle, placeGlyph, type Shape } from "./shapes";
import type { Measure } from "../score/model";

export type BarlineStyle = NonNullable<Measure["endBarline"]> | "repeatStart";
type Stroke = "thin" | "thick" | "dots";

const STROKE_GAP = 0.4;
const STROKE_WIDTHS: Record<Stroke, number> = {
  thin: THIN_LINE_THICKNESS,
  thick: THICK_LINE_THICKNESS,
  dots: GLYPHS.repeatDot.advance,
};
const STROKES: Record<BarlineStyle, readonly Stroke[]> = {
  single: ["thin"],
  double: ["thin", "thin"],
  final: ["thin", "thick"],
  repeat: ["dots", "thin", "thick"],
  repeatStart: ["thick", "thin", "dots"],
};

export function getBarlineWidth(style: BarlineStyle): number {
  return sumBy(STROKES[style], (stroke) => STROKE_WIDTHS[stroke] + STROKE_GAP) - STROKE_GAP;
}

export function getRepeatStartWidth(measure: Measure): number {
  return measure.startsRepeat ? STROKE_GAP + getBarlineWidth("repeatStart") : 0;
}

/** Draws a barline from `left` through the adjacent staves that start at `staffTops`. */
export function drawBarline(
  style: BarlineStyle,
  left: number,
  staffTops: readonly number[],
): Shape[] {
  const top = getItem(staffTops, 0);
  const height = getLastItem(staffTops) + STAFF_HEIGHT - top;
  let nextX = left;
  return STROKES[style].flatMap((stroke) => {
    const x = nextX;
    nextX += STROKE_WIDTHS[stroke] + STROKE_GAP;
    return stroke === "dots"
      ? staffTops.flatMap((staffTop) => drawRepeatDots(x, staffTop + MIDDLE_LINE_Y))
      : createRectangle(x, top, STROKE_WIDTHS[stroke], height);
  });
}

function drawRepeatDots(x: number, middleY: number): Shape[] {
  return [middleY - STEP_HEIGHT, middleY + STEP_HEIGHT].map((y) =>
    placeGlyph(GLYPHS.repeatDot, x, y),
  );
}
