// The evidence for one candidate note, given the lower notes that were already accepted.
import { FITTED_PARTIAL_COUNT, getStrength, type StringFit } from "./partials";
import type { SpectralPeak } from "./spectralPeaks";

/** Partials 2 to 6 of a lower note, in semitones: where an upper note hides inside it. */
const HARMONIC_INTERVALS = [12, 19, 24, 28, 31];
const MAX_RISE_DB = 15;

/**
 * For each peak that a lower note accounts for, the mean strength of that note's two neighbouring
 * partials. A peak well above it suggests a second note.
 */
export type ExplainedPeaks = Map<SpectralPeak, number>;

export function addExplainedPeaks(explainedPeaks: ExplainedPeaks, { partials }: StringFit): void {
  partials.forEach((match, index) => {
    if (match) {
      const neighborStrength =
        (getStrength(partials[index - 1] ?? match) + getStrength(partials[index + 1])) / 2;
      explainedPeaks.set(
        match.peak,
        Math.max(neighborStrength, explainedPeaks.get(match.peak) ?? 0),
      );
    }
  });
}

/** Every feature is scaled to about -1 to 1. */
export function listNoteFeatures(
  fit: StringFit,
  lowerNotes: readonly StringFit[],
  explainedPeaks: ExplainedPeaks,
): number[] {
  const intervals = lowerNotes.map((lower) => fit.midiNumber - lower.midiNumber);
  const harmonicSource = lowerNotes.findLast((lower) =>
    HARMONIC_INTERVALS.includes(fit.midiNumber - lower.midiNumber),
  );
  const features = [
    (fit.midiNumber - 60) / 24,
    fit.detuningSemitones * 4,
    Math.abs(fit.detuningSemitones) * 4,
    Math.log2(fit.stiffnessFactor),
    harmonicSource ? (fit.detuningSemitones - harmonicSource.detuningSemitones) * 4 : 0,
    Number(lowerNotes.length === 0),
    lowerNotes.length / 5,
    1 / (intervals.at(-1) ?? Infinity),
    ...HARMONIC_INTERVALS.map((interval) => Number(intervals.includes(interval))),
  ];
  for (const match of fit.partials.slice(0, FITTED_PARTIAL_COUNT)) {
    const explainedStrength = match && explainedPeaks.get(match.peak);
    const riseDb = Math.max(-MAX_RISE_DB, Math.min(MAX_RISE_DB, match?.peak.riseDb ?? MAX_RISE_DB));
    features.push(
      getStrength(match),
      explainedStrength === undefined ? getStrength(match) : 0,
      explainedStrength ?? 0,
      match ? 1 - match.deviation : 0,
      (MAX_RISE_DB - riseDb) / MAX_RISE_DB,
    );
  }
  return features;
}
