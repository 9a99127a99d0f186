/** Stored with each attempt. Increase it when a change can give the same answer another score. */
export const GRADER_VERSION = 1;

export const MAX_SCORE = 100;

/** Returns the percentage of correct items, with halves rounded upward. */
export function computeScore(correctItemCount: number, errorItemCount: number): number {
  return Math.round((MAX_SCORE * correctItemCount) / (correctItemCount + errorItemCount));
}
