import { Asset } from "expo-asset";
import { type AudioBuffer, AudioContext, type GainNode } from "react-native-audio-api";

import { getItem } from "@/music/arrays";
import { DEFAULT_VELOCITY, type SoundingNote } from "@/music/playback/soundingNote";
import { getFrequencyHz } from "@/music/theory/frequency";

import { LOWEST_SAMPLE_MIDI_NUMBER, PIANO_SAMPLES, SAMPLE_SPACING_SEMITONES } from "./pianoSamples";

const RELEASE_SEC = 0.15;
/** Leaves headroom for a loud chord of six notes. */
const DEFAULT_GAIN = 0.6;

export interface Sampler {
  readonly context: AudioContext;
  readonly buffers: readonly AudioBuffer[];
}

export async function loadSampler(): Promise<Sampler> {
  const assets = await Asset.loadAsync(PIANO_SAMPLES);
  const context = new AudioContext();
  const buffers = await Promise.all(
    assets.map((asset) => context.decodeAudioData(asset.localUri ?? asset.uri)),
  );
  return { context, buffers };
}

/** Plays `note` into `output` from the nearest sample; `originSec` is on the context's clock. */
export function scheduleNote(
  { context, buffers }: Sampler,
  note: SoundingNote,
  { output, originSec, referenceHz }: { output: GainNode; originSec: number; referenceHz: number },
): void {
  const nearestIndex = Math.round(
    (note.midiNumber - LOWEST_SAMPLE_MIDI_NUMBER) / SAMPLE_SPACING_SEMITONES,
  );
  const sampleIndex = Math.min(buffers.length - 1, Math.max(0, nearestIndex));
  const sampleHz = getFrequencyHz(
    LOWEST_SAMPLE_MIDI_NUMBER + sampleIndex * SAMPLE_SPACING_SEMITONES,
  );
  const startSec = Math.max(originSec + note.startSec, context.currentTime);
  const endSec = startSec + note.durationSec;

  const envelope = context.createGain();
  envelope.gain.value = (DEFAULT_GAIN * note.velocity) / DEFAULT_VELOCITY;
  fadeOut(envelope, endSec);
  envelope.connect(output);

  const source = context.createBufferSource();
  source.buffer = getItem(buffers, sampleIndex);
  source.playbackRate.value = getFrequencyHz(note.midiNumber, referenceHz) / sampleHz;
  source.connect(envelope);
  source.start(startSec);
  source.stop(endSec + RELEASE_SEC);
}

export function fadeOut({ gain }: GainNode, startSec: number): void {
  gain.setValueAtTime(gain.value, startSec);
  gain.linearRampToValueAtTime(0, startSec + RELEASE_SEC);
}
