import { getItem } from "../arrays";
import {
  AUGMENTED_FIFTH,
  DIMINISHED_FIFTH,
  DIMINISHED_SEVENTH,
  type Interval,
  MAJOR_THIRD,
  MINOR_SEVENTH,
  MINOR_THIRD,
  parseInterval,
  PERFECT_FIFTH,
  transposePitchClass,
} from "./interval";
import { getScaleDegree, type Key } from "./key";
import type { PitchClass } from "./pitch";
import {
  type ChordName,
  type ChordQuality,
  parseRomanNumeral,
  type RomanNumeral,
} from "./romanNumeral";

/** A Roman numeral spelled in a key. */
export interface Chord {
  readonly label: string;
  readonly numeral: RomanNumeral;
  readonly key: Key;
  /** The members in stacked thirds, so that `tones[numeral.inversion]` is the bass. */
  readonly tones: readonly PitchClass[];
  readonly bass: PitchClass;
  /** The functional root: the dominant for `Cad64`, raised degree 4 for an augmented sixth. */
  readonly root: PitchClass;
  /** The third of V or the root of vii, secondary chords included. */
  readonly leadingTone: PitchClass | undefined;
  readonly seventh: PitchClass | undefined;
  /** Lowered degree 6; set for augmented sixth chords only. */
  readonly loweredSixth: PitchClass | undefined;
}

const TRIAD_INTERVALS: Record<ChordQuality, readonly Interval[]> = {
  major: [MAJOR_THIRD, PERFECT_FIFTH],
  minor: [MINOR_THIRD, PERFECT_FIFTH],
  diminished: [MINOR_THIRD, DIMINISHED_FIFTH],
  halfDiminished: [MINOR_THIRD, DIMINISHED_FIFTH],
  augmented: [MAJOR_THIRD, AUGMENTED_FIFTH],
};

/** Intervals above the tonic, in stacked thirds. */
const CHROMATIC_CHORD_INTERVALS: Record<Exclude<ChordName, "Cad">, readonly string[]> = {
  N: ["m2", "P4", "m6"],
  It: ["A4", "m6", "P1"],
  Fr: ["M2", "A4", "m6", "P1"],
  Ger: ["A4", "m6", "P1", "m3"],
  Sw: ["A2", "A4", "m6", "P1"],
};
const AUGMENTED_SIXTH_NAMES: readonly (ChordName | undefined)[] = ["It", "Fr", "Ger", "Sw"];

/** Spells `label` in `key`; returns undefined if `label` names no chord. */
export function findChord(label: string, key: Key): Chord | undefined {
  const numeral = parseRomanNumeral(label);
  if (!numeral) {
    return undefined;
  }
  const localKey = getLocalKey(numeral, key);
  const tones = spellTones(numeral, localKey);
  const bass = tones[numeral.inversion];
  if (!bass) {
    return undefined;
  }
  const isAugmentedSixth = AUGMENTED_SIXTH_NAMES.includes(numeral.name);
  return {
    label,
    numeral,
    key,
    tones,
    bass,
    root: getFunctionalRoot(numeral, localKey) ?? getItem(tones, 0),
    leadingTone: findLeadingTone(numeral, tones),
    seventh: numeral.name ? undefined : tones[3],
    loweredSixth: isAugmentedSixth ? getScaleDegree({ ...localKey, mode: "minor" }, 6) : undefined,
  };
}

export function createChord(label: string, key: Key): Chord {
  const chord = findChord(label, key);
  if (!chord) {
    throw new SyntaxError(`label="${label}" is not a Roman numeral`);
  }
  return chord;
}

/** Returns whether `chord` is built on `degree` of its own key, and not of a tonicised one. */
export function isOnDegree(chord: Chord, degree: number): boolean {
  const { numeral } = chord;
  return numeral.degree === degree && numeral.rootAlter === 0 && !numeral.target;
}

/** Returns whether `chord` is V or V7, in any inversion. */
export function isDominant(chord: Chord): boolean {
  return isOnDegree(chord, 5) && chord.leadingTone !== undefined;
}

export function isRootPosition(chord: Chord): boolean {
  return chord.numeral.inversion === 0;
}

export function isCadentialSixFour(chord: Chord | undefined): boolean {
  return chord?.numeral.name === "Cad";
}

/** Returns the key that `numeral` tonicises, or `key` itself. */
function getLocalKey({ target }: RomanNumeral, key: Key): Key {
  if (!target) {
    return key;
  }
  const tonic = getItem(spellTones(target, getLocalKey(target, key)), 0);
  return { tonic, mode: target.quality === "major" ? "major" : "minor" };
}

function spellTones(numeral: RomanNumeral, key: Key): PitchClass[] {
  if (numeral.name === "Cad") {
    return [1, 3, 5].map((degree) => getScaleDegree(key, degree));
  }
  if (numeral.name) {
    const intervals = CHROMATIC_CHORD_INTERVALS[numeral.name].map(parseInterval);
    return intervals.map((interval) => transposePitchClass(key.tonic, interval));
  }
  const root = spellRoot(numeral, key);
  const intervals = TRIAD_INTERVALS[numeral.quality];
  const triad = [root, ...intervals.map((interval) => transposePitchClass(root, interval))];
  return numeral.hasSeventh ? [...triad, spellSeventh(numeral, root, key)] : triad;
}

function spellRoot({ degree, rootAlter, quality }: RomanNumeral, key: Key): PitchClass {
  if (key.mode === "major" || rootAlter > 0) {
    return getScaleDegree(key, degree, rootAlter);
  }
  if (rootAlter < 0) {
    // A flat is relative to the major scale, so bVI is the same chord in both modes.
    return getScaleDegree({ ...key, mode: "major" }, degree, rootAlter);
  }
  // In minor, lower case selects the raised degrees 6 and 7.
  const isRaised = degree >= 6 && quality !== "major" && quality !== "augmented";
  return getScaleDegree(key, degree, isRaised ? 1 : 0);
}

function spellSeventh(numeral: RomanNumeral, root: PitchClass, key: Key): PitchClass {
  if (numeral.quality === "diminished") {
    return transposePitchClass(root, DIMINISHED_SEVENTH);
  }
  if (numeral.quality === "minor" || numeral.quality === "halfDiminished") {
    return transposePitchClass(root, MINOR_SEVENTH);
  }
  // A chord on a lowered root is borrowed from the minor mode, seventh included.
  const sourceKey: Key = numeral.rootAlter < 0 ? { ...key, mode: "minor" } : key;
  return getScaleDegree(sourceKey, numeral.degree === 1 ? 7 : numeral.degree - 1);
}

function getFunctionalRoot({ name }: RomanNumeral, key: Key): PitchClass | undefined {
  if (name === "Cad") {
    return getScaleDegree(key, 5);
  }
  return AUGMENTED_SIXTH_NAMES.includes(name) ? getScaleDegree(key, 4, 1) : undefined;
}

function findLeadingTone(
  { degree, quality }: RomanNumeral,
  [root, third]: readonly PitchClass[],
): PitchClass | undefined {
  if (degree === 5 && (quality === "major" || quality === "augmented")) {
    return third;
  }
  const isDiminished = quality === "diminished" || quality === "halfDiminished";
  return degree === 7 && isDiminished ? root : undefined;
}
