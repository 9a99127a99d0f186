// Finds where a second note starts within a run of voiced frames. Counts are in frames of 10 ms.
import { sumBy } from "../../arrays";

export const MIN_NOTE_FRAME_COUNT = 6;

/** The start of a note often slides up to its pitch, and must not be split off. */
const MIN_FIRST_NOTE_FRAME_COUNT = 10;
const MIN_SECOND_NOTE_FRAME_COUNT = 12;
const MIN_STEP_SEMITONES = 0.7;
/** The squared pitch error, in semitones, that a split must remove. Vibrato stays below it. */
const MIN_SPLIT_GAIN = 7;

const DIP_FALL_FRAME_COUNT = 10;
const DIP_RISE_FRAME_COUNT = 3;
const MIN_DIP_FALL_DB = 4;
const MIN_DIP_RISE_DB = 4;
/** A syllable's note starts with its vowel, where the level is within this of its peak. */
const ATTACK_RANGE_DB = 8;
const MAX_ATTACK_FRAME_COUNT = 10;

export interface VoicedFrame {
  readonly timeSec: number;
  readonly pitch: number;
  readonly levelDb: number;
}

/** Returns the index of the split that best fits two constant pitches, if it is clear enough. */
export function findPitchStep(frames: readonly VoicedFrame[]): number | undefined {
  const totalSum = sumBy(frames, (frame) => frame.pitch);
  let best = { index: 0, gain: MIN_SPLIT_GAIN };
  let firstSum = 0;
  frames.forEach(({ pitch }, index) => {
    const secondCount = frames.length - index;
    const step = (totalSum - firstSum) / secondCount - firstSum / index;
    const gain = (step * step * index * secondCount) / frames.length;
    if (
      index >= MIN_FIRST_NOTE_FRAME_COUNT - 1 &&
      gain > best.gain &&
      Math.abs(step) >= MIN_STEP_SEMITONES
    ) {
      best = { index, gain };
    }
    firstSum += pitch;
  });
  const isSettled =
    best.index >= MIN_FIRST_NOTE_FRAME_COUNT &&
    frames.length - best.index >= MIN_SECOND_NOTE_FRAME_COUNT;
  return isSettled ? best.index : undefined;
}

/** Returns the index of a dip in level, such as a consonant makes, that has just been completed. */
export function findLevelDip(frames: readonly VoicedFrame[]): number | undefined {
  const index = frames.length - 1 - DIP_RISE_FRAME_COUNT;
  const dipLevelDb = frames[index]?.levelDb;
  if (dipLevelDb === undefined || index < MIN_NOTE_FRAME_COUNT) {
    return undefined;
  }
  const before = listLevels(frames, Math.max(0, index - DIP_FALL_FRAME_COUNT), index);
  const after = listLevels(frames, index + 1, frames.length);
  const isDip =
    dipLevelDb <= Math.min(...after) &&
    Math.max(...before) - dipLevelDb >= MIN_DIP_FALL_DB &&
    Math.max(...after) - dipLevelDb >= MIN_DIP_RISE_DB;
  return isDip ? index : undefined;
}

/** Returns the index at which the note of `frames` has nearly reached its level. */
export function findAttackEnd(frames: readonly VoicedFrame[]): number {
  const levels = listLevels(frames, 0, MAX_ATTACK_FRAME_COUNT);
  const thresholdDb = Math.max(...levels) - ATTACK_RANGE_DB;
  return levels.findIndex((levelDb) => levelDb >= thresholdDb);
}

function listLevels(frames: readonly VoicedFrame[], start: number, end: number): number[] {
  return frames.slice(start, end).map((frame) => frame.levelDb);
}
