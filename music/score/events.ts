import type { Clef } from "./clef";
import { type Duration, findPlainDuration, type Ticks } from "./duration";
import type { Score, ScoreEvent, ScorePosition, StaffMeasure } from "./model";
import { getDiatonicIndex } from "../theory/pitch";
import type { Pitch } from "../theory/pitch";

/** Orders the notes of a chord: lowest on the staff first. */
export function comparePitches(first: Pitch, second: Pitch): number {
  return getDiatonicIndex(first) - getDiatonicIndex(second) || first.alter - second.alter;
}

/** Returns a note or chord, or a rest if `pitches` is empty. */
export function createEvent(duration: Duration, pitches: readonly Pitch[]): ScoreEvent {
  const sortedPitches = [...pitches].sort(comparePitches);
  return { duration, notes: sortedPitches.map((pitch) => ({ pitch })) };
}

/** Returns the one rest that fills a measure of `ticks`. */
export function createMeasureRest(ticks: Ticks): ScoreEvent {
  return createEvent(findPlainDuration(ticks) ?? { ticks, value: "whole", dotCount: 0 }, []);
}

/** Returns the index of the event that sounds at `offset`, or -1 past the end of the voice. */
export function findEventIndex(events: readonly ScoreEvent[], offset: Ticks): number {
  let endOffset = 0;
  return events.findIndex((event) => {
    endOffset += event.duration.ticks;
    return offset < endOffset;
  });
}

export function findEvent(score: Score, position: ScorePosition): ScoreEvent | undefined {
  const staff = score.measures[position.measureIndex]?.staves[position.staffIndex];
  const events = staff?.voices[position.voiceIndex] ?? [];
  return events[findEventIndex(events, position.offset)];
}

export function getClefAt(staff: StaffMeasure, offset: Ticks): Clef {
  return staff.clefChanges?.findLast((change) => change.offset <= offset)?.clef ?? staff.clef;
}

export function isSamePosition(first: ScorePosition, second: ScorePosition): boolean {
  return (
    first.measureIndex === second.measureIndex &&
    first.offset === second.offset &&
    first.staffIndex === second.staffIndex &&
    first.voiceIndex === second.voiceIndex
  );
}
