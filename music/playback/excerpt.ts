import type { SoundingNote } from "./soundingNote";
import { convertTicksToSeconds } from "./tempoMap";
import { buildTimeline, type Timeline } from "./timeline";
import type { Ticks } from "../score/duration";
import type { Score, ScoreTime, VoiceAddress } from "../score/model";

export interface ExcerptOptions {
  readonly start?: ScoreTime;
  /** Exclusive. */
  readonly end?: ScoreTime;
  /** Multiplies the written tempo. */
  readonly tempoRatio?: number;
  readonly isVoiceAudible?: (voice: VoiceAddress) => boolean;
}

export interface Excerpt {
  readonly notes: readonly SoundingNote[];
  /** Where the cursor is from each moment on, in time order. It follows muted voices too. */
  readonly cursorSteps: readonly { readonly startSec: number; readonly time: ScoreTime }[];
}

/** Returns the notes to play for a passage of `score`, timed from the start of the passage. */
export function createExcerpt(
  score: Score,
  { start, end, tempoRatio = 1, isVoiceAudible }: ExcerptOptions = {},
): Excerpt {
  const timeline = buildTimeline(score);
  const startTicks = findPlayedTicks(timeline, start, 0) ?? 0;
  const endTicks = findPlayedTicks(timeline, end, startTicks) ?? Infinity;
  const originSec = convertTicksToSeconds(timeline.tempoChanges, startTicks);
  const toSeconds = (ticks: Ticks): number => {
    const clampedTicks = Math.min(endTicks, Math.max(startTicks, ticks));
    return (convertTicksToSeconds(timeline.tempoChanges, clampedTicks) - originSec) / tempoRatio;
  };

  const notes = timeline.notes.filter(
    (note) => note.startTicks < endTicks && note.startTicks + note.durationTicks > startTicks,
  );
  return {
    notes: notes
      .filter(({ position }) => isVoiceAudible?.(position) ?? true)
      .map((note) => ({
        midiNumber: note.midiNumber,
        velocity: note.velocity,
        startSec: toSeconds(note.startTicks),
        durationSec: toSeconds(note.startTicks + note.durationTicks) - toSeconds(note.startTicks),
      })),
    cursorSteps: notes.map((note) => ({
      startSec: toSeconds(note.startTicks),
      time: note.position,
    })),
  };
}

/** Returns the first moment of the performance, from `minTicks` on, that plays `time`. */
function findPlayedTicks(
  timeline: Timeline,
  time: ScoreTime | undefined,
  minTicks: Ticks,
): Ticks | undefined {
  return timeline.measures
    .filter(({ measureIndex }) => measureIndex === time?.measureIndex)
    .map(({ startTicks }) => startTicks + (time?.offset ?? 0))
    .find((ticks) => ticks >= minTicks);
}
