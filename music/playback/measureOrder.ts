import { getItem } from "../arrays";
import type { Ticks } from "../score/duration";
import type { Measure } from "../score/model";

/** Bounds the performance of a section that has an absurd number of endings. */
const MAX_PASS_COUNT = 9;

interface RepeatSection {
  /** The measures that every pass plays. */
  readonly commonIndices: number[];
  /** The measures of the current volta bracket. */
  readonly endingIndices: number[];
  readonly passCount: number;
}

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
  let section = createSection();

  measures.forEach(({ startsRepeat, endBarline, endingNumbers }, index) => {
    const followsLastEnding = !endingNumbers && measures[index - 1]?.endingNumbers;
    if (startsRepeat || followsLastEnding || section.passCount >= MAX_PASS_COUNT) {
      section = createSection();
    }
    const { commonIndices, endingIndices } = section;
    playedIndices.push(index);
    (endingNumbers ? endingIndices : commonIndices).push(index);
    if (endBarline !== "repeat") {
      return;
    }
    const repeatCount = endingNumbers?.length ?? 1;
    playedIndices.push(...commonIndices);
    for (let repeatIndex = 1; repeatIndex < repeatCount; repeatIndex++) {
      playedIndices.push(...endingIndices, ...commonIndices);
    }
    const passCount = section.passCount + repeatCount;
    section = endingNumbers ? { commonIndices, endingIndices: [], passCount } : createSection();
  });
  return playedIndices;
}

function createSection(): RepeatSection {
  return { commonIndices: [], endingIndices: [], passCount: 1 };
}
