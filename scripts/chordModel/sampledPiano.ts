// Piano notes from the app's own samples, detuned and equalised at random. Needs ffmpeg.
import { execFileSync } from "node:child_process";
import path from "node:path";

import { SAMPLE_RATE_HZ } from "@/music/detection/piano/spectrum";
import { Resampler } from "@/music/detection/resampler";

import { ROOT_DIRECTORY } from "../commands";
import { drawInteger, drawNormal, drawUniform } from "./random";
import { drawTunedPitch, normalizeLevel } from "./syntheticPiano";

const SOURCE_RATE_HZ = 32_000;
const SAMPLE_SPACING_SEMITONES = 3;
const REFLECTION_COUNT = 4;

const decodedSamples = new Map<number, Float32Array>();

export function resampleNote(midiNumber: number): Float32Array {
  const sourceNumber =
    SAMPLE_SPACING_SEMITONES *
    Math.round((midiNumber + drawInteger(-4, 4)) / SAMPLE_SPACING_SEMITONES);
  const speed = 2 ** ((drawTunedPitch(midiNumber) - sourceNumber) / 12);
  const samples = new Resampler(SOURCE_RATE_HZ * speed, SAMPLE_RATE_HZ, 4_800).resampleBuffer(
    decodeSample(sourceNumber),
  );

  // A softer touch is darker.
  const smoothing = drawUniform(0.15, 1);
  samples.forEach((sample, index) => {
    samples[index] = smoothing * sample + (1 - smoothing) * (samples[index - 1] ?? 0);
  });
  // Early reflections raise some partials and lower others.
  for (let count = 0; count < REFLECTION_COUNT; count++) {
    const [delay, gain] = [drawInteger(10, 400), drawNormal(0.25)];
    samples.set(samples.map((sample, index) => sample + gain * (samples[index - delay] ?? 0)));
  }
  normalizeLevel(samples);
  return samples;
}

function decodeSample(midiNumber: number): Float32Array {
  const cached = decodedSamples.get(midiNumber);
  if (cached) {
    return cached;
  }
  const inputPath = path.join(ROOT_DIRECTORY, `assets/piano/key${midiNumber}.mp3`);
  const bytes = execFileSync("ffmpeg", [
    "-v",
    "error",
    "-i",
    inputPath,
    "-t",
    "2.8",
    "-f",
    "f32le",
    "-",
  ]);
  const samples = new Float32Array(new Uint8Array(bytes).buffer);
  decodedSamples.set(midiNumber, samples);
  return samples;
}
