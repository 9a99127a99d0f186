// Piano notes by additive synthesis. Every note draws its own stiffness, spectrum, beating and
// decay from wide ranges, so that the classifier learns no particular instrument.
import { getPartialRatio, getTypicalInharmonicity } from "@/music/detection/piano/partials";
import { SAMPLE_RATE_HZ } from "@/music/detection/piano/spectrum";
import { measureLevelDb } from "@/music/detection/signal";
import { getFrequencyHz } from "@/music/theory/frequency";

import { drawInteger, drawNormal, drawUniform } from "./random";

const NOTE_DURATION_SEC = 2.2;
const MAX_FREQUENCY_HZ = 5_400;
const NORMALIZED_DURATION_SEC = 0.3;

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Tuners stretch the octaves, and no string is exactly in tune. */
export function drawTunedPitch(midiNumber: number): number {
  return midiNumber + (midiNumber - 62) * 0.0025 + drawNormal(0.035);
}

/** Returns a note whose first 300 ms have a level of 0 dB. */
export function synthesizeNote(midiNumber: number): Float32Array {
  const samples = new Float32Array(Math.round(NOTE_DURATION_SEC * SAMPLE_RATE_HZ));
  const fundamentalHz = getFrequencyHz(drawTunedPitch(midiNumber));
  const inharmonicity =
    getTypicalInharmonicity(midiNumber) * 2 ** drawNormal(midiNumber < 55 ? 0.65 : 0.3);
  const strikePosition = drawUniform(0.105, 0.135);
  const slopeDbPerOctave =
    drawUniform(-1, 4) + Math.max(0, midiNumber - 45) * drawUniform(0.02, 0.24);
  const slopeDbPerHz = drawUniform(0.003, 0.015);
  const decayDbPerSec = drawUniform(5, 16) * 2 ** ((midiNumber - 55) / 22);
  const unisonDetuning = drawNormal(0.0012);

  for (let number = 1; ; number++) {
    const frequencyHz = fundamentalHz * getPartialRatio(number, inharmonicity) + drawNormal(0.35);
    if (frequencyHz > MAX_FREQUENCY_HZ) {
      break;
    }
    const levelDb =
      drawNormal(4.5) -
      slopeDbPerOctave * Math.log2(number) -
      slopeDbPerHz * (frequencyHz - fundamentalHz);
    // The hammer barely excites the partials that have a node where it strikes.
    const strikeGain = Math.min(
      1,
      0.1 + 2.2 * Math.abs(Math.sin(Math.PI * number * strikePosition)),
    );
    const gain = convertDbToGain(levelDb) * strikeGain;
    const decay = (decayDbPerSec + frequencyHz / 300) * 2 ** drawNormal(0.5);
    addDecayingSine(samples, frequencyHz, gain, decay);
    addDecayingSine(
      samples,
      frequencyHz * (1 + unisonDetuning),
      gain * drawUniform(0.1, 0.7),
      decay / 2,
    );
  }
  normalizeLevel(samples);
  addResonances(samples, midiNumber);
  return samples;
}

/** The knock of the action, and faint partials that belong to no harmonic series. */
function addResonances(samples: Float32Array, midiNumber: number): void {
  const knockDb = drawUniform(-34, -18) + (midiNumber - 60) * 0.3;
  for (let count = 0; count < 14; count++) {
    addDecayingSine(
      samples,
      50 * 2 ** drawUniform(0, 4.5),
      convertDbToGain(knockDb + drawNormal(5)),
      drawUniform(30, 150),
    );
  }
  for (let count = drawInteger(0, 14); count > 0; count--) {
    addDecayingSine(
      samples,
      drawUniform(100, 4_000),
      convertDbToGain(drawUniform(-60, -32)),
      drawUniform(5, 40),
    );
  }
}

export function normalizeLevel(samples: Float32Array): void {
  const gain = convertDbToGain(
    -measureLevelDb(samples.subarray(0, NORMALIZED_DURATION_SEC * SAMPLE_RATE_HZ)),
  );
  samples.set(samples.map((sample) => sample * gain));
}

function addDecayingSine(
  samples: Float32Array,
  frequencyHz: number,
  gain: number,
  decayDbPerSec: number,
): void {
  const angle = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const radius = convertDbToGain(-decayDbPerSec / SAMPLE_RATE_HZ);
  const feedback = 2 * radius * Math.cos(angle);
  const phase = drawUniform(0, 2 * Math.PI);
  let previous = gain * Math.sin(phase - angle);
  let current = gain * radius * Math.sin(phase);
  for (let index = 0; index < samples.length; index++) {
    samples[index] = (samples[index] ?? 0) + current;
    const next = feedback * current - radius * radius * previous;
    previous = current;
    current = next;
  }
}
