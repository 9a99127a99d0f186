import { CENTS_PER_SEMITONE, getFrequencyHz, REFERENCE_MIDI_NUMBER } from "../theory/frequency";
import { computeCentsOffset } from "./voice/intonation";

export const MIN_REFERENCE_HZ = 415;
export const MAX_REFERENCE_HZ = 446;

/**
 * Returns the reference at which `pitch`, measured against `referenceHz`, is an A of any octave.
 * Returns undefined if that reference is outside the allowed range.
 */
export function calibrateReference(pitch: number, referenceHz: number): number | undefined {
  const semitones = computeCentsOffset(pitch, REFERENCE_MIDI_NUMBER) / CENTS_PER_SEMITONE;
  const calibratedHz = Math.round(getFrequencyHz(REFERENCE_MIDI_NUMBER + semitones, referenceHz));
  return calibratedHz >= MIN_REFERENCE_HZ && calibratedHz <= MAX_REFERENCE_HZ
    ? calibratedHz
    : undefined;
}
