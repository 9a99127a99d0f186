import { getItem } from "../arrays";
import type { Ticks } from "../score/duration";
import type { Measure } from "../score/model";

export interface PlayedMeasure {
  readonly measure: Measure;
  readonly measureIndex: number;
  /** From the start of the performance. */
  readonly startTicks: Ticks;
}

/**
 * Returns the measures in the order in which they are played. A repeat is taken once or, under a
 * volta bracket, once for each of the bracket's numbers.
 */
export function listPlayedMeasures(measures: readonly Measure[]): PlayedMeasure[] {
  let nextTicks = 0;
  return listPlayedIndices(measures).map((measureIndex) => {
    const measure = getItem(measures, measureIndex);
    const startTicks = nextTicks;
    nextTicks += measure.ticks;
    return { measure, measureIndex, startTicks };
  });
}

function listPlayedIndices(measures: readonly Measure[]): number[] {
  const playedIndices: number[] = [];
  // The measures that every pass of the current section plays, and those of its current ending.
  let commonIndices: number[] = [];
  let endingIndices: number[] = [];

  measures.forEach(({ startsRepeat, endBarline, endingNumbers }, index) => {
    const followsLastEnding = !endingNumbers && measures[index - 1]?.endingNumbers;
    if (startsRepeat || followsLastEnding) {
      commonIndices = [];
      endingIndices = [];
    }
    playedIndices.push(index);
    (endingNumbers ? endingIndices : commonIndices).push(index);
    if (endBarline !== "repeat") {
      return;
    }
    playedIndices.push(...commonIndices);
    for (let passCount = 1; passCount < (endingNumbers?.length ?? 1); passCount++) {
      playedIndices.push(...endingIndices, ...commonIndices);
    }
    commonIndices = endingNumbers ? commonIndices : [];
    endingIndices = [];
  });
  return playedIndices;
}
