import { STEM_THICKNESS, STEP_HEIGHT, UP } from "../metrics";
import type { EventLayout, Notehead } from "./types";

/** Moves one note of each second in a chord to the far side of the stem. */
export function displaceSeconds({ noteheads, direction, glyph }: EventLayout): void {
  if (noteheads.length < 2) {
    return;
  }
  const alongStem = direction === UP ? noteheads : [...noteheads].reverse();
  alongStem.forEach((notehead, index) => {
    const previous = alongStem[index - 1];
    if (previous?.x === 0 && areTouching(previous, notehead)) {
      notehead.x = -direction * (glyph.advance - STEM_THICKNESS);
    }
  });
}

/** Returns whether two noteheads are a unison or a second apart. */
export function areTouching(first: Notehead, second: Notehead): boolean {
  return Math.abs(first.y - second.y) <= STEP_HEIGHT;
}

/** The left edge of the noteheads or the rest, from the column. */
export function getLeftEdge(layout: EventLayout): number {
  return layout.x + layout.noteheads.reduce((x, notehead) => Math.min(x, notehead.x), 0);
}

export function getRightEdge(layout: EventLayout): number {
  const displacement = layout.noteheads.reduce((x, notehead) => Math.max(x, notehead.x), 0);
  return layout.x + displacement + layout.glyph.advance;
}

export function hasStem({ event }: EventLayout): boolean {
  const { value } = event.duration;
  return event.notes.length > 0 && value !== "whole" && value !== "breve";
}
