import { getItem } from "../arrays";

export const STEPS = ["C", "D", "E", "F", "G", "A", "B"] as const;
export const STEPS_PER_OCTAVE = 7;
export const SEMITONES_PER_OCTAVE = 12;

export type Step = (typeof STEPS)[number];

/** A spelled note name. `alter` is in semitones: 1 is a sharp, -2 a double flat. */
export interface PitchClass {
  readonly step: Step;
  readonly alter: number;
}

/** C4 is middle C. The octave follows the step, so Cb4 sounds as B3. */
export interface Pitch extends PitchClass {
  readonly octave: number;
}

const STEP_INDICES: Record<Step, number> = { C: 0, D: 1, E: 2, F: 3, G: 4, A: 5, B: 6 };
const STEP_SEMITONES: Record<Step, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const PITCH_PATTERN = /^([A-G])(#*|b*)(-?\d+)$/;

/** Returns the remainder with the sign of `divisor`, unlike `%`. */
export function computeModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** Returns the semitones of a run of `#` or of `b`. */
export function parseAlter(accidentals: string): number {
  return accidentals.startsWith("b") ? -accidentals.length : accidentals.length;
}

export function formatAlter(alter: number): string {
  return alter < 0 ? "b".repeat(-alter) : "#".repeat(alter);
}

/** Parses a scientific pitch name such as `F#4` or `Bbb2`. */
export function parsePitch(name: string): Pitch {
  const [, step, accidentals = "", octave] = PITCH_PATTERN.exec(name) ?? [];
  if (!step) {
    throw new SyntaxError(`name="${name}" is not a scientific pitch name`);
  }
  return { step: step as Step, alter: parseAlter(accidentals), octave: Number(octave) };
}

export function formatPitchClass({ step, alter }: PitchClass): string {
  return step + formatAlter(alter);
}

export function formatPitch(pitch: Pitch): string {
  return formatPitchClass(pitch) + pitch.octave;
}

export function getPitchClass({ step, alter }: PitchClass): PitchClass {
  return { step, alter };
}

export function getMidiNumber(pitch: Pitch): number {
  return (pitch.octave + 1) * SEMITONES_PER_OCTAVE + STEP_SEMITONES[pitch.step] + pitch.alter;
}

/** Returns the sounding pitch class, from 0 (C) to 11 (B). */
export function getChroma({ step, alter }: PitchClass): number {
  return computeModulo(STEP_SEMITONES[step] + alter, SEMITONES_PER_OCTAVE);
}

/** Returns the number of steps above C0, which decides the position on a staff. */
export function getDiatonicIndex(pitch: Pitch): number {
  return pitch.octave * STEPS_PER_OCTAVE + STEP_INDICES[pitch.step];
}

export function createNaturalPitch(diatonicIndex: number): Pitch {
  const step = getItem(STEPS, computeModulo(diatonicIndex, STEPS_PER_OCTAVE));
  return { step, alter: 0, octave: Math.floor(diatonicIndex / STEPS_PER_OCTAVE) };
}

/** Compares spellings: F sharp is not G flat. An absent pitch class equals nothing. */
export function isSamePitchClass(first: PitchClass, second: PitchClass | undefined): boolean {
  return first.step === second?.step && first.alter === second.alter;
}

export function isSamePitch(first: Pitch, second: Pitch): boolean {
  return first.octave === second.octave && isSamePitchClass(first, second);
}
