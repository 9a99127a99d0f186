import { getItem } from "../arrays";
import type { Score, ScoreTime } from "./model";
import { getBeatTicks, getFullMeasureTicks } from "./timeSignature";

/** Returns the zero-based beat that contains `time`. A pickup holds the last beats of a measure. */
export function getBeatIndex(score: Score, { measureIndex, offset }: ScoreTime): number {
  const { ticks, timeSignature } = getItem(score.measures, measureIndex);
  const missingTicks =
    measureIndex === 0 ? Math.max(0, getFullMeasureTicks(timeSignature) - ticks) : 0;
  return Math.floor((missingTicks + Math.min(offset, ticks - 1)) / getBeatTicks(timeSignature));
}
