import { getChildText, readInteger, readNumber, requireChild } from "./xmlTree";
import type { XmlElement } from "./xmlTree";
import {
  createDuration,
  type Duration,
  findPlainDuration,
  getValueTicks,
  NOTE_VALUES,
  type NoteValue,
  type Ticks,
  TICKS_PER_QUARTER,
  type Tuplet,
} from "../../../score/duration";
import { createMeasureRest } from "../../../score/events";
import { ImportError } from "../importError";

const MAX_TUPLET_COUNT = 999;
const MAX_DOT_COUNT = 4;
const TRIPLET = { actual: 3, normal: 2 };
const TRIPLET_EIGHTH = createDuration("eighth", 0, { ...TRIPLET, unit: "eighth" });

/** The children of a `<note>` that decide its duration. */
export interface DurationElements {
  duration?: XmlElement;
  type?: XmlElement;
  rest?: XmlElement;
  "time-modification"?: XmlElement;
}

/** Reads a `<duration>` element. */
export function readTicks(element: XmlElement | undefined, ticksPerDivision: number): Ticks {
  if (!element) {
    throw new ImportError("invalidValue", { elementName: "duration" });
  }
  return Math.round(readNumber(element, 0, Number.MAX_SAFE_INTEGER) * ticksPerDivision);
}

/** `statedTicks` decides the length, unless it is only the written length rounded to divisions. */
export function readDuration(
  elements: DurationElements,
  dotCount: number,
  statedTicks: Ticks,
  ticksPerDivision: number,
): Duration {
  const value = parseNoteValue(elements.type?.text.trim());
  if (!value || dotCount > MAX_DOT_COUNT) {
    const isMeasureRest = elements.rest?.attributes.measure === "yes";
    return isMeasureRest ? createMeasureRest(statedTicks).duration : inferDuration(statedTicks);
  }
  const written = createDuration(value, dotCount, readTuplet(elements["time-modification"], value));
  if (written.ticks === statedTicks) {
    return written;
  }
  const isRounded =
    Number.isInteger(written.ticks) && Math.abs(written.ticks - statedTicks) < ticksPerDivision;
  return isRounded
    ? written
    : (findPlainDuration(statedTicks) ?? { ...written, ticks: statedTicks });
}

/** Returns the durations that fill a gap in a voice. A gap inside a tuplet completes its beat. */
export function splitGap(startOffset: Ticks, endOffset: Ticks): Duration[] {
  const firstBeat = Math.ceil(startOffset / TICKS_PER_QUARTER) * TICKS_PER_QUARTER;
  const lastBeat = Math.floor(endOffset / TICKS_PER_QUARTER) * TICKS_PER_QUARTER;
  const isPlain = isSumOfPlainValues(startOffset) && isSumOfPlainValues(endOffset);
  return isPlain || firstBeat > lastBeat
    ? splitTicks(endOffset - startOffset)
    : [firstBeat - startOffset, lastBeat - firstBeat, endOffset - lastBeat].flatMap(splitTicks);
}

function isSumOfPlainValues(ticks: Ticks): boolean {
  return ticks % getValueTicks("1024th") === 0;
}

function splitTicks(ticks: Ticks): Duration[] {
  if (ticks === 0) {
    return [];
  }
  if (ticks === 2 * TRIPLET_EIGHTH.ticks) {
    return [TRIPLET_EIGHTH, TRIPLET_EIGHTH];
  }
  const duration = inferDuration(ticks);
  if (findPlainDuration(ticks) || !isSumOfPlainValues(ticks)) {
    return [duration];
  }
  const first = createDuration(duration.value);
  return [first, ...splitTicks(ticks - first.ticks)];
}

function inferDuration(ticks: Ticks): Duration {
  const plain = findPlainDuration(ticks);
  if (plain) {
    return plain;
  }
  const triplet = findPlainDuration((ticks * TRIPLET.actual) / TRIPLET.normal);
  if (triplet) {
    return { ...triplet, ticks, tuplet: { ...TRIPLET, unit: triplet.value } };
  }
  const value = NOTE_VALUES.find((candidate) => getValueTicks(candidate) <= ticks) ?? "1024th";
  return { ticks, value, dotCount: 0 };
}

function readTuplet(element: XmlElement | undefined, value: NoteValue): Tuplet | undefined {
  if (!element) {
    return undefined;
  }
  const actual = readInteger(requireChild(element, "actual-notes"), 1, MAX_TUPLET_COUNT);
  const normal = readInteger(requireChild(element, "normal-notes"), 1, MAX_TUPLET_COUNT);
  const unit = parseNoteValue(getChildText(element, "normal-type")) ?? value;
  return actual === normal ? undefined : { actual, normal, unit };
}

function parseNoteValue(name: string | undefined): NoteValue | undefined {
  return NOTE_VALUES.includes(name as NoteValue) ? (name as NoteValue) : undefined;
}
