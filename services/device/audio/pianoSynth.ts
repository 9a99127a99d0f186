import { getEndSec, type SoundingNote } from "@/music/playback/soundingNote";
import { waitForMs } from "@/utils/timers";

import { fadeOut, loadSampler, type Sampler, scheduleNote } from "./sampler";
import type { Playback, Synth } from "./types";

const START_DELAY_SEC = 0.03;
/** Notes are scheduled this far ahead, so that a busy JavaScript thread causes no gap. */
const LOOKAHEAD_SEC = 1.5;
const SCHEDULING_INTERVAL_MS = 40;
/** The release, the output latency and the room's reverberation. */
const DECAY_MS = 500;
/** A running audio engine uses battery even in silence. */
const IDLE_SUSPEND_MS = 20_000;

export class PianoSynth implements Synth {
  private loadingSampler: Promise<Sampler> | undefined;
  private currentPlayback: Playback | undefined;
  private soundingCount = 0;
  private suspendTimer: ReturnType<typeof setTimeout> | undefined;

  isSounding(): boolean {
    return this.soundingCount > 0;
  }

  playNotes(notes: readonly SoundingNote[], referenceHz: number): Playback {
    this.currentPlayback?.stop();
    const progress = { positionSec: 0, isStopped: false };
    this.soundingCount++;
    const ended = this.runPlayback(notes, referenceHz, progress).finally(() => {
      setTimeout(() => this.soundingCount--, DECAY_MS);
    });
    this.currentPlayback = {
      ended,
      getPositionSec: () => progress.positionSec,
      stop: () => (progress.isStopped = true),
    };
    return this.currentPlayback;
  }

  private async runPlayback(
    notes: readonly SoundingNote[],
    referenceHz: number,
    progress: { positionSec: number; isStopped: boolean },
  ): Promise<void> {
    const sampler = await this.getSampler();
    const { context } = sampler;
    await context.resume();
    const output = context.createGain();
    output.connect(context.destination);
    const originSec = context.currentTime + START_DELAY_SEC;
    const endSec = getEndSec(notes);
    let nextIndex = 0;

    // A call suspends the context, and its clock with it.
    while (!progress.isStopped && progress.positionSec < endSec && context.state === "running") {
      for (
        let note = notes[nextIndex];
        note && note.startSec < progress.positionSec + LOOKAHEAD_SEC;
        note = notes[++nextIndex]
      ) {
        scheduleNote(sampler, note, { output, originSec, referenceHz });
      }
      clearTimeout(this.suspendTimer);
      this.suspendTimer = setTimeout(() => void context.suspend(), IDLE_SUSPEND_MS);
      await waitForMs(SCHEDULING_INTERVAL_MS);
      progress.positionSec = Math.max(0, context.currentTime - originSec);
    }
    fadeOut(output, context.currentTime);
  }

  private async getSampler(): Promise<Sampler> {
    try {
      return await (this.loadingSampler ??= loadSampler());
    } catch (error) {
      // The next playback loads again.
      this.loadingSampler = undefined;
      throw error;
    }
  }
}
