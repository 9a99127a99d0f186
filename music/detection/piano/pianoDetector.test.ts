import { createNoise, streamSamples, synthesizePiano } from "@/test/audio/tones";

import { PianoDetector } from "./pianoDetector";

function detectChords(samples, { sampleRateHz = 22_050, referenceHz = 440, bufferLength } = {}) {
  const chords = [];
  streamSamples(
    new PianoDetector(sampleRateHz, referenceHz, (chord) => chords.push(chord)),
    samples,
    bufferLength,
  );
  return chords;
}

it.each([[[57]], [[60, 64, 67]], [[43, 53, 59, 64]]])("recognises %j", (chord) => {
  expect(detectChords(synthesizePiano([chord]))).toEqual([chord]);
});

it("leaves out the notes of the previous chord, which still sounds", () => {
  const chords = [
    [53, 57, 60],
    [55, 59, 62],
  ];

  expect(detectChords(synthesizePiano(chords))).toEqual(chords);
});

it.each([{ sampleRateHz: 48_000, bufferLength: 333 }, { referenceHz: 415 }])(
  "works with %j",
  (options) => {
    expect(detectChords(synthesizePiano([[60, 64, 67]], options), options)).toEqual([[60, 64, 67]]);
  },
);

it("finds no chord in a burst of noise", () => {
  const samples = new Float32Array(44_100);
  samples.set(createNoise(10_000, 0.5), 8_000);

  expect(detectChords(samples)).toEqual([]);
});
