import {
  type Interval,
  isAugmented,
  isFallOf,
  isSameInterval,
  MINOR_SEVENTH,
} from "../../theory/interval";
import { SEMITONES_PER_OCTAVE, STEPS_PER_OCTAVE } from "../../theory/pitch";
import type { Transition } from "../transition";
import { createViolation, type Violation } from "../violation";

export function findAugmentedIntervals({
  chords,
  isRootUnchanged,
  moves,
}: Transition): Violation[] {
  if (!chords || isRootUnchanged) {
    return [];
  }
  return moves
    .filter(({ interval }) => isSecondToSixth(interval) && isAugmented(interval))
    .map((move) => createViolation("augmentedInterval", [move.from, move.to]));
}

export function findExcessiveLeaps({ isRootUnchanged, moves }: Transition): Violation[] {
  return moves
    .filter(({ interval }) => isSeventh(interval) || isBeyondOctave(interval))
    .filter(({ interval }) => !(isRootUnchanged && isMinorSeventh(interval)))
    .map((move) => createViolation("excessiveLeap", [move.from, move.to]));
}

function isSecondToSixth({ steps }: Interval): boolean {
  return steps !== 0 && Math.abs(steps) < MINOR_SEVENTH.steps;
}

function isSeventh({ steps }: Interval): boolean {
  return Math.abs(steps) === MINOR_SEVENTH.steps;
}

function isMinorSeventh(interval: Interval): boolean {
  return isSameInterval(interval, MINOR_SEVENTH) || isFallOf(interval, MINOR_SEVENTH);
}

function isBeyondOctave({ steps, semitones }: Interval): boolean {
  return Math.abs(steps) > STEPS_PER_OCTAVE || Math.abs(semitones) > SEMITONES_PER_OCTAVE;
}
