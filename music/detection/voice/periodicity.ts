import { interpolatePeak } from "../signal";

const MIN_CLARITY = 0.6;
const MAX_CLIMB_RATIO = 0.14;
const MIN_CORRELATION_LENGTH = 320;

export interface Periodicity {
  /** In samples. */
  readonly period: number;
  /** The normalised correlation at that period: 1 for a perfectly periodic signal. */
  readonly clarity: number;
}

/**
 * Climbs to the correlation peak nearest to `expectedPeriod`, at the centre of `window`.
 * It evaluates a few lags, so it costs a fraction of a full search.
 */
export function followPeriod(
  window: Float32Array,
  expectedPeriod: number,
): Periodicity | undefined {
  const startLag = Math.round(expectedPeriod);
  let lag = startLag;
  let before = correlate(window, lag - 1);
  let middle = correlate(window, lag);
  let after = correlate(window, lag + 1);

  while (before > middle || after > middle) {
    if (Math.abs(lag - startLag) > startLag * MAX_CLIMB_RATIO) {
      return undefined;
    }
    if (after > before) {
      lag++;
      [before, middle, after] = [middle, after, correlate(window, lag + 1)];
    } else {
      lag--;
      [before, middle, after] = [correlate(window, lag - 1), before, middle];
    }
  }
  const { offset, value } = interpolatePeak(before, middle, after);
  return value >= MIN_CLARITY ? { period: lag + offset, clarity: value } : undefined;
}

function correlate(window: Float32Array, lag: number): number {
  const length = Math.min(Math.max(MIN_CORRELATION_LENGTH, 2 * lag), window.length - lag);
  const start = Math.floor((window.length - length - lag) / 2);
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  // The signal is low-pass filtered, so every fourth sample carries all of its information.
  for (let index = start, end = start + length; index < end; index += 4) {
    const first = window[index] ?? 0;
    const second = window[index + lag] ?? 0;
    product += first * second;
    firstEnergy += first * first;
    secondEnergy += second * second;
  }
  return product === 0 ? 0 : product / Math.sqrt(firstEnergy * secondEnergy);
}
