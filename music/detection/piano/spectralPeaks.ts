import { computeMedian } from "../../arrays";
import { convertPowerToDb, interpolatePeak } from "../signal";
import { SAMPLE_RATE_HZ, SpectrumAnalyzer } from "./spectrum";

export const DYNAMIC_RANGE_DB = 60;

const FFT_SIZE = 8_192;
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FFT_SIZE;
const FLOOR_BLOCK_SIZE = 64;
/** 9 dB over the local noise floor. */
const MIN_PEAK_TO_FLOOR_RATIO = 8;
/** Noise has small random peaks; a played note has one at least 10 dB higher still. */
const TONAL_PEAK_RATIO = 10;
/** A Hann window's side lobes are 31 dB below their peak, a few bins from it. */
const SIDE_LOBE = { binCount: 7, powerRatio: 500 };

export interface SpectralPeak {
  readonly frequencyHz: number;
  /** Relative to the strongest peak. */
  readonly levelDb: number;
  /** Relative to the same frequency before the attack: negative for a note that only decays. */
  readonly riseDb: number;
}

/** The sound after an attack, and the sound just before it. */
export interface Attack {
  readonly samples: Float32Array;
  readonly precedingSamples: Float32Array;
}

let analyzer: SpectrumAnalyzer | undefined;

/** Returns the peaks of the sound after `attack`, in order of frequency. */
export function findSpectralPeaks(attack: Attack): SpectralPeak[] {
  analyzer ??= new SpectrumAnalyzer(FFT_SIZE);
  const powers = analyzer.computePowers(attack.samples);
  const precedingPowers = analyzer.computePowers(attack.precedingSamples);
  const getLevelDb = (bin: number): number => convertPowerToDb(powers[bin] ?? 0);

  const peaks = findPeakBins(powers).map((bin) => {
    const { offset, value } = interpolatePeak(
      getLevelDb(bin - 1),
      getLevelDb(bin),
      getLevelDb(bin + 1),
    );
    const precedingDb = convertPowerToDb(getMaxPower(precedingPowers, bin, 1));
    return {
      frequencyHz: (bin + offset) * BIN_WIDTH_HZ,
      levelDb: value,
      riseDb: value - precedingDb,
    };
  });
  const maxLevelDb = Math.max(...peaks.map((peak) => peak.levelDb));
  return peaks
    .map((peak) => ({ ...peak, levelDb: peak.levelDb - maxLevelDb }))
    .filter((peak) => peak.levelDb > -DYNAMIC_RANGE_DB);
}

function findPeakBins(powers: Float32Array): number[] {
  const bins: number[] = [];
  let minPower = 0;
  let isTonal = false;
  powers.forEach((power, bin) => {
    if (bin % FLOOR_BLOCK_SIZE === 0) {
      const start = Math.max(0, bin - FLOOR_BLOCK_SIZE / 2);
      minPower =
        MIN_PEAK_TO_FLOOR_RATIO *
        computeMedian(powers.subarray(start, start + 2 * FLOOR_BLOCK_SIZE));
    }
    const isPeak =
      power > minPower &&
      power > (powers[bin - 1] ?? Infinity) &&
      power >= (powers[bin + 1] ?? Infinity);
    if (isPeak && power * SIDE_LOBE.powerRatio > getMaxPower(powers, bin, SIDE_LOBE.binCount)) {
      bins.push(bin);
      isTonal ||= power > TONAL_PEAK_RATIO * minPower;
    }
  });
  return isTonal ? bins : [];
}

function getMaxPower(powers: Float32Array, centerBin: number, radius: number): number {
  const neighbors = powers.subarray(Math.max(0, centerBin - radius), centerBin + radius + 1);
  return neighbors.reduce((max, power) => Math.max(max, power), 0);
}
