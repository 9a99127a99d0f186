import { findMinIndex, getItem, getLastItem } from "../arrays";
import type { StrokeAnnotation } from "./model";
import { LABEL_ANCHOR_X } from "../engraving/measure/layoutMeasure";
import { STAFF_HEIGHT } from "../engraving/metrics";
import type { Point } from "../engraving/shapes";
import type { EngravedMeasure, EngravedSystem } from "../engraving/system/types";

/** In staff spaces. Closer samples add nothing that can be seen. */
const MIN_POINT_DISTANCE = 0.3;
const MAX_POINT_COUNT = 1000;

/** `column` is fractional: 0 is the measure's start, 1 its first onset, 2 its second. */
type StrokePoint = [measureIndex: number, column: number, staffIndex: number, staffY: number];

/** Anchors each of `points` to the onsets and the staff around it, so that it follows the music. */
export function createStroke(system: EngravedSystem, points: readonly Point[]): StrokeAnnotation {
  const keptPoints: Point[] = [];
  for (const point of points) {
    const previous = keptPoints.at(-1);
    if (!previous || computeDistance(previous, point) >= MIN_POINT_DISTANCE) {
      keptPoints.push(point);
    }
  }
  const step = Math.ceil(keptPoints.length / MAX_POINT_COUNT);
  return {
    kind: "stroke",
    points: keptPoints
      .filter((_, index) => index % step === 0)
      .map((point) => anchorPoint(system, point)),
  };
}

/** Returns the parts of `stroke` that lie in `system`. A line break can cut it into several. */
export function placeStroke(system: EngravedSystem, stroke: StrokeAnnotation): Point[][] {
  const lines: Point[][] = [[]];
  for (const [measureIndex, column, staffIndex, staffY] of stroke.points) {
    const measure = system.measures.find((item) => item.measureIndex === measureIndex);
    const staffTop = system.staffTops[staffIndex];
    if (measure && staffTop !== undefined) {
      getLastItem(lines).push({ x: getColumnX(measure, column), y: staffTop + staffY });
    } else {
      lines.push([]);
    }
  }
  return lines.filter((line) => line.length > 0);
}

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function anchorPoint({ measures, staffTops }: EngravedSystem, { x, y }: Point): StrokePoint {
  const measure = measures.filter(({ left }) => left <= x).at(-1) ?? getItem(measures, 0);
  const columnXs = listColumnXs(measure);
  const index = columnXs.slice(1, -1).filter((columnX) => columnX <= x).length;
  const [left, right] = [getItem(columnXs, index), getItem(columnXs, index + 1)];
  const staffIndex = findMinIndex(staffTops, (top) => Math.abs(top + STAFF_HEIGHT / 2 - y));
  return [
    measure.measureIndex,
    roundCoordinate(index + (x - left) / (right - left)),
    staffIndex,
    roundCoordinate(y - getItem(staffTops, staffIndex)),
  ];
}

function getColumnX(measure: EngravedMeasure, column: number): number {
  const columnXs = listColumnXs(measure);
  const index = Math.max(0, Math.min(Math.floor(column), columnXs.length - 2));
  const [left, right] = [getItem(columnXs, index), getItem(columnXs, index + 1)];
  return left + (column - index) * (right - left);
}

/** Starts a fixed distance before the first onset, so that a clef or signature stretches nothing. */
function listColumnXs({ left, right, columns }: EngravedMeasure): number[] {
  const onsetXs = columns.map(({ x }) => x + LABEL_ANCHOR_X);
  return [(onsetXs[0] ?? left) - 1, ...onsetXs, right];
}

function roundCoordinate(value: number): number {
  return Number(value.toFixed(2));
}
