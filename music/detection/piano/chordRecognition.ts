import { scoreFeatures } from "./noteClassifier";
import classifierUnits from "./noteClassifier.generated.json";
import { addExplainedPeaks, type ExplainedPeaks, listNoteFeatures } from "./noteFeatures";
import { fitString, indexPeaks, type StringFit } from "./partials";
import { type Attack, findSpectralPeaks, type SpectralPeak } from "./spectralPeaks";
import { getMidiPitch } from "../../theory/frequency";

/** A1 to C7. */
export const LOWEST_MIDI_NUMBER = 33;
export const HIGHEST_MIDI_NUMBER = 96;
export const MAX_NOTE_COUNT = 6;

/** Below D3 a phone's microphone can lose the fundamental. */
const LOWEST_AUDIBLE_FUNDAMENTAL = 50;
const SECOND_AND_THIRD_PARTIAL_SEMITONES = [12, 19];

/** Returns a positive number to accept the candidate. */
type CandidateScorer = (features: number[], midiNumber: number) => number;

/**
 * Returns the MIDI numbers struck at `attack`, ascending. Candidates are scanned upward, and each
 * accepted note explains its partials away for those above it.
 */
export function recognizeChord(
  attack: Attack,
  referenceHz: number,
  scoreCandidate: CandidateScorer = (features) => scoreFeatures(classifierUnits, features),
): number[] {
  const peaks = findSpectralPeaks(attack);
  const peakIndex = indexPeaks(peaks);
  const explainedPeaks: ExplainedPeaks = new Map();
  const notes: (StringFit & { score: number })[] = [];

  for (const midiNumber of listCandidates(peaks, referenceHz)) {
    const fit = fitString(peakIndex, midiNumber, referenceHz);
    const score = scoreCandidate(listNoteFeatures(fit, notes, explainedPeaks), midiNumber);
    if (score > 0) {
      notes.push({ ...fit, score });
      addExplainedPeaks(explainedPeaks, fit);
    }
  }
  return notes
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_NOTE_COUNT)
    .map((note) => note.midiNumber)
    .sort((first, second) => first - second);
}

function listCandidates(peaks: readonly SpectralPeak[], referenceHz: number): number[] {
  const peakNumbers = new Set(
    peaks.map((peak) => Math.round(getMidiPitch(peak.frequencyHz, referenceHz))),
  );
  const keyCount = HIGHEST_MIDI_NUMBER - LOWEST_MIDI_NUMBER + 1;
  return Array.from({ length: keyCount }, (_, index) => LOWEST_MIDI_NUMBER + index).filter(
    (midiNumber) =>
      peakNumbers.has(midiNumber) ||
      (midiNumber < LOWEST_AUDIBLE_FUNDAMENTAL &&
        SECOND_AND_THIRD_PARTIAL_SEMITONES.every((semitones) =>
          peakNumbers.has(midiNumber + semitones),
        )),
  );
}
