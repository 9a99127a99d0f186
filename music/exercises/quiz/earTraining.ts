import type { Schemas } from "@/types/resources";

import { createChordScore, createRangePredicate, listPitches } from "./notation";
import type { ChordSequence, Question } from "./question";
import { createRandom } from "./random";
import { getItem } from "../../arrays";
import { parseInterval, transposePitch } from "../../theory/interval";
import type { Pitch } from "../../theory/pitch";

type EarTrainingPrompt = Schemas["EarTrainingPrompt"];

export type Sonority = EarTrainingPrompt["sonorities"][number];

/** The intervals from the first or lowest note. */
const SONORITY_INTERVALS: Record<Sonority, readonly string[]> = {
  minorSecond: ["m2"],
  majorSecond: ["M2"],
  minorThird: ["m3"],
  majorThird: ["M3"],
  perfectFourth: ["P4"],
  tritone: ["A4"],
  perfectFifth: ["P5"],
  minorSixth: ["m6"],
  majorSixth: ["M6"],
  minorSeventh: ["m7"],
  majorSeventh: ["M7"],
  octave: ["P8"],
  majorTriad: ["M3", "P5"],
  majorTriad6: ["m3", "m6"],
  majorTriad64: ["P4", "M6"],
  minorTriad: ["m3", "P5"],
  minorTriad6: ["M3", "M6"],
  minorTriad64: ["P4", "m6"],
  diminishedTriad: ["m3", "d5"],
  augmentedTriad: ["M3", "A5"],
  dominant7: ["M3", "P5", "m7"],
  dominant65: ["m3", "d5", "m6"],
  dominant43: ["m3", "P4", "M6"],
  dominant42: ["M2", "A4", "M6"],
  major7: ["M3", "P5", "M7"],
  minor7: ["m3", "P5", "m7"],
  halfDiminished7: ["m3", "d5", "m7"],
  diminished7: ["m3", "d5", "d7"],
};

export function createEarQuestions(prompt: EarTrainingPrompt, seed: number): Question[] {
  const { topic, sonorities, questionCount, range, isMelodic } = prompt;
  const random = createRandom(seed);
  const firstPitches = listPitches(range);
  const isInRange = createRangePredicate(range);
  const isDictation = topic === "secondNote";
  const cycle = random.shuffleItems(sonorities);
  const evenlyDistributedSonorities = Array.from({ length: questionCount }, (_, index) =>
    getItem(cycle, index % cycle.length),
  );

  function pickPitches(sonority: Sonority): Pitch[] {
    const direction = isDictation ? random.pickItem([1, -1]) : 1;
    const pitches = spellSonority(sonority, random.pickItem(firstPitches), direction);
    const isLegible = pitches.every((pitch) => isInRange(pitch) && Math.abs(pitch.alter) <= 1);
    return isLegible ? pitches : pickPitches(sonority);
  }

  return random.shuffleItems(evenlyDistributedSonorities).map((sonority): Question => {
    const pitches = pickPitches(sonority);
    const sound = arrangePitches(pitches, isMelodic);
    const score = createChordScore(
      sound.map((_, index) => (index === 0 ? pitches.slice(0, 1) : [])),
    );
    const answerKey = isDictation
      ? { choices: [], expectedPitches: pitches.slice(1) }
      : { choices: sonorities, expectedChoice: sonority, expectedPitches: pitches };
    return { topic, score, sound, ...answerKey };
  });
}

export function createSonoritySound(
  sonority: Sonority,
  lowestPitch: Pitch,
  isMelodic: boolean,
): ChordSequence {
  return arrangePitches(spellSonority(sonority, lowestPitch, 1), isMelodic);
}

/** `direction` is 1 for upward and -1 for downward. */
function spellSonority(sonority: Sonority, firstPitch: Pitch, direction: number): Pitch[] {
  const otherPitches = SONORITY_INTERVALS[sonority]
    .map(parseInterval)
    .map(({ steps, semitones }) =>
      transposePitch(firstPitch, { steps: steps * direction, semitones: semitones * direction }),
    );
  return [firstPitch, ...otherPitches];
}

function arrangePitches(pitches: readonly Pitch[], isMelodic: boolean): ChordSequence {
  return isMelodic ? pitches.map((pitch) => [pitch]) : [pitches];
}
