import { getItem } from "../arrays";
import { type Interval, MAJOR_SCALE_SEMITONES, transposePitchClass } from "./interval";
import { formatPitchClass, getPitchClass, parsePitch, type PitchClass, type Step } from "./pitch";

export type Mode = "major" | "minor";

export interface Key {
  readonly tonic: PitchClass;
  readonly mode: Mode;
}

/** The order of sharps in a key signature; flats take the reverse. */
export const STEPS_BY_FIFTHS: readonly Step[] = ["F", "C", "G", "D", "A", "E", "B"];

const SCALE_SEMITONES: Record<Mode, readonly number[]> = {
  major: MAJOR_SCALE_SEMITONES,
  minor: [0, 2, 3, 5, 7, 8, 10],
};
const SIGNATURE_OFFSETS: Record<Mode, number> = { major: 0, minor: -3 };

/** Parses a key name, whose case is its mode: `Eb` is major, `f#` minor. */
export function parseKey(name: string): Key {
  const step = name.charAt(0).toUpperCase();
  const tonic = getPitchClass(parsePitch(`${step}${name.slice(1)}4`));
  return { tonic, mode: name.startsWith(step) ? "major" : "minor" };
}

export function formatKey({ tonic, mode }: Key): string {
  const name = formatPitchClass(tonic);
  return mode === "major" ? name : name.toLowerCase();
}

export function transposeKey(key: Key, interval: Interval): Key {
  return { tonic: transposePitchClass(key.tonic, interval), mode: key.mode };
}

/** Returns `degree` (1 to 7) of the major or natural minor scale, raised by `alter` semitones. */
export function getScaleDegree(key: Key, degree: number, alter = 0): PitchClass {
  const semitones = getItem(SCALE_SEMITONES[key.mode], degree - 1) + alter;
  return transposePitchClass(key.tonic, { steps: degree - 1, semitones });
}

/** Returns the position on the line of fifths: C is 0, G is 1, B flat is -2. */
function getFifthsIndex({ step, alter }: PitchClass): number {
  return STEPS_BY_FIFTHS.indexOf(step) - 1 + alter * STEPS_BY_FIFTHS.length;
}

/** Returns the key signature as a count of sharps (positive) or flats (negative). */
export function getKeyFifths(key: Key): number {
  return getFifthsIndex(key.tonic) + SIGNATURE_OFFSETS[key.mode];
}

/** Returns the key of `mode` whose signature is `fifths`. */
export function createKey(fifths: number, mode: Mode): Key {
  const stepCount = STEPS_BY_FIFTHS.length;
  const index = fifths - SIGNATURE_OFFSETS[mode] + 1;
  const alter = Math.floor(index / stepCount);
  return { tonic: { step: getItem(STEPS_BY_FIFTHS, index - alter * stepCount), alter }, mode };
}

/** Returns the alteration that a key signature of `fifths` gives to `step`. */
export function getSignatureAlter(fifths: number, step: Step): number {
  const stepCount = STEPS_BY_FIFTHS.length;
  return Math.floor((fifths + stepCount - 1 - STEPS_BY_FIFTHS.indexOf(step)) / stepCount);
}

export function isInKeySignature(pitchClass: PitchClass, key: Key): boolean {
  return pitchClass.alter === getSignatureAlter(getKeyFifths(key), pitchClass.step);
}
