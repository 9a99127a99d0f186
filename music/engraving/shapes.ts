// Filled outlines. All wind counter-clockwise, as Bravura's do, so that overlaps in a merged path
// stay filled.
import { type Bounds, type Glyph, PATH_UNITS_PER_SPACE } from "./glyphs";

const CURVE_END_THICKNESS = 0.08;
const CURVE_CONTROL_THICKNESS = 0.18;
/** A cubic curve reaches this fraction of the height of its control points. */
const CURVE_PEAK_RATIO = 0.75;

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** An outline whose origin is at `x`, `y`. The bounds are absolute. */
export interface Shape extends Bounds, Point {
  readonly outline: string;
  /** Boxes that follow a long curve more closely than its bounds do. */
  readonly segments?: readonly Bounds[];
}

export function placeGlyph(glyph: Glyph, x: number, y: number): Shape {
  return {
    outline: glyph.outline,
    x,
    y,
    left: x + glyph.left,
    right: x + glyph.right,
    top: y + glyph.top,
    bottom: y + glyph.bottom,
  };
}

/** Places `glyphs` one after another on the baseline `y`. */
export function placeGlyphRun(glyphs: readonly Glyph[], x: number, y: number): Shape[] {
  let nextX = x;
  return glyphs.map((glyph) => {
    const shape = placeGlyph(glyph, nextX, y);
    nextX += glyph.advance;
    return shape;
  });
}

export function measureGlyphRun(glyphs: readonly Glyph[]): number {
  return glyphs.reduce((width, glyph) => width + glyph.advance, 0);
}

export function translateShape(shape: Shape, deltaX: number, deltaY: number): Shape {
  return {
    outline: shape.outline,
    x: shape.x + deltaX,
    y: shape.y + deltaY,
    left: shape.left + deltaX,
    right: shape.right + deltaX,
    top: shape.top + deltaY,
    bottom: shape.bottom + deltaY,
  };
}

/** Returns a parallelogram with vertical sides whose top edge runs from `start` to `end`. */
export function createBand(start: Point, end: Point, height: number): Shape {
  const side = toPathUnits(height);
  return {
    outline: `v${side}l${toPathUnits(end.x - start.x)} ${toPathUnits(end.y - start.y)}v${-side}z`,
    x: start.x,
    y: start.y,
    left: start.x,
    right: end.x,
    top: Math.min(start.y, end.y),
    bottom: Math.max(start.y, end.y) + height,
  };
}

export function createRectangle(x: number, y: number, width: number, height: number): Shape {
  return createBand({ x, y }, { x: x + width, y }, height);
}

/** Returns a tie or slur whose middle is `height` from the straight line; negative is upward. */
export function createCurve(start: Point, end: Point, height: number): Shape {
  const [width, rise] = [end.x - start.x, end.y - start.y];
  const controlHeight = height / CURVE_PEAK_RATIO;
  const formatEdge = (sign: number, offset: number): string =>
    [0.25, 0.75, 1]
      .flatMap((ratio) => [sign * width * ratio, sign * rise * ratio + (ratio < 1 ? offset : 0)])
      .map(toPathUnits)
      .join(" ");
  const lowerEdge = formatEdge(1, controlHeight + CURVE_CONTROL_THICKNESS / 2);
  const upperEdge = formatEdge(-1, controlHeight - CURVE_CONTROL_THICKNESS / 2);
  return {
    outline: `c${lowerEdge}v${-toPathUnits(CURVE_END_THICKNESS)}c${upperEdge}z`,
    x: start.x,
    y: start.y + CURVE_END_THICKNESS / 2,
    left: start.x,
    right: end.x,
    top: Math.min(start.y, end.y) + Math.min(height, 0),
    bottom: Math.max(start.y, end.y) + Math.max(height, 0),
  };
}

/** Returns the SVG path data of `shapes`, moved down by `offsetY`, in path units. */
export function formatPath(shapes: readonly Shape[], offsetY = 0): string {
  return shapes.reduce(
    (path, shape) =>
      `${path}M${toPathUnits(shape.x)} ${toPathUnits(shape.y + offsetY)}${shape.outline}`,
    "",
  );
}

export function mergeBounds(items: readonly Bounds[]): Bounds {
  const merged = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  items.forEach((item) => {
    merged.left = Math.min(merged.left, item.left);
    merged.right = Math.max(merged.right, item.right);
    merged.top = Math.min(merged.top, item.top);
    merged.bottom = Math.max(merged.bottom, item.bottom);
  });
  return merged;
}

export function toPathUnits(spaces: number): number {
  return Math.round(spaces * PATH_UNITS_PER_SPACE);
}
