import { getFlagCount } from "../../score/duration";
import { GLYPHS } from "../glyphs";
import { DOWN, STEP_HEIGHT, UP } from "../metrics";
import { placeGlyph } from "../shapes";
import { isOnLine } from "../staffPosition";
import { getRightEdge } from "./noteheads";
import type { EventLayout } from "./types";

const NOTEHEAD_GAP = 0.35;
const DOT_DISTANCE = 0.6;
const FLAG_CLEARANCE = 0.75;

/** Adds augmentation dots to the marks of `events`, in one column after all their noteheads. */
export function placeDots(events: readonly EventLayout[]): void {
  const dottedEvents = events.filter(({ event }) => event.duration.dotCount > 0);
  if (dottedEvents.length === 0) {
    return;
  }
  const flagClearance = dottedEvents.some(hasFlagOverDot) ? FLAG_CLEARANCE : 0;
  const x = Math.max(...events.map(getRightEdge)) + NOTEHEAD_GAP + flagClearance;
  const noteYByDotY = new Map<number, number>();

  for (const layout of dottedEvents) {
    const noteYs = layout.noteheads.length > 0 ? layout.noteheads.map(({ y }) => y) : [layout.topY];
    // A dot moves off a line upward, or downward in a lower voice.
    const side = layout.isPolyphonic ? layout.direction : UP;
    for (const noteY of side === UP ? noteYs.reverse() : noteYs) {
      let y = isOnLine(noteY) ? noteY + side * STEP_HEIGHT : noteY;
      while ((noteYByDotY.get(y) ?? noteY) !== noteY) {
        y += side === UP ? DOWN : UP;
      }
      noteYByDotY.set(y, noteY);
      for (let dotIndex = 0; dotIndex < layout.event.duration.dotCount; dotIndex++) {
        layout.marks.push(placeGlyph(GLYPHS.augmentationDot, x + dotIndex * DOT_DISTANCE, y));
      }
    }
  }
}

export function hasUpwardFlag({ event, direction, isBeamed }: EventLayout): boolean {
  return (
    direction === UP &&
    !isBeamed &&
    event.notes.length > 0 &&
    getFlagCount(event.duration.value) > 0
  );
}

function hasFlagOverDot(layout: EventLayout): boolean {
  return hasUpwardFlag(layout) && isOnLine(layout.topY);
}
