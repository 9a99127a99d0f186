const SILENCE_POWER = 1e-14;

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power + SILENCE_POWER);
}

/** Returns the mean power of `samples` in dB relative to full scale. */
export function measureLevelDb(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index] ?? 0;
    energy += sample * sample;
  }
  return convertPowerToDb(energy / samples.length);
}

/** Fits a parabola to three equally spaced values; `offset` is from the middle one. */
export function interpolatePeak(
  before: number,
  middle: number,
  after: number,
): { offset: number; value: number } {
  const curvature = before - 2 * middle + after;
  const offset = curvature < 0 ? (before - after) / (2 * curvature) : 0;
  return { offset, value: middle - ((before - after) * offset) / 4 };
}
