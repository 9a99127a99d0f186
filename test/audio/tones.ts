import { getFrequencyHz } from "@/music/theory/frequency";

const VIBRATO_HZ = 5.5;
const VOWEL_HARMONICS = [1, 0.6, 0.4, 0.2, 0.1];

/** `pitches` are MIDI numbers with a fraction, sung legato; `null` is a breath. */
export function synthesizeVoice(
  pitches,
  { sampleRateHz = 22_050, noteSec = 0.9, vibratoSemitones = 0, harmonics = VOWEL_HARMONICS } = {},
) {
  let phase = 0;
  return Float32Array.from({ length: pitches.length * noteSec * sampleRateHz }, (_, index) => {
    const timeSec = index / sampleRateHz;
    const pitch = pitches[Math.floor(timeSec / noteSec)];
    if (!pitch) {
      return 0;
    }
    const frequencyHz = getFrequencyHz(
      pitch + vibratoSemitones * Math.sin(2 * Math.PI * VIBRATO_HZ * timeSec),
    );
    phase += (2 * Math.PI * frequencyHz) / sampleRateHz;
    return harmonics.reduce(
      (sum, gain, order) => sum + 0.1 * gain * Math.sin((order + 1) * phase),
      0,
    );
  });
}

/** Strikes one chord every 0.8 s from 0.3 s on, with the pedal down. */
export function synthesizePiano(chords, { sampleRateHz = 22_050, referenceHz = 440 } = {}) {
  const { exp, sin, sqrt, PI } = Math;
  const samples = createNoise((chords.length * 0.8 + 0.5) * sampleRateHz, 0.001);
  chords.forEach((midiNumbers, chordIndex) => {
    const start = Math.round((0.3 + 0.8 * chordIndex) * sampleRateHz);
    for (const midiNumber of midiNumbers) {
      for (let number = 1; number <= 7; number++) {
        const frequencyHz =
          getFrequencyHz(midiNumber, referenceHz) * number * sqrt(1 + 0.0003 * number ** 2);
        for (let index = start; index < samples.length; index++) {
          const timeSec = (index - start) / sampleRateHz;
          samples[index] +=
            (0.08 / number) *
            exp(-timeSec * (1.2 + number / 4)) *
            sin(2 * PI * frequencyHz * timeSec);
        }
      }
    }
  });
  return samples;
}

export function createNoise(length, gain) {
  let state = 1;
  return Float32Array.from({ length }, () => {
    state = (state * 48_271) % 2_147_483_647;
    return gain * (state / 1_073_741_823 - 1);
  });
}

export function streamSamples(detector, samples, bufferLength = 1_024) {
  for (let start = 0; start < samples.length; start += bufferLength) {
    detector.processSamples(samples.subarray(start, start + bufferLength));
  }
}
