// Matches spectral peaks to the partials of one piano string.
import { DYNAMIC_RANGE_DB, type SpectralPeak } from "./spectralPeaks";
import { SAMPLE_RATE_HZ } from "./spectrum";
import { sumBy } from "../../arrays";
import { getFrequencyHz } from "../../theory/frequency";

export const FITTED_PARTIAL_COUNT = 14;

const TRACKED_PARTIAL_COUNT = 30;
/** A coarse search, then a fine one around its result. Detunings are in semitones. */
const SEARCH_GRIDS = [
  {
    stiffnessRatios: [1, 0.7, 1.4, 0.48, 2, 2.8],
    detuningOffsets: [0, 0.06, -0.06, 0.12, -0.12, 0.19, -0.19, 0.27, -0.27],
  },
  {
    stiffnessRatios: [1, 0.93, 1.07, 0.86, 1.15],
    detuningOffsets: [0, 0.013, -0.013, 0.027, -0.027],
  },
];
/** A peak matches a partial within this many hertz plus this fraction of its frequency. */
const TOLERANCE = { hz: 1.5, ratio: 0.005 };

export interface PartialMatch {
  readonly peak: SpectralPeak;
  /** The distance from the predicted frequency, as a fraction of the tolerance. */
  readonly deviation: number;
}

export interface StringFit {
  readonly midiNumber: number;
  readonly detuningSemitones: number;
  readonly stiffnessFactor: number;
  /** Index 0 is the fundamental. */
  readonly partials: readonly (PartialMatch | undefined)[];
}

/** For each whole frequency in hertz, the peak that matches it best. */
type PeakIndex = readonly (PartialMatch | undefined)[];

export function indexPeaks(peaks: readonly SpectralPeak[]): PeakIndex {
  const index = new Array<PartialMatch | undefined>(Math.ceil(SAMPLE_RATE_HZ / 2)).fill(undefined);
  for (const peak of peaks) {
    const toleranceHz = getToleranceHz(peak);
    const endHz = Math.min(index.length, peak.frequencyHz + toleranceHz);
    for (let hz = Math.max(0, Math.ceil(peak.frequencyHz - toleranceHz)); hz < endHz; hz++) {
      const match = matchPeak(peak, hz);
      if (getMatchWeight(match) > getMatchWeight(index[hz])) {
        index[hz] = match;
      }
    }
  }
  return index;
}

/** The inharmonicity coefficient B of a typical piano, which rises toward the treble. */
export function getTypicalInharmonicity(midiNumber: number): number {
  return 0.00009 + 0.00023 * Math.exp((midiNumber - 60) / 10);
}

/** A stiff string's partials are sharper than whole multiples of its fundamental. */
export function getPartialRatio(partialNumber: number, inharmonicity: number): number {
  return partialNumber * Math.sqrt(1 + inharmonicity * (partialNumber * partialNumber - 1));
}

/** Returns the tuning and stiffness with which the string of `midiNumber` best fits the peaks. */
export function fitString(index: PeakIndex, midiNumber: number, referenceHz: number): StringFit {
  let best = { weight: -1, detuningSemitones: 0, fundamentalHz: 0, stiffnessFactor: 1 };
  for (const grid of SEARCH_GRIDS) {
    const center = best;
    for (const stiffnessFactor of grid.stiffnessRatios.map(
      (ratio) => center.stiffnessFactor * ratio,
    )) {
      const ratios = listPartialRatios(midiNumber, stiffnessFactor, FITTED_PARTIAL_COUNT);
      for (const offset of grid.detuningOffsets) {
        const detuningSemitones = center.detuningSemitones + offset;
        const fundamentalHz = getFrequencyHz(midiNumber + detuningSemitones, referenceHz);
        const weight = sumBy(ratios, (ratio) =>
          getMatchWeight(index[Math.round(ratio * fundamentalHz)]),
        );
        if (weight > best.weight) {
          best = { weight, detuningSemitones, fundamentalHz, stiffnessFactor };
        }
      }
    }
  }
  const { detuningSemitones, fundamentalHz, stiffnessFactor } = best;
  const partials = listPartialRatios(midiNumber, stiffnessFactor, TRACKED_PARTIAL_COUNT).map(
    (ratio) => {
      const peak = index[Math.round(ratio * fundamentalHz)]?.peak;
      return peak && matchPeak(peak, ratio * fundamentalHz);
    },
  );
  return { midiNumber, detuningSemitones, stiffnessFactor, partials };
}

function getToleranceHz(peak: SpectralPeak): number {
  return TOLERANCE.hz + TOLERANCE.ratio * peak.frequencyHz;
}

function matchPeak(peak: SpectralPeak, frequencyHz: number): PartialMatch {
  return { peak, deviation: Math.abs(frequencyHz - peak.frequencyHz) / getToleranceHz(peak) };
}

/** Returns 1 for the strongest peak, falling to 0 for none. */
export function getStrength(match: PartialMatch | undefined): number {
  return match ? 1 + match.peak.levelDb / DYNAMIC_RANGE_DB : 0;
}

function getMatchWeight(match: PartialMatch | undefined): number {
  return match ? getStrength(match) * (1 - match.deviation) : 0;
}

function listPartialRatios(midiNumber: number, stiffnessFactor: number, count: number): number[] {
  const inharmonicity = stiffnessFactor * getTypicalInharmonicity(midiNumber);
  return Array.from({ length: count }, (_, index) => getPartialRatio(index + 1, inharmonicity));
}
