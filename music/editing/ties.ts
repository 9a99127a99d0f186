import { findAdjacentPosition } from "./voices";
import { findEvent } from "../score/events";
import type { Measure, Note, Score, ScoreEvent, ScorePosition } from "../score/model";
import { isSamePitch, type Pitch } from "../theory/pitch";

export function findNote(event: ScoreEvent | undefined, pitch: Pitch): Note | undefined {
  return event?.notes.find((note) => isSamePitch(note.pitch, pitch));
}

/** Like `map`, but returns `items` itself if no item changed, which keeps layout caches valid. */
function mapShared<Item>(
  items: readonly Item[],
  update: (item: Item, index: number) => Item,
): readonly Item[] {
  const updatedItems = items.map(update);
  return updatedItems.every((item, index) => item === items[index]) ? items : updatedItems;
}

function untieEvent(event: ScoreEvent, nextEvent: ScoreEvent | undefined): ScoreEvent {
  const notes = mapShared(event.notes, (note) =>
    note.isTied && !findNote(nextEvent, note.pitch) ? { ...note, isTied: undefined } : note,
  );
  return notes === event.notes ? event : { ...event, notes };
}

function untieMeasure(measure: Measure, nextMeasure: Measure | undefined): Measure {
  const staves = mapShared(measure.staves, (staff, staffIndex) => {
    const voices = mapShared(staff.voices, (events, voiceIndex) => {
      const nextMeasureEvent = nextMeasure?.staves[staffIndex]?.voices[voiceIndex]?.[0];
      return mapShared(events, (event, index) =>
        untieEvent(event, events[index + 1] ?? nextMeasureEvent),
      );
    });
    return voices === staff.voices ? staff : { ...staff, voices };
  });
  return staves === measure.staves ? measure : { ...measure, staves };
}

/** Removes the ties that lead to no note, in and into the measures of an inclusive range. */
export function removeDanglingTies(score: Score, firstIndex: number, lastIndex: number): Score {
  const start = Math.max(0, firstIndex - 1);
  const oldMeasures = score.measures.slice(start, lastIndex + 1);
  const newMeasures = mapShared(oldMeasures, (measure, index) =>
    untieMeasure(measure, score.measures[start + index + 1]),
  );
  if (newMeasures === oldMeasures) {
    return score;
  }
  const measures = score.measures.slice();
  measures.splice(start, newMeasures.length, ...newMeasures);
  return { ...score, measures };
}

/** Returns the positions of the note at `position` and of all notes tied to it, in time order. */
export function listTiedPositions(
  score: Score,
  position: ScorePosition,
  pitch: Pitch,
): ScorePosition[] {
  const isTiedAt = (at: ScorePosition): boolean =>
    findNote(findEvent(score, at), pitch)?.isTied ?? false;
  const positions = [position];
  let previous = findAdjacentPosition(score, position, -1);
  while (previous && isTiedAt(previous)) {
    positions.unshift(previous);
    previous = findAdjacentPosition(score, previous, -1);
  }
  let next = isTiedAt(position) && findAdjacentPosition(score, position, 1);
  while (next) {
    positions.push(next);
    next = isTiedAt(next) && findAdjacentPosition(score, next, 1);
  }
  return positions.filter((at) => findNote(findEvent(score, at), pitch));
}
