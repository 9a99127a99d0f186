// A score as it is performed: ties merged, repeats expanded, tempo and dynamics applied.
import { createVelocityLookup } from "./dynamics";
import { listPlayedMeasures, type PlayedMeasure } from "./measureOrder";
import { listTempoChanges, type TempoChange } from "./tempoMap";
import type { Ticks } from "../score/duration";
import type { Score, ScoreEvent, ScorePosition } from "../score/model";
import { listPartStaves, type PartStaves } from "../score/parts";
import { getMidiNumber } from "../theory/pitch";

const ACCENT_VELOCITY_INCREASE = 18;
const MAX_VELOCITY = 127;

export interface TimelineNote {
  /** Where the note is written; for tied notes, where the first one is. */
  readonly position: ScorePosition;
  readonly midiNumber: number;
  readonly velocity: number;
  readonly startTicks: Ticks;
  durationTicks: Ticks;
}

export interface Timeline {
  readonly measures: readonly PlayedMeasure[];
  readonly tempoChanges: readonly TempoChange[];
  /** In order of their starts. */
  readonly notes: readonly TimelineNote[];
}

interface PlayedEvent {
  readonly event: ScoreEvent;
  readonly position: ScorePosition;
  readonly startTicks: Ticks;
}

export function buildTimeline(score: Score): Timeline {
  const measures = listPlayedMeasures(score.measures);
  const notes = listPartStaves(score.parts)
    .flatMap((part) => listPartNotes(measures, part))
    .sort((first, second) => first.startTicks - second.startTicks);
  return { measures, tempoChanges: listTempoChanges(measures), notes };
}

function listPartNotes(measures: readonly PlayedMeasure[], part: PartStaves): TimelineNote[] {
  const getVelocity = createVelocityLookup(measures, part);
  const notes: TimelineNote[] = [];
  const openTies = new Map<string, TimelineNote>();

  for (const { event, position, startTicks } of measures.flatMap((played) =>
    listEvents(played, part),
  )) {
    const { ticks } = event.duration;
    const soundingTicks = event.articulations?.includes("staccato") ? ticks / 2 : ticks;
    const accent = event.articulations?.includes("accent") ? ACCENT_VELOCITY_INCREASE : 0;
    const velocity = Math.min(MAX_VELOCITY, getVelocity(startTicks) + accent);

    for (const { pitch, isTied } of event.notes) {
      const midiNumber = getMidiNumber(pitch) + (part.transposition?.semitones ?? 0);
      const tieKey = `${position.staffIndex} ${position.voiceIndex} ${midiNumber}`;
      const tiedNote = openTies.get(tieKey);
      const isContinuation =
        tiedNote && tiedNote.startTicks + tiedNote.durationTicks === startTicks;
      const note = isContinuation
        ? tiedNote
        : { position, midiNumber, velocity, startTicks, durationTicks: 0 };
      note.durationTicks += isTied ? ticks : soundingTicks;
      if (!isContinuation) {
        notes.push(note);
      }
      if (isTied) {
        openTies.set(tieKey, note);
      } else {
        openTies.delete(tieKey);
      }
    }
  }
  return notes;
}

function listEvents(
  { measure, measureIndex, startTicks }: PlayedMeasure,
  part: PartStaves,
): PlayedEvent[] {
  return measure.staves.slice(part.start, part.end).flatMap((staff, indexInPart) =>
    staff.voices.flatMap((events, voiceIndex) => {
      let nextOffset = 0;
      return events.map((event) => {
        const position = {
          measureIndex,
          offset: nextOffset,
          staffIndex: part.start + indexInPart,
          voiceIndex,
        };
        nextOffset += event.duration.ticks;
        return { event, position, startTicks: startTicks + position.offset };
      });
    }),
  );
}
