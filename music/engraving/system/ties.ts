import { isSamePitch } from "../../theory/pitch";
import { GLYPHS } from "../glyphs";
import type { Notehead } from "../measure/types";
import { type Direction, DOWN, reverseDirection, STEP_HEIGHT, UP } from "../metrics";
import { createCurve, type Shape } from "../shapes";
import type { PlacedEvent } from "./placedEvent";

const NOTEHEAD_OFFSET = { x: 0.08, y: 0.42 };
/** The length of a tie that arrives from the previous system. */
const INCOMING_LENGTH = 1.3;
const HEIGHT = { min: 0.3, max: 0.75, perSpace: 0.13 };

/** Draws the ties of one voice; `events` are its events in this system, in time order. */
export function drawTies(events: readonly PlacedEvent[]): Shape[] {
  const ties: Shape[] = [];
  events.forEach((placed, index) => {
    const next = events[index + 1];
    placed.layout.noteheads.forEach((notehead) => {
      const left = placed.x + notehead.x;
      if (notehead.isTieEnd && index === 0) {
        ties.push(drawTie(placed, notehead, left - INCOMING_LENGTH, left));
      }
      if (notehead.note.isTied) {
        const target = next?.layout.noteheads.find(
          (other) => other.isTieEnd && isSamePitch(other.note.pitch, notehead.note.pitch),
        );
        const right =
          next && target
            ? next.x + target.x
            : Math.min(next?.x ?? Infinity, placed.measure.barlineLeft);
        ties.push(drawTie(placed, notehead, getStartX(placed, notehead), right));
      }
    });
  });
  return ties;
}

/** A tie starts after its notehead, or after the dots if they lie on its side. */
function getStartX(placed: PlacedEvent, notehead: Notehead): number {
  const dotY = notehead.y + getTieSide(placed, notehead) * STEP_HEIGHT;
  const dotRights = placed.shapes
    .filter(({ outline, y }) => y === dotY && outline === GLYPHS.augmentationDot.outline)
    .map(({ right }) => right);
  return Math.max(placed.x + notehead.x + placed.layout.glyph.advance, ...dotRights);
}

function drawTie(placed: PlacedEvent, notehead: Notehead, left: number, right: number): Shape {
  const side = getTieSide(placed, notehead);
  const y = notehead.y + side * NOTEHEAD_OFFSET.y;
  const height = Math.min(HEIGHT.max, Math.max(HEIGHT.min, (right - left) * HEIGHT.perSpace));
  return createCurve(
    { x: left + NOTEHEAD_OFFSET.x, y },
    { x: right - NOTEHEAD_OFFSET.x, y },
    side * height,
  );
}

/** A tie curves away from the other voice, from the middle of its chord, or from its stem. */
function getTieSide({ layout }: PlacedEvent, notehead: Notehead): Direction {
  if (layout.isPolyphonic) {
    return layout.direction;
  }
  const chordMiddleY = (layout.topY + layout.bottomY) / 2;
  if (notehead.y === chordMiddleY) {
    return reverseDirection(layout.direction);
  }
  return notehead.y < chordMiddleY ? UP : DOWN;
}
