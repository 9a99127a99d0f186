// Cutting and filling the events of one voice, so that their total length is always exact.
import { getItem, sumBy } from "../arrays";
import { EditRefusedError } from "./refusal";
import {
  createDuration,
  type Duration,
  findPlainDuration,
  NOTE_VALUES,
  type Ticks,
} from "../score/duration";
import type { ScoreEvent } from "../score/model";
import { getBeatTicks, type TimeSignature } from "../score/timeSignature";
import { findTupletRanges } from "../score/tuplets";

const UNDOTTED_DURATIONS = NOTE_VALUES.map((value) => createDuration(value));

/** One plain event or one whole tuplet; `end` is exclusive. */
export interface EventGroup {
  readonly start: Ticks;
  readonly end: Ticks;
  readonly events: readonly ScoreEvent[];
  readonly isTuplet: boolean;
}

export function isRest(event: ScoreEvent): boolean {
  return event.notes.length === 0;
}

export function sumTicks(events: readonly ScoreEvent[]): Ticks {
  return sumBy(events, (event) => event.duration.ticks);
}

export function listOnsets(events: readonly ScoreEvent[]): Ticks[] {
  let end = 0;
  return events.map(({ duration }) => {
    end += duration.ticks;
    return end - duration.ticks;
  });
}

export function listGroups(events: readonly ScoreEvent[]): EventGroup[] {
  const tupletEnds = new Map(findTupletRanges(events).map(({ start, end }) => [start, end]));
  const groups: EventGroup[] = [];
  let index = 0;
  while (index < events.length) {
    const members = events.slice(index, tupletEnds.get(index) ?? index + 1);
    const start = groups.at(-1)?.end ?? 0;
    const isTuplet = tupletEnds.has(index);
    groups.push({ start, end: start + sumTicks(members), events: members, isTuplet });
    index += members.length;
  }
  return groups;
}

export function findGroup(events: readonly ScoreEvent[], offset: Ticks): EventGroup | undefined {
  return listGroups(events).find((group) => offset < group.end);
}

function splitIntoDurations(ticks: Ticks): Duration[] {
  const duration =
    findPlainDuration(ticks) ?? UNDOTTED_DURATIONS.find((candidate) => candidate.ticks <= ticks);
  if (!duration) {
    // An imported, incomplete tuplet can leave a length that no note values add up to.
    throw new EditRefusedError("irregularRhythm");
  }
  const remainder = ticks - duration.ticks;
  return remainder > 0 ? [duration, ...splitIntoDurations(remainder)] : [duration];
}

/** Returns rests from `start` to `end` of a measure that show its beats. */
export function createRests(start: Ticks, end: Ticks, timeSignature: TimeSignature): ScoreEvent[] {
  const beat = getItem(splitIntoDurations(getBeatTicks(timeSignature)), 0);
  const candidates =
    beat.dotCount > 0
      ? [beat, ...UNDOTTED_DURATIONS.filter(({ ticks }) => beat.ticks % ticks === 0)]
      : UNDOTTED_DURATIONS;
  const rests: ScoreEvent[] = [];
  let offset = start;
  while (offset < end) {
    const duration =
      candidates.find(({ ticks }) => offset % ticks === 0 && offset + ticks <= end) ??
      getItem(splitIntoDurations(end - offset), 0);
    rests.push({ duration, notes: [] });
    offset += duration.ticks;
  }
  return rests;
}

function setTies(event: ScoreEvent, isTied: boolean): ScoreEvent {
  const notes = event.notes.map((note) => ({ ...note, isTied: isTied || undefined }));
  return { ...event, notes };
}

/** Rewrites `event` to last `ticks`, as tied notes if no single value does. */
export function resizeEvent(event: ScoreEvent, ticks: Ticks): ScoreEvent[] {
  return splitIntoDurations(ticks).map((duration, index, durations) => ({
    ...(index < durations.length - 1 ? setTies(event, true) : event),
    duration,
    articulations: index === 0 ? event.articulations : undefined,
  }));
}

/**
 * Returns the part of a measure's voice from `start` to `end`. A cut tuplet, and the remainder of
 * a note that starts earlier, become rests.
 */
export function sliceEvents(
  events: readonly ScoreEvent[],
  start: Ticks,
  end: Ticks,
  timeSignature: TimeSignature,
): ScoreEvent[] {
  return listGroups(events).flatMap((group) => {
    const [keptStart, keptEnd] = [Math.max(start, group.start), Math.min(end, group.end)];
    if (keptStart >= keptEnd) {
      return [];
    }
    if (keptStart === group.start && keptEnd === group.end) {
      return group.events;
    }
    const event = getItem(group.events, 0);
    if (group.isTuplet || isRest(event) || keptStart > group.start) {
      const { isHidden } = event;
      return createRests(keptStart, keptEnd, timeSignature).map((rest) => ({ ...rest, isHidden }));
    }
    return resizeEvent(setTies(event, false), keptEnd - keptStart);
  });
}

/** Overwrites `events` from `start` with `replacement`, which must fit. */
export function spliceEvents(
  events: readonly ScoreEvent[],
  start: Ticks,
  replacement: readonly ScoreEvent[],
  timeSignature: TimeSignature,
): ScoreEvent[] {
  return [
    ...sliceEvents(events, 0, start, timeSignature),
    ...replacement,
    ...sliceEvents(events, start + sumTicks(replacement), Infinity, timeSignature),
  ];
}

/** Cuts `events` into consecutive chunks of `getCapacity(index)` ticks, tying the notes it cuts. */
export function distributeEvents(
  events: readonly ScoreEvent[],
  getCapacity: (chunkIndex: number) => Ticks,
): ScoreEvent[][] {
  const chunks: ScoreEvent[][] = [];
  let chunk: ScoreEvent[] = [];
  let chunkEnd = 0;
  for (const group of listGroups(events)) {
    let event = getItem(group.events, 0);
    for (let start = group.start; start < group.end; start = chunkEnd) {
      if (start === chunkEnd) {
        chunkEnd += getCapacity(chunks.length);
        chunk = [];
        chunks.push(chunk);
      }
      const isCut = group.end > chunkEnd;
      if (isCut && group.isTuplet) {
        throw new EditRefusedError("tupletCrossesBarline");
      }
      const ticks = Math.min(group.end, chunkEnd) - start;
      const fragment = isCut ? setTies(event, true) : event;
      chunk.push(...(group.isTuplet ? group.events : resizeEvent(fragment, ticks)));
      event = { ...event, articulations: undefined };
    }
  }
  return chunks;
}
