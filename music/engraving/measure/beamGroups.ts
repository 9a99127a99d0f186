import type { EventLayout } from "./types";
import { getItem } from "../../arrays";
import { getFlagCount, getValueTicks, type Ticks, TICKS_PER_QUARTER } from "../../score/duration";
import type { Measure } from "../../score/model";
import { getBeatTicks, getFullMeasureTicks, type TimeSignature } from "../../score/timeSignature";
import type { EventRange } from "../../score/tuplets";

const EIGHTHS_PER_HALF = 4;

/** Returns the runs of two or more flagged notes that start within one beat group. */
export function findBeamRanges(
  events: readonly EventLayout[],
  { timeSignature, ticks }: Measure,
  isFirstMeasure: boolean,
): EventRange[] {
  const groupTicks = getGroupTicks(timeSignature, events);
  // A pickup ends on the barline, so its beats are counted backward from there.
  const missingTicks = isFirstMeasure ? Math.max(0, getFullMeasureTicks(timeSignature) - ticks) : 0;
  const groupIndices = events.map((layout) =>
    isFlaggedNote(layout) ? Math.floor((layout.offset + missingTicks) / groupTicks) : NaN,
  );
  // In 4/4, four eighths that fill half of the measure share one beam.
  if (timeSignature.numerator === 4 && timeSignature.denominator === 4) {
    events.forEach(({ offset }, index) => {
      const end = index + EIGHTHS_PER_HALF;
      const startsHalf = (offset + missingTicks) % getValueTicks("half") === 0;
      if (startsHalf && end <= events.length && events.slice(index, end).every(isPlainEighth)) {
        groupIndices.fill(getItem(groupIndices, index), index, end);
      }
    });
  }

  const ranges: EventRange[] = [];
  let start = 0;
  for (let end = 1; end <= events.length; end++) {
    if (groupIndices[end] !== getItem(groupIndices, start)) {
      if (end - start > 1) {
        ranges.push({ start, end });
      }
      start = end;
    }
  }
  return ranges;
}

function isFlaggedNote({ event }: EventLayout): boolean {
  return event.notes.length > 0 && getFlagCount(event.duration.value) > 0;
}

function isPlainEighth({ event }: EventLayout): boolean {
  const { ticks, value } = event.duration;
  return event.notes.length > 0 && value === "eighth" && ticks === getValueTicks(value);
}

function getGroupTicks(timeSignature: TimeSignature, events: readonly EventLayout[]): Ticks {
  const beatTicks = getBeatTicks(timeSignature);
  const isSimpleMetre = beatTicks * timeSignature.numerator === getFullMeasureTicks(timeSignature);
  if (isSimpleMetre && beatTicks < TICKS_PER_QUARTER) {
    // 3/8 is beamed as one group; 5/8 and 7/8 in pairs.
    return timeSignature.numerator === 3 ? 3 * beatTicks : 2 * beatTicks;
  }
  const hasShortNotes = events.some(({ event }) => event.duration.ticks < getValueTicks("eighth"));
  const isLongBeat = beatTicks % TICKS_PER_QUARTER === 0;
  return isLongBeat && hasShortNotes ? TICKS_PER_QUARTER : beatTicks;
}
