// The first pass over a voice: glyphs, staff positions, beam groups and stem directions.
import type { NoteValue } from "../../score/duration";
import { getClefAt } from "../../score/events";
import type { Measure, ScoreEvent, StaffMeasure } from "../../score/model";
import { getFullMeasureTicks } from "../../score/timeSignature";
import { isSamePitch } from "../../theory/pitch";
import { type Glyph, GLYPHS } from "../glyphs";
import { DOWN, MIDDLE_LINE_Y, reverseDirection, UP } from "../metrics";
import { getPitchY } from "../staffPosition";
import { findBeamRanges } from "./beamGroups";
import { displaceSeconds } from "./noteheads";
import { getRestGlyph, getRestY } from "./rests";
import type { EventLayout, VoiceLayout } from "./types";

const NOTEHEAD_GLYPHS: Partial<Record<NoteValue, Glyph>> = {
  long: GLYPHS.noteheadDoubleWholeSquare,
  breve: GLYPHS.noteheadDoubleWhole,
  whole: GLYPHS.noteheadWhole,
  half: GLYPHS.noteheadHalf,
};

export interface StaffContext {
  readonly measure: Measure;
  readonly staff: StaffMeasure;
  /** The same staff in the previous measure. */
  readonly previousStaff: StaffMeasure | undefined;
}

export function layoutVoice(context: StaffContext, voiceIndex: number): VoiceLayout {
  const events = createEventLayouts(context, voiceIndex);
  const isFirstMeasure = context.previousStaff === undefined;
  const beamRanges = findBeamRanges(events, context.measure, isFirstMeasure);
  beamRanges.forEach(({ start, end }) => {
    const group = events.slice(start, end);
    group.forEach((layout) => (layout.isBeamed = true));
    pointStemsInward(group);
  });
  events.forEach((layout) => {
    if (!layout.isBeamed) {
      pointStemsInward([layout]);
    }
    displaceSeconds(layout);
  });
  return { events, beamRanges };
}

function createEventLayouts(
  { measure, staff, previousStaff }: StaffContext,
  voiceIndex: number,
): EventLayout[] {
  const events = staff.voices[voiceIndex] ?? [];
  const isPolyphonic = staff.voices.filter((voice) => voice.length > 0).length > 1;
  const defaultDirection = voiceIndex % 2 === 0 ? UP : DOWN;
  const isReversed = staff.reversedVoiceIndices?.includes(voiceIndex);
  const isPickup = measure.ticks < getFullMeasureTicks(measure.timeSignature);
  let previousEvent: ScoreEvent | undefined = previousStaff?.voices[voiceIndex]?.at(-1);
  let nextOffset = 0;

  return events.map((event) => {
    const offset = nextOffset;
    const clef = getClefAt(staff, offset);
    const tiedNotes = previousEvent?.notes.filter((note) => note.isTied) ?? [];
    const noteheads = event.notes.map((note) => ({
      note,
      y: getPitchY(note.pitch, clef),
      isTieEnd: tiedNotes.some((tiedNote) => isSamePitch(tiedNote.pitch, note.pitch)),
      x: 0,
      accidental: undefined,
    }));
    const isRest = noteheads.length === 0;
    const isMeasureRest = isRest && events.length === 1 && !isPickup;
    const value = isMeasureRest ? "whole" : event.duration.value;
    const isSlurEnd = previousEvent?.isSlurred ?? false;
    previousEvent = event;
    nextOffset += event.duration.ticks;
    return {
      event,
      offset,
      voiceIndex,
      glyph: isRest ? getRestGlyph(value) : (NOTEHEAD_GLYPHS[value] ?? GLYPHS.noteheadBlack),
      noteheads,
      isPolyphonic,
      isMeasureRest,
      isSlurEnd,
      direction: isReversed ? reverseDirection(defaultDirection) : defaultDirection,
      isBeamed: false,
      x: 0,
      topY: noteheads.at(-1)?.y ?? getRestY(value),
      bottomY: noteheads[0]?.y ?? getRestY(value),
      marks: [],
    };
  });
}

/** With one voice on the staff, the note farthest from the middle line decides for the group. */
function pointStemsInward(group: readonly EventLayout[]): void {
  if (group[0]?.isPolyphonic) {
    return;
  }
  const topY = group.reduce((y, layout) => Math.min(y, layout.topY), Infinity);
  const bottomY = group.reduce((y, layout) => Math.max(y, layout.bottomY), -Infinity);
  const direction = (topY + bottomY) / 2 > MIDDLE_LINE_Y ? UP : DOWN;
  group.forEach((layout) => (layout.direction = direction));
}
