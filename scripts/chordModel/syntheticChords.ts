// Random chords as a phone in a room would hear them.
import {
  HIGHEST_MIDI_NUMBER,
  LOWEST_MIDI_NUMBER,
  MAX_NOTE_COUNT,
} from "@/music/detection/piano/chordRecognition";
import { ATTACK_WINDOW } from "@/music/detection/piano/pianoDetector";
import type { Attack } from "@/music/detection/piano/spectralPeaks";
import { SAMPLE_RATE_HZ } from "@/music/detection/piano/spectrum";

import { drawBoolean, drawInteger, drawItem, drawUniform } from "./random";
import { convertDbToGain } from "./syntheticPiano";

/** Triads, sevenths, augmented sixths and a ninth, in semitones above the root. */
const CHORD_SHAPES = [
  [0, 4, 7],
  [0, 4, 7],
  [0, 3, 7],
  [0, 3, 7],
  [0, 3, 6],
  [0, 4, 8],
  [0, 4, 7, 10],
  [0, 4, 7, 11],
  [0, 3, 7, 10],
  [0, 3, 6, 10],
  [0, 3, 6, 9],
  [0, 4, 10],
  [0, 4, 6, 10],
  [0, 2, 4, 7, 10],
];
const ONSET_INDEX = ATTACK_WINDOW.precedingCount;

/** `getNote` returns the sound of one key, at a level of 0 dB. */
export function synthesizeAttack(getNote: (midiNumber: number) => Float32Array): {
  attack: Attack;
  midiNumbers: number[];
} {
  const { skippedCount, minCount, fullCount } = ATTACK_WINDOW;
  const heardCount = drawBoolean(0.8) ? fullCount : drawInteger(minCount, fullCount);
  const mix = new Float32Array(ONSET_INDEX + skippedCount + heardCount);
  const midiNumbers = drawBoolean(0.04) ? [] : drawChord();
  midiNumbers.forEach((midiNumber) =>
    mixNote(mix, getNote(midiNumber), drawUniform(-0.015, 0.045), false),
  );

  if (drawBoolean(0.35)) {
    const startSec = drawUniform(-1.5, -0.4);
    const isDamped = drawBoolean(0.5);
    const repeatedNumbers = midiNumbers.filter(() => drawBoolean(0.3));
    new Set([...drawChord(), ...repeatedNumbers]).forEach((midiNumber) =>
      mixNote(mix, getNote(midiNumber), startSec, isDamped || midiNumbers.includes(midiNumber)),
    );
  }
  applyMicrophone(mix);
  const attack = {
    precedingSamples: mix.subarray(0, ONSET_INDEX),
    samples: mix.subarray(ONSET_INDEX + skippedCount),
  };
  return { attack, midiNumbers };
}

function drawChord(): number[] {
  const noteCount = drawInteger(1, MAX_NOTE_COUNT);
  const highestBass = noteCount > 2 && drawBoolean(0.85) ? 62 : HIGHEST_MIDI_NUMBER;
  const bass = drawInteger(LOWEST_MIDI_NUMBER, highestBass);
  const shape = drawItem(CHORD_SHAPES);
  const root = bass - drawItem(shape);
  const isArbitrary = noteCount === 2 || drawBoolean(0.15);
  const lowestInterval = bass < 46 ? 5 : 1;
  const choices = Array.from(
    { length: drawInteger(14, 38) },
    (_, index) => bass + lowestInterval + index,
  ).filter((midiNumber) => isArbitrary || shape.includes((midiNumber - root) % 12));
  const upperNumbers = Array.from({ length: noteCount - 1 }, () => drawItem(choices));
  return [...new Set([bass, ...upperNumbers])].filter(
    (midiNumber) => midiNumber <= HIGHEST_MIDI_NUMBER,
  );
}

function mixNote(
  mix: Float32Array,
  note: Float32Array,
  startSec: number,
  isDampedAtOnset: boolean,
): void {
  const startIndex = ONSET_INDEX + Math.round(startSec * SAMPLE_RATE_HZ);
  const damping = isDampedAtOnset ? convertDbToGain(-drawUniform(80, 300) / SAMPLE_RATE_HZ) : 1;
  let gain = convertDbToGain(drawUniform(-5, 5));
  for (let index = Math.max(0, startIndex); index < mix.length; index++) {
    gain *= index > ONSET_INDEX ? damping : 1;
    mix[index] = (mix[index] ?? 0) + gain * (note[index - startIndex] ?? 0);
  }
}

/** Applies a second-order high-pass filter, then adds noise that is stronger in the bass. */
function applyMicrophone(mix: Float32Array): void {
  const smoothing = (2 * Math.PI * drawUniform(30, 190)) / SAMPLE_RATE_HZ;
  const noiseGain = convertDbToGain(drawUniform(-48, -20));
  let [firstBass, secondBass, rumble] = [0, 0, 0];
  mix.forEach((sample, index) => {
    firstBass += smoothing * (sample - firstBass);
    secondBass += smoothing * (sample - firstBass - secondBass);
    const hiss = drawUniform(-1, 1);
    rumble += 0.06 * (hiss - rumble);
    mix[index] = sample - firstBass - secondBass + noiseGain * (hiss + 8 * rumble);
  });
}
