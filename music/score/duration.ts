/** Exact musical time: an integer count of `TICKS_PER_QUARTER` parts of a quarter note. */
export type Ticks = number;

/**
 * Divisible by every note value with two dots and by every tuplet up to 22. The longest allowed
 * score still stays below `Number.MAX_SAFE_INTEGER` ticks.
 */
export const TICKS_PER_QUARTER: Ticks = 2 ** 10 * 9 * 5 * 7 * 11 * 13 * 17 * 19;
export const TICKS_PER_WHOLE: Ticks = 4 * TICKS_PER_QUARTER;

/** MusicXML's names, longest first; each is half of the one before. */
export const NOTE_VALUES = [
  "long",
  "breve",
  "whole",
  "half",
  "quarter",
  "eighth",
  "16th",
  "32nd",
  "64th",
  "128th",
  "256th",
  "512th",
  "1024th",
] as const;

export type NoteValue = (typeof NOTE_VALUES)[number];

/** `actual` notes of value `unit` in the time of `normal`: 3, 2 and "eighth" for a triplet. */
export interface Tuplet {
  readonly actual: number;
  readonly normal: number;
  readonly unit: NoteValue;
}

export interface Duration {
  /** The length in time. The other fields say how it is written. */
  readonly ticks: Ticks;
  readonly value: NoteValue;
  readonly dotCount: number;
  readonly tuplet?: Tuplet;
}

const QUARTER_INDEX = NOTE_VALUES.indexOf("quarter");
const DOT_COUNTS = [0, 1, 2];

export function getValueTicks(value: NoteValue): Ticks {
  return TICKS_PER_QUARTER * 2 ** (QUARTER_INDEX - NOTE_VALUES.indexOf(value));
}

/** Returns the number of flags or beams: 1 for an eighth, 0 for a quarter or longer. */
export function getFlagCount(value: NoteValue): number {
  return Math.max(0, NOTE_VALUES.indexOf(value) - QUARTER_INDEX);
}

export function createDuration(value: NoteValue, dotCount = 0, tuplet?: Tuplet): Duration {
  const ticks = getValueTicks(value) * (2 - 2 ** -dotCount);
  return tuplet
    ? { ticks: (ticks * tuplet.normal) / tuplet.actual, value, dotCount, tuplet }
    : { ticks, value, dotCount };
}

const PLAIN_DURATIONS = new Map(
  NOTE_VALUES.flatMap((value) => DOT_COUNTS.map((dotCount) => createDuration(value, dotCount))).map(
    (duration) => [duration.ticks, duration],
  ),
);

/** Returns the single note value, with at most two dots, that lasts `ticks`. */
export function findPlainDuration(ticks: Ticks): Duration | undefined {
  return PLAIN_DURATIONS.get(ticks);
}

/** Returns the length of one complete group of `tuplet`. */
export function getTupletTicks(tuplet: Tuplet): Ticks {
  return tuplet.normal * getValueTicks(tuplet.unit);
}
