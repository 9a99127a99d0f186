import type { Ticks } from "../score/duration";
import type { Measure } from "../score/model";

export interface PlayedMeasure {
  readonly measure: Measure;
  readonly measureIndex: number;
  /** From the start of the performance. */
  readonly startTicks: Ticks;
}

/** Returns the measures in the order in which they are played; a repeat is taken once. */
export function listPlayedMeasures(measures: readonly Measure[]): PlayedMeasure[] {
  const playedMeasures: PlayedMeasure[] = [];
  let startTicks = 0;
  let repeatStartIndex = 0;

  function playMeasure(measure: Measure, measureIndex: number): void {
    playedMeasures.push({ measure, measureIndex, startTicks });
    startTicks += measure.ticks;
  }

  measures.forEach((measure, measureIndex) => {
    if (measure.startsRepeat) {
      repeatStartIndex = measureIndex;
    }
    playMeasure(measure, measureIndex);
    if (measure.endBarline === "repeat") {
      const section = measures.slice(repeatStartIndex, measureIndex + 1);
      section.forEach((repeated, index) => playMeasure(repeated, repeatStartIndex + index));
      repeatStartIndex = measureIndex + 1;
    }
  });
  return playedMeasures;
}
