import type { Measure } from "./model";

/** Returns whether two measures carry the same volta numbers, or both none. */
export function isSameEnding(first: Measure, second: Measure | undefined): boolean {
  return first.endingNumbers?.join() === second?.endingNumbers?.join();
}
