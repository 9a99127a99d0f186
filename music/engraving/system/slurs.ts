import { getItem, getLastItem } from "../../arrays";
import type { Bounds } from "../glyphs";
import { type Direction, DOWN, UP } from "../metrics";
import { createCurve, mergeBounds, type Point, type Shape } from "../shapes";
import { getCenterX, getEdgeY, getStemX, isStemSide, type PlacedEvent } from "./placedEvent";

const NOTE_GAP = 0.45;
const ACCIDENTAL_GAP = 0.25;
/** How far before its first note a slur from the previous system starts. */
const INCOMING_LENGTH = 2;
const HEIGHT = { min: 0.5, natural: 1.5, max: 2.6, perSpace: 0.12, maxPerSpace: 0.28 };
const SEGMENT_RATIOS = [0, 0.1, 0.25, 0.5, 0.75, 0.9, 1];

/** Draws the slurs of one voice; `events` are its events in this system, in time order. */
export function drawSlurs(events: readonly PlacedEvent[]): Shape[] {
  const slurs: Shape[] = [];
  let startIndex = 0;
  events.forEach(({ layout }, index) => {
    if (!layout.isSlurEnd) {
      startIndex = index;
    }
    const continuesInSystem = layout.event.isSlurred && events[index + 1]?.layout.isSlurEnd;
    if ((layout.isSlurEnd || layout.event.isSlurred) && !continuesInSystem) {
      slurs.push(drawSlur(events.slice(startIndex, index + 1)));
    }
  });
  return slurs;
}

function drawSlur(group: readonly PlacedEvent[]): Shape {
  const [first, last] = [getItem(group, 0), getLastItem(group)];
  const side = getSlurSide(group);
  const [firstAnchor, lastAnchor] = [getAnchor(first, side), getAnchor(last, side)];
  const startX = first.layout.isSlurEnd ? first.x - INCOMING_LENGTH : firstAnchor.x;
  const endX = last.layout.event.isSlurred ? last.measure.barlineLeft : lastAnchor.x;
  const width = endX - startX;

  const innerAnchors = [
    ...group.slice(1, -1).map((placed) => getAnchor(placed, side)),
    ...group.slice(1).flatMap((placed) => listAccidentalAnchors(placed, side)),
  ].filter(({ x }) => startX < x && x < endX);
  // For each inner anchor: how far it stands out from the straight line, and the share of the
  // slur's height that is available there.
  const obstacles = innerAnchors.map((anchor) => {
    const ratio = (anchor.x - startX) / width;
    const lineY = firstAnchor.y + (lastAnchor.y - firstAnchor.y) * ratio;
    return { protrusion: side * (anchor.y - lineY), heightRatio: getHeightRatio(ratio) };
  });
  const naturalHeight = Math.min(HEIGHT.natural, Math.max(HEIGHT.min, width * HEIGHT.perSpace));
  const requiredHeights = obstacles.map(({ protrusion, heightRatio }) => protrusion / heightRatio);
  const maxHeight = Math.min(HEIGHT.max, width * HEIGHT.maxPerSpace);
  const height = Math.max(naturalHeight, Math.min(maxHeight, Math.max(...requiredHeights)));
  // Where the highest allowed curve is not enough, the whole slur moves outward.
  const overlaps = obstacles.map(
    ({ protrusion, heightRatio }) => protrusion - height * heightRatio,
  );
  const shiftY = side * Math.max(0, ...overlaps);

  const start = { x: startX, y: firstAnchor.y + shiftY };
  const end = { x: endX, y: lastAnchor.y + shiftY };
  const segments = listSegments(start, end, side * height);
  return { ...createCurve(start, end, side * height), segments };
}

/** Returns the share of a slur's height at `ratio` of its width. */
function getHeightRatio(ratio: number): number {
  return 4 * ratio * (1 - ratio);
}

function listSegments(start: Point, end: Point, height: number): Bounds[] {
  const points = SEGMENT_RATIOS.map((ratio) => {
    const x = start.x + (end.x - start.x) * ratio;
    const y = start.y + (end.y - start.y) * ratio + height * getHeightRatio(ratio);
    return { left: x, right: x, top: y, bottom: y };
  });
  return points.slice(1).map((point, index) => mergeBounds([getItem(points, index), point]));
}

function getSlurSide(group: readonly PlacedEvent[]): Direction {
  const { layout } = getItem(group, 0);
  if (layout.isPolyphonic) {
    return layout.direction;
  }
  return group.every((placed) => placed.layout.direction === UP) ? DOWN : UP;
}

function getAnchor(placed: PlacedEvent, side: Direction): Point {
  const x = isStemSide(placed, side) ? getStemX(placed) : getCenterX(placed);
  return { x, y: getEdgeY(placed, side) + side * NOTE_GAP };
}

function listAccidentalAnchors(placed: PlacedEvent, side: Direction): Point[] {
  return placed.shapes
    .filter((shape) => shape.right < placed.x)
    .map(({ left, right, top, bottom }) => ({
      x: (left + right) / 2,
      y: (side === UP ? top : bottom) + side * ACCIDENTAL_GAP,
    }));
}
