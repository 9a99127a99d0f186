import { convertPowerToDb } from "../signal";
import { SpectrumAnalyzer } from "./spectrum";

export const ONSET_WINDOW_SIZE = 512;
export const ONSET_HOP_SIZE = 256;

/** Comparing with several frames keeps the beating of a held chord from looking like an attack. */
const REFERENCE_FRAME_COUNT = 5;
const MIN_NEW_MAGNITUDE_RATIO = 0.2;
const MIN_POWER_RISE_DB = 1;
const MIN_POWER_DB = -72;

/** Detects an attack as a sudden share of new energy in the spectrum. */
export class OnsetDetector {
  private readonly analyzer = new SpectrumAnalyzer(ONSET_WINDOW_SIZE);
  private readonly recentFrames: { magnitudes: Float32Array; powerDb: number }[] = [];

  /** Call it with consecutive windows, `ONSET_HOP_SIZE` apart. */
  detectOnset(window: Float32Array): boolean {
    const magnitudes = this.analyzer.computePowers(window).map(Math.sqrt);
    // The latest frame overlaps this one, and may already hold a part of the attack.
    const references = this.recentFrames.slice(0, -1);
    let [power, totalMagnitude, newMagnitude] = [0, 0, 0];
    magnitudes.forEach((magnitude, bin) => {
      const reference = references.reduce(
        (max, frame) => Math.max(max, frame.magnitudes[bin] ?? 0),
        0,
      );
      power += magnitude * magnitude;
      totalMagnitude += magnitude;
      newMagnitude += Math.max(0, magnitude - reference);
    });

    const powerDb = convertPowerToDb(power);
    const powerRiseDb = powerDb - (references.at(-1)?.powerDb ?? Infinity);
    this.recentFrames.push({ magnitudes, powerDb });
    if (this.recentFrames.length > REFERENCE_FRAME_COUNT) {
      this.recentFrames.shift();
    }
    return (
      powerDb > MIN_POWER_DB &&
      powerRiseDb > MIN_POWER_RISE_DB &&
      newMagnitude > MIN_NEW_MAGNITUDE_RATIO * totalMagnitude
    );
  }
}
