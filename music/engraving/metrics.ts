// Dimensions that several engraving modules share, in staff spaces. Thicknesses are Bravura's.
export const STAFF_HEIGHT = 4;
export const MIDDLE_LINE_Y = 2;
/** The vertical distance of one diatonic step. */
export const STEP_HEIGHT = 0.5;

export const STAFF_LINE_THICKNESS = 0.11;
export const STEM_THICKNESS = 0.12;
export const STEM_LENGTH = 3.5;
export const THIN_LINE_THICKNESS = 0.16;
export const THICK_LINE_THICKNESS = 0.5;
export const LEDGER_LINE_EXTENSION = 0.33;

/** A vertical direction, as the sign of y. */
export type Direction = -1 | 1;
export const UP: Direction = -1;
export const DOWN: Direction = 1;

export function reverseDirection(direction: Direction): Direction {
  return direction === UP ? DOWN : UP;
}
