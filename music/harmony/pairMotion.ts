// Predicates over two voices at two onsets. They apply no stylistic exception.
import {
  DIMINISHED_FIFTH,
  getInterval,
  type Interval,
  isSameInterval,
  PERFECT_FIFTH,
  simplifyInterval,
} from "../theory/interval";
import { getMidiNumber, isSamePitchClass, type Pitch } from "../theory/pitch";

export interface PairMotion {
  /** The two harmonic intervals, without direction or octaves. */
  readonly firstInterval: Interval;
  readonly secondInterval: Interval;
  /** "oblique" includes two stationary voices; "similar" includes parallel motion. */
  readonly direction: "similar" | "contrary" | "oblique";
  readonly changesPitchClass: boolean;
  /** Without crossing, one voice passes the other's previous pitch. */
  readonly isOverlapping: boolean;
}

export function analyzePairMotion(
  firstUpper: Pitch,
  firstLower: Pitch,
  secondUpper: Pitch,
  secondLower: Pitch,
): PairMotion {
  const firstInterval = getInterval(firstLower, firstUpper);
  const secondInterval = getInterval(secondLower, secondUpper);
  const upperSemitones = getMidiNumber(secondUpper) - getMidiNumber(firstUpper);
  const lowerSemitones = getMidiNumber(secondLower) - getMidiNumber(firstLower);
  const hasCrossing = firstInterval.semitones < 0 || secondInterval.semitones < 0;
  const passesPreviousPitch = Math.max(lowerSemitones, -upperSemitones) > firstInterval.semitones;
  return {
    firstInterval: simplifyInterval(firstInterval),
    secondInterval: simplifyInterval(secondInterval),
    direction: classifyDirection(upperSemitones, lowerSemitones),
    changesPitchClass: !isSamePitchClass(firstUpper, secondUpper),
    isOverlapping: passesPreviousPitch && !hasCrossing,
  };
}

export function isCrossing(upper: Pitch, lower: Pitch): boolean {
  return getMidiNumber(upper) < getMidiNumber(lower);
}

/** Returns whether both voices move from one `interval` to another, contrary motion included. */
export function isConsecutive(motion: PairMotion, interval: Interval): boolean {
  return (
    isSameInterval(motion.firstInterval, interval) &&
    isSameInterval(motion.secondInterval, interval) &&
    motion.direction !== "oblique" &&
    motion.changesPitchClass
  );
}

/** Returns whether the voices reach `interval` from another interval in similar motion. */
export function isDirect(motion: PairMotion, interval: Interval): boolean {
  return (
    motion.direction === "similar" &&
    isSameInterval(motion.secondInterval, interval) &&
    !isSameInterval(motion.firstInterval, interval)
  );
}

/** Returns whether a diminished fifth becomes a perfect one in similar motion. */
export function isUnequalFifths(motion: PairMotion): boolean {
  return isDirect(motion, PERFECT_FIFTH) && isSameInterval(motion.firstInterval, DIMINISHED_FIFTH);
}

function classifyDirection(
  upperSemitones: number,
  lowerSemitones: number,
): PairMotion["direction"] {
  const product = upperSemitones * lowerSemitones;
  if (product === 0) {
    return "oblique";
  }
  return product > 0 ? "similar" : "contrary";
}
