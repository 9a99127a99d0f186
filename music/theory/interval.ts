import * as TonalInterval from "@tonaljs/interval";

import { getItem } from "../arrays";
import {
  createNaturalPitch,
  getDiatonicIndex,
  getMidiNumber,
  getPitchClass,
  type Pitch,
  type PitchClass,
  SEMITONES_PER_OCTAVE,
  STEPS_PER_OCTAVE,
} from "./pitch";

/** A spelled, directed interval: a rising major third is 2 steps and 4 semitones. */
export interface Interval {
  readonly steps: number;
  readonly semitones: number;
}

export const AUGMENTED_UNISON: Interval = { steps: 0, semitones: 1 };
export const MINOR_SECOND: Interval = { steps: 1, semitones: 1 };
export const MAJOR_SECOND: Interval = { steps: 1, semitones: 2 };
export const MINOR_THIRD: Interval = { steps: 2, semitones: 3 };
export const MAJOR_THIRD: Interval = { steps: 2, semitones: 4 };
export const DIMINISHED_FIFTH: Interval = { steps: 4, semitones: 6 };
export const PERFECT_FIFTH: Interval = { steps: 4, semitones: 7 };
export const AUGMENTED_FIFTH: Interval = { steps: 4, semitones: 8 };
export const DIMINISHED_SEVENTH: Interval = { steps: 6, semitones: 9 };
export const MINOR_SEVENTH: Interval = { steps: 6, semitones: 10 };
export const PERFECT_UNISON: Interval = { steps: 0, semitones: 0 };

/** The size of the major or perfect interval of each step count, which is the major scale. */
export const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

/** Parses a name such as `M3`, or `P-4` for a falling fourth. */
export function parseInterval(name: string): Interval {
  const { empty, num, semitones } = TonalInterval.get(name);
  if (empty) {
    throw new SyntaxError(`name="${name}" is not an interval name`);
  }
  return { steps: num - Math.sign(num), semitones };
}

export function getInterval(from: Pitch, to: Pitch): Interval {
  return {
    steps: getDiatonicIndex(to) - getDiatonicIndex(from),
    semitones: getMidiNumber(to) - getMidiNumber(from),
  };
}

/** Removes direction and octaves: a falling twelfth becomes a fifth, an octave a unison. */
export function simplifyInterval({ steps, semitones }: Interval): Interval {
  const direction = Math.sign(steps || semitones);
  const octaveCount = Math.floor((steps * direction) / STEPS_PER_OCTAVE);
  return {
    steps: Math.abs(steps) % STEPS_PER_OCTAVE,
    semitones: semitones * direction - octaveCount * SEMITONES_PER_OCTAVE,
  };
}

export function isSameInterval(first: Interval, second: Interval): boolean {
  return first.steps === second.steps && first.semitones === second.semitones;
}

/** Returns whether `interval` is `size`, downward. */
export function isFallOf(interval: Interval, size: Interval): boolean {
  return interval.steps === -size.steps && interval.semitones === -size.semitones;
}

export function isAugmented(interval: Interval): boolean {
  const { steps, semitones } = simplifyInterval(interval);
  return semitones > getItem(MAJOR_SCALE_SEMITONES, steps);
}

export function transposePitch(pitch: Pitch, interval: Interval): Pitch {
  const natural = createNaturalPitch(getDiatonicIndex(pitch) + interval.steps);
  const alter = getMidiNumber(pitch) + interval.semitones - getMidiNumber(natural);
  return { step: natural.step, alter, octave: natural.octave };
}

export function transposePitchClass({ step, alter }: PitchClass, interval: Interval): PitchClass {
  return getPitchClass(transposePitch({ step, alter, octave: 4 }, interval));
}
