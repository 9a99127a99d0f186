const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps a school's phones from retrying together. */
export function computeBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + Math.random())) / 2;
}
