import { getItem } from "../arrays";
import { parseInterval, transposePitchClass } from "./interval";
import type { Key, Mode } from "./key";
import {
  computeModulo,
  getChroma,
  getMidiNumber,
  type Pitch,
  type PitchClass,
  SEMITONES_PER_OCTAVE,
} from "./pitch";

/** The commonest tonal spelling of each semitone above the tonic. */
const CHROMATIC_SCALES: Record<Mode, readonly string[]> = {
  major: ["P1", "A1", "M2", "m3", "M3", "P4", "A4", "P5", "m6", "M6", "m7", "M7"],
  minor: ["P1", "m2", "M2", "m3", "M3", "P4", "A4", "P5", "m6", "M6", "m7", "M7"],
};

/** Spells `midiNumber` as the first of `preferredTones` that sounds the same, or else by `key`. */
export function spellMidiNumber(
  midiNumber: number,
  key: Key,
  preferredTones: readonly PitchClass[] = [],
): Pitch {
  const chroma = midiNumber % SEMITONES_PER_OCTAVE;
  const { step, alter } =
    preferredTones.find((tone) => getChroma(tone) === chroma) ?? spellChromaInKey(chroma, key);
  const octave = (midiNumber - getMidiNumber({ step, alter, octave: 0 })) / SEMITONES_PER_OCTAVE;
  return { step, alter, octave };
}

function spellChromaInKey(chroma: number, key: Key): PitchClass {
  const semitones = computeModulo(chroma - getChroma(key.tonic), SEMITONES_PER_OCTAVE);
  const interval = parseInterval(getItem(CHROMATIC_SCALES[key.mode], semitones));
  return transposePitchClass(key.tonic, interval);
}
