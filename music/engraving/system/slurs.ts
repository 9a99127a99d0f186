import { getItem, getLastItem } from "../../arrays";
import { type Direction, DOWN, UP } from "../metrics";
import { createCurve, type Point, type Shape } from "../shapes";
import { getCenterX, getEdgeY, getStemX, isStemSide, type PlacedEvent } from "./placedEvent";

const NOTE_GAP = 0.45;
/** How far before its first note a slur from the previous system starts. */
const INCOMING_LENGTH = 2;
const HEIGHT = { min: 0.5, natural: 1.5, max: 2.6, perSpace: 0.12 };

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

  // For each inner event: how far it stands out from the straight line, and the share of the
  // slur's height that is available there.
  const obstacles = group.slice(1, -1).map((placed) => {
    const anchor = getAnchor(placed, side);
    const ratio = (anchor.x - startX) / width;
    const lineY = firstAnchor.y + (lastAnchor.y - firstAnchor.y) * ratio;
    return { protrusion: side * (anchor.y - lineY), heightRatio: 4 * ratio * (1 - ratio) };
  });
  const naturalHeight = Math.min(HEIGHT.natural, Math.max(HEIGHT.min, width * HEIGHT.perSpace));
  const requiredHeights = obstacles.map(({ protrusion, heightRatio }) => protrusion / heightRatio);
  const height = Math.min(HEIGHT.max, Math.max(naturalHeight, ...requiredHeights));
  // Where the highest allowed curve is not enough, the whole slur moves outward.
  const overlaps = obstacles.map(
    ({ protrusion, heightRatio }) => protrusion - height * heightRatio,
  );
  const shiftY = side * Math.max(0, ...overlaps);

  return createCurve(
    { x: startX, y: firstAnchor.y + shiftY },
    { x: endX, y: lastAnchor.y + shiftY },
    side * height,
  );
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
