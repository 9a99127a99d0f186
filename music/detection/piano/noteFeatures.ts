// The evidence for one candidate note, given the lower notes that were already accepted.
// Every feature is scaled to about -1 to 1.
import { sumBy } from "../../arrays";
import { convertPowerToDb } from "../signal";
import { FITTED_PARTIAL_COUNT, getStrength, type PartialMatch, type StringFit } from "./partials";
import type { SpectralPeak } from "./spectralPeaks";

/** Partials 2 to 6 of a lower note, in semitones: where an upper note hides inside it. */
const HARMONIC_INTERVALS = [12, 19, 24, 28, 31];
const MAX_RISE_DB = 15;
const POWER_RANGE_DB = 15;

interface Explanation {
  /** The mean strength of the lower note's neighbouring partials; far above it, a peak is shared. */
  readonly neighborStrength: number;
  readonly deviation: number;
}

/** The peaks that lower notes account for. */
export type ExplainedPeaks = Map<SpectralPeak, Explanation>;

export function addExplainedPeaks(explainedPeaks: ExplainedPeaks, { partials }: StringFit): void {
  partials.forEach((match, index) => {
    const neighborStrength =
      (getStrength(partials[index - 1] ?? match) + getStrength(partials[index + 1])) / 2;
    if (match && neighborStrength > (explainedPeaks.get(match.peak)?.neighborStrength ?? 0)) {
      explainedPeaks.set(match.peak, { neighborStrength, deviation: match.deviation });
    }
  });
}

export function listNoteFeatures(
  fit: StringFit,
  lowerNotes: readonly StringFit[],
  explainedPeaks: ExplainedPeaks,
): number[] {
  const intervals = lowerNotes.map((lower) => fit.midiNumber - lower.midiNumber);
  const hidingNote = lowerNotes.findLast((lower) =>
    HARMONIC_INTERVALS.includes(fit.midiNumber - lower.midiNumber),
  );
  return [
    (fit.midiNumber - 60) / 24,
    fit.detuningSemitones * 4,
    Math.log2(fit.stiffnessFactor),
    measurePower(fit.partials),
    Number(lowerNotes.length === 0),
    lowerNotes.length / 5,
    1 / (intervals.at(-1) ?? Infinity),
    ...HARMONIC_INTERVALS.map((interval) => Number(intervals.includes(interval))),
    ...(hidingNote ? compareWithHidingNote(fit, hidingNote) : [0, 0, 0, 0]),
    ...fit.partials
      .slice(0, FITTED_PARTIAL_COUNT)
      .flatMap((match) => listPartialFeatures(match, explainedPeaks)),
  ];
}

/** Partials of one string agree in tuning and stiffness; a second string rarely does. */
function compareWithHidingNote(fit: StringFit, hidingNote: StringFit): number[] {
  const ownPeaks = new Set(fit.partials.map((match) => match?.peak));
  const detuningDifference = (fit.detuningSemitones - hidingNote.detuningSemitones) * 8;
  return [
    detuningDifference,
    Math.abs(detuningDifference),
    Math.log2(fit.stiffnessFactor / hidingNote.stiffnessFactor),
    measurePower(hidingNote.partials.filter((match) => !ownPeaks.has(match?.peak))),
  ];
}

function listPartialFeatures(
  match: PartialMatch | undefined,
  explainedPeaks: ExplainedPeaks,
): number[] {
  if (!match) {
    return [0, 0, 0, 0, 0, 0, 0];
  }
  const strength = getStrength(match);
  const explanation = explainedPeaks.get(match.peak);
  const riseDb = Math.max(-MAX_RISE_DB, Math.min(MAX_RISE_DB, match.peak.riseDb));
  return [
    strength,
    Math.sqrt(getPower(match)),
    1 - match.deviation,
    1 - riseDb / MAX_RISE_DB,
    explanation ? 0 : strength,
    explanation ? 3 * (strength - explanation.neighborStrength) : 0,
    explanation?.deviation ?? 0,
  ];
}

function getPower(match: PartialMatch | undefined): number {
  return match ? 10 ** (match.peak.levelDb / 10) : 0;
}

function measurePower(partials: StringFit["partials"]): number {
  return Math.max(-2, convertPowerToDb(sumBy(partials, getPower)) / POWER_RANGE_DB);
}
