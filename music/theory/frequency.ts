import { SEMITONES_PER_OCTAVE } from "./pitch";

export const STANDARD_REFERENCE_HZ = 440;
export const CENTS_PER_SEMITONE = 100;
/** A4, the note that the reference pitch tunes. */
export const REFERENCE_MIDI_NUMBER = 69;

export function getFrequencyHz(midiNumber: number, referenceHz = STANDARD_REFERENCE_HZ): number {
  return referenceHz * 2 ** ((midiNumber - REFERENCE_MIDI_NUMBER) / SEMITONES_PER_OCTAVE);
}

/** Returns a MIDI number with a fraction: 69.5 is 50 cents above A4. */
export function getMidiPitch(frequencyHz: number, referenceHz = STANDARD_REFERENCE_HZ): number {
  return REFERENCE_MIDI_NUMBER + SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / referenceHz);
}
