import { createNoise, streamSamples, synthesizeVoice } from "@/test/audio/tones";

import { calibrateReference } from "../calibration";
import { computeCentsOffset, isInTune } from "./intonation";
import { VoiceDetector } from "./voiceDetector";

function detectHeldNotes(samples, { sampleRateHz = 22_050, referenceHz = 440, bufferLength } = {}) {
  const pitches = [];
  const listener = { onPitch: () => undefined, onHeldNote: (pitch) => pitches.push(pitch) };
  streamSamples(new VoiceDetector(sampleRateHz, referenceHz, listener), samples, bufferLength);
  return pitches;
}

function withinFiveCents(pitches) {
  return pitches.map((pitch) => expect.closeTo(pitch, 1));
}

describe.each([
  ["a full voice", undefined],
  ["a weak fundamental", [0.2, 1, 0.7, 0.3]],
])("with %s", (_, harmonics) => {
  it.each([40, 47.3, 55, 62.8, 69, 76.2, 81, 84])("measures pitch %d", (pitch) => {
    expect(detectHeldNotes(synthesizeVoice([pitch], { harmonics }))).toEqual(
      withinFiveCents([pitch]),
    );
  });
});

it.each([
  [8_000, 37],
  [44_100, 128],
  [48_000, 19_200],
])("works at %i Hz in buffers of %i samples", (sampleRateHz, bufferLength) => {
  const samples = synthesizeVoice([57], { sampleRateHz });

  expect(detectHeldNotes(samples, { sampleRateHz, bufferLength })).toEqual(withinFiveCents([57]));
});

it.each([0.3, 0.6, 1])(
  "reports the centre of a vibrato of ±%d semitone, once",
  (vibratoSemitones) => {
    expect(detectHeldNotes(synthesizeVoice([64], { vibratoSemitones, noteSec: 4 }))).toEqual(
      withinFiveCents([64]),
    );
  },
);

it("separates legato steps and octave leaps", () => {
  const melody = [57, 58, 70, 58];

  expect(detectHeldNotes(synthesizeVoice(melody))).toEqual(withinFiveCents(melody));
});

it("reports the same note again after a breath", () => {
  expect(detectHeldNotes(synthesizeVoice([60, null, 60]))).toHaveLength(2);
});

it("finds no note in noise", () => {
  expect(detectHeldNotes(createNoise(66_000, 0.3))).toEqual([]);
});

it("calibrates the reference from a baroque A of another octave", () => {
  const [pitch] = detectHeldNotes(synthesizeVoice([56]), { referenceHz: 442 });

  expect(calibrateReference(pitch, 442)).toBe(415);
});

it.each([
  [48.25, true],
  [47.75, true],
  [48.26, false],
  [49, false],
])("judges pitch %d against C5 in the singer's octave: in tune is %s", (pitch, expected) => {
  expect(isInTune(computeCentsOffset(pitch, 72))).toBe(expected);
});
