import type { Measure } from "./model";

/** Returns whether one volta bracket spans two consecutive measures. A repeat sign ends it. */
export function isSameEnding(measure: Measure | undefined, next: Measure | undefined): boolean {
  if (!measure?.endingNumbers || measure.endBarline === "repeat") {
    return false;
  }
  return measure.endingNumbers.join() === next?.endingNumbers?.join();
}
