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
