// Any multiple of the true period also correlates well, so a shorter period gets the benefit of
// the doubt, and more so in a noisy frame.
import { followPeriod, type Periodicity } from "./periodicity";

/** The longer period wins only if its noise, times `ratio` plus `margin`, is below the other's. */
const TO_LONGER_PERIOD = { ratio: 5, margin: 0.03 };
const TO_SHORTER_PERIOD = { ratio: 3, margin: 0.005 };
const AFTER_OCTAVE_DROP = { ratio: 10, margin: 0 };
const MIN_OCTAVE_DROP_RATIO = 1.75;

export function isBetterPeriod(candidate: Periodicity, current: Periodicity | undefined): boolean {
  if (!current) {
    return true;
  }
  return candidate.period < current.period - 1
    ? !isClearlyCleaner(current, candidate, TO_SHORTER_PERIOD)
    : isClearlyCleaner(candidate, current, TO_LONGER_PERIOD);
}

/** A rough voice has subharmonics, so a sudden drop of an octave needs strong evidence. */
export function correctOctaveDrop(
  window: Float32Array,
  found: Periodicity,
  recentPeriod: number,
): Periodicity {
  if (found.period < recentPeriod * MIN_OCTAVE_DROP_RATIO) {
    return found;
  }
  const octaveAbove = followPeriod(window, found.period / 2);
  return !octaveAbove || isClearlyCleaner(found, octaveAbove, AFTER_OCTAVE_DROP)
    ? found
    : octaveAbove;
}

function isClearlyCleaner(
  longer: Periodicity,
  shorter: Periodicity,
  { ratio, margin }: { ratio: number; margin: number },
): boolean {
  return (1 - longer.clarity) * ratio + margin < 1 - shorter.clarity;
}
