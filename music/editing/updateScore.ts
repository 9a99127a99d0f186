// Structural updates. Each copies only the path to the change and shares everything else.
import { updateItem } from "../arrays";
import { findEventIndex } from "../score/events";
import type { Measure, Score, ScoreEvent, ScorePosition, StaffMeasure } from "../score/model";

export function updateMeasure(
  score: Score,
  measureIndex: number,
  update: (measure: Measure) => Measure,
): Score {
  return { ...score, measures: updateItem(score.measures, measureIndex, update) };
}

export function updateStaff(
  measure: Measure,
  staffIndex: number,
  update: (staff: StaffMeasure) => StaffMeasure,
): Measure {
  return { ...measure, staves: updateItem(measure.staves, staffIndex, update) };
}

export function updateVoice(
  score: Score,
  { measureIndex, staffIndex, voiceIndex }: ScorePosition,
  update: (events: readonly ScoreEvent[]) => readonly ScoreEvent[],
): Score {
  return updateMeasure(score, measureIndex, (measure) =>
    updateStaff(measure, staffIndex, (staff) => ({
      ...staff,
      voices: updateItem(staff.voices, voiceIndex, update),
    })),
  );
}

/** Replaces the event that sounds at `position`. `update` must keep its duration. */
export function updateEvent(
  score: Score,
  position: ScorePosition,
  update: (event: ScoreEvent) => ScoreEvent,
): Score {
  return updateVoice(score, position, (events) =>
    updateItem(events, findEventIndex(events, position.offset), update),
  );
}
