import { isSameSungNote } from "./intonation";
import type { VoicedFrame } from "./noteBoundaries";
import { NoteSegmenter } from "./noteSegmenter";
import { PitchTracker } from "./pitchTracker";
import { computeMedian, sumBy } from "../../arrays";

// In frames of 10 ms.
const HOLD_FRAME_COUNT = 48;
const ATTACK_FRAME_COUNT = 10;
const VIBRATO_CYCLE_FRAME_COUNT = 18;
/** The same note counts again only after a breath or consonant of this length. */
const MIN_SILENCE_FRAME_COUNT = 6;

interface VoiceListener {
  /** The current pitch, with vibrato averaged out, once per buffer; undefined in silence. */
  onPitch(pitch: number | undefined): void;
  /** The median pitch of a note's sustained part, once per note, after it is held for 0.5 s. */
  onHeldNote(pitch: number): void;
}

/** Turns microphone samples into a live pitch and held notes. Pitches are MIDI numbers with a fraction. */
export class VoiceDetector {
  private readonly tracker: PitchTracker;
  private readonly segmenter = new NoteSegmenter();
  private judgedNoteIndex = -1;
  private lastHeldPitch = NaN;
  private silentFrameCount = 0;

  constructor(
    sampleRateHz: number,
    referenceHz: number,
    private readonly listener: VoiceListener,
  ) {
    this.tracker = new PitchTracker(sampleRateHz, referenceHz);
  }

  processSamples(samples: Float32Array): void {
    for (const frame of this.tracker.processSamples(samples)) {
      this.segmenter.processFrame(frame);
      this.silentFrameCount = frame.pitch === undefined ? this.silentFrameCount + 1 : 0;
      if (this.silentFrameCount >= MIN_SILENCE_FRAME_COUNT) {
        this.lastHeldPitch = NaN;
      }
      this.judgeOpenNote();
    }
    const recentFrames = this.segmenter.openFrames.slice(-VIBRATO_CYCLE_FRAME_COUNT);
    this.listener.onPitch(recentFrames.length > 0 ? computeMeanPitch(recentFrames) : undefined);
  }

  private judgeOpenNote(): void {
    const { openFrames, noteIndex } = this.segmenter;
    if (openFrames.length < HOLD_FRAME_COUNT || noteIndex === this.judgedNoteIndex) {
      return;
    }
    const pitch = computeSustainedPitch(openFrames.slice(ATTACK_FRAME_COUNT));
    const isSameNote = isSameSungNote(pitch, this.lastHeldPitch);
    this.judgedNoteIndex = noteIndex;
    this.lastHeldPitch = pitch;
    if (!isSameNote) {
      this.listener.onHeldNote(pitch);
    }
  }
}

/** Averages over a vibrato cycle first, so that a part of a cycle does not bias the median. */
function computeSustainedPitch(frames: readonly VoicedFrame[]): number {
  const cycleMeans = frames
    .slice(VIBRATO_CYCLE_FRAME_COUNT)
    .map((_, index) => computeMeanPitch(frames.slice(index, index + VIBRATO_CYCLE_FRAME_COUNT)));
  return computeMedian(cycleMeans);
}

function computeMeanPitch(frames: readonly VoicedFrame[]): number {
  return sumBy(frames, (frame) => frame.pitch) / frames.length;
}
