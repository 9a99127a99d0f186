import type { NoteValue } from "../../score/duration";
import { type Glyph, GLYPHS } from "../glyphs";
import { MIDDLE_LINE_Y, STEP_HEIGHT, UP } from "../metrics";
import type { EventLayout } from "./types";

/** The default displacement of a rest in a staff with several voices. */
const VOICE_SHIFT = 1;
const NOTE_CLEARANCE = 0.25;

const REST_GLYPHS: Record<NoteValue, Glyph> = {
  long: GLYPHS.restLonga,
  breve: GLYPHS.restDoubleWhole,
  whole: GLYPHS.restWhole,
  half: GLYPHS.restHalf,
  quarter: GLYPHS.restQuarter,
  eighth: GLYPHS.rest8th,
  "16th": GLYPHS.rest16th,
  "32nd": GLYPHS.rest32nd,
  "64th": GLYPHS.rest64th,
  "128th": GLYPHS.rest128th,
  "256th": GLYPHS.rest256th,
  "512th": GLYPHS.rest512th,
  "1024th": GLYPHS.rest1024th,
};

export function getRestGlyph(value: NoteValue): Glyph {
  return REST_GLYPHS[value];
}

export function getRestY(value: NoteValue): number {
  return value === "whole" ? MIDDLE_LINE_Y - 1 : MIDDLE_LINE_Y;
}

/** Moves each rest toward its voice's side, by whole spaces, until it clears the other voices. */
export function displaceRests(visibleEvents: readonly EventLayout[]): void {
  const rests = visibleEvents.filter(
    (layout) => layout.isPolyphonic && layout.noteheads.length === 0,
  );
  rests.forEach((rest) => shiftRest(rest, VOICE_SHIFT));
  rests.forEach((rest) => {
    const overlaps = visibleEvents
      .filter((other) => other !== rest && (rest.isMeasureRest || other.offset === rest.offset))
      .filter((other) => other.direction !== rest.direction || other.voiceIndex < rest.voiceIndex)
      .map((other) => measureOverlap(rest, other));
    shiftRest(rest, Math.ceil(Math.max(0, ...overlaps)));
  });
}

function shiftRest(rest: EventLayout, distance: number): void {
  rest.topY += rest.direction * distance;
  rest.bottomY = rest.topY;
}

function measureOverlap(rest: EventLayout, other: EventLayout): number {
  const [upper, lower] = rest.direction === UP ? [rest, other] : [other, rest];
  const upperBottom = upper.bottomY + Math.max(upper.glyph.bottom, STEP_HEIGHT);
  return upperBottom + NOTE_CLEARANCE - (lower.topY + lower.glyph.top);
}
