import type { SoundingNote } from "@/music/playback/soundingNote";

export interface Playback {
  /** Resolves when the notes end or are stopped; rejects if no sound can be played. */
  readonly ended: Promise<void>;
  getPositionSec(): number;
  stop(): void;
}

export interface Synth {
  /** Stops any earlier playback. `notes` are in order of their starts. */
  playNotes(notes: readonly SoundingNote[], referenceHz: number): Playback;
  /** Stays true until the sound has died away in the room. */
  isSounding(): boolean;
}

export type MicrophonePermission = "undetermined" | "granted" | "denied";

export interface CaptureListener {
  /** The sample rate and the length of the buffers are the device's choice. */
  onSamples(samples: Float32Array, sampleRateHz: number): void;
  /** A call, another app or a device error has taken the microphone. */
  onInterrupted(): void;
}

export interface Microphone {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /** Opens the page of the system's settings where the permission can be changed. */
  openSettings(): void;
  /** Delivers mono samples, in memory only, until the returned function is called. */
  startCapture(listener: CaptureListener): () => void;
  isCapturing(): boolean;
}
