import { getItem } from "../arrays";
import type { PlayedMeasure } from "./measureOrder";
import { type Ticks, TICKS_PER_QUARTER } from "../score/duration";

const DEFAULT_QUARTERS_PER_MINUTE = 80;
const SECONDS_PER_MINUTE = 60;
/** Without a tempo mark, a metre that counts half notes moves faster, so that it does not drag. */
const HALF_NOTE_METRE_QUARTERS_PER_MINUTE = 132;

export interface TempoChange {
  readonly startTicks: Ticks;
  readonly startSec: number;
  readonly quartersPerMinute: number;
}

/** Returns the tempo changes in time order. The first is at tick 0. */
export function listTempoChanges(playedMeasures: readonly PlayedMeasure[]): TempoChange[] {
  const countsHalfNotes = playedMeasures[0]?.measure.timeSignature.denominator === 2;
  const initialTempo = countsHalfNotes
    ? HALF_NOTE_METRE_QUARTERS_PER_MINUTE
    : DEFAULT_QUARTERS_PER_MINUTE;
  const temposByTicks = new Map([[0, initialTempo]]);
  for (const { measure, startTicks } of playedMeasures) {
    for (const { offset, quartersPerMinute } of measure.annotations) {
      if (quartersPerMinute) {
        temposByTicks.set(startTicks + offset, quartersPerMinute);
      }
    }
  }

  const changes: TempoChange[] = [];
  for (const [startTicks, quartersPerMinute] of [...temposByTicks].sort(
    ([first], [second]) => first - second,
  )) {
    const startSec = changes.length > 0 ? convertTicksToSeconds(changes, startTicks) : 0;
    changes.push({ startTicks, startSec, quartersPerMinute });
  }
  return changes;
}

export function convertTicksToSeconds(changes: readonly TempoChange[], ticks: Ticks): number {
  const change = changes.findLast(({ startTicks }) => startTicks <= ticks) ?? getItem(changes, 0);
  const quarterCount = (ticks - change.startTicks) / TICKS_PER_QUARTER;
  return change.startSec + (quarterCount * SECONDS_PER_MINUTE) / change.quartersPerMinute;
}
