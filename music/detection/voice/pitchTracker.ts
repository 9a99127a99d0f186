import { PitchDetector } from "pitchy";

import { getMidiPitch } from "../../theory/frequency";
import { Resampler } from "../resampler";
import { SampleHistory } from "../sampleHistory";
import { measureLevelDb } from "../signal";
import { correctOctaveDrop, isBetterPeriod } from "./periodChoice";
import { followPeriod, type Periodicity } from "./periodicity";

export const FRAME_DURATION_SEC = 0.01;

const SAMPLE_RATE_HZ = 16_000;
const CUTOFF_HZ = 1_100;
const HOP_SIZE = SAMPLE_RATE_HZ * FRAME_DURATION_SEC;
const WINDOW_SIZE = 512;
const LEVEL_MARGIN = 128;
const MIN_PERIOD = SAMPLE_RATE_HZ / 1_200;
const MAX_PERIOD = SAMPLE_RATE_HZ / 70;

/** A full search runs on one frame in this many; the others follow a neighbour's period. */
const SEARCH_INTERVAL = 5;
/** Frames are held back this long, so that a pitch can be extended back to its attack. */
const LOOKBACK_FRAME_COUNT = 9;
/** Hysteresis: a pitch needs more clarity to start than `followPeriod` needs to continue it. */
const START_CLARITY = 0.75;

/** With a lower ratio, a strong second harmonic is taken for the fundamental. */
const FIRST_PEAK_RATIO = 0.98;

const PERIOD_SMOOTHING = 0.1;

const MIN_LEVEL_DB = -66;
/** A frame this far below the recent peak is the room's echo, and not the voice. */
const DYNAMIC_RANGE_DB = 18;
const PEAK_DECAY_DB_PER_FRAME = 0.1;

export interface PitchFrame {
  readonly timeSec: number;
  /** A MIDI number with a fraction; undefined if nothing is sung. */
  readonly pitch: number | undefined;
  readonly levelDb: number;
}

interface PendingFrame {
  readonly timeSec: number;
  readonly window: Float32Array;
  readonly levelDb: number;
  periodicity?: Periodicity;
}

/** Tracks the pitch of one voice, from E2 to C6, in frames of 10 ms. */
export class PitchTracker {
  private readonly resampler: Resampler;
  private readonly history = new SampleHistory(WINDOW_SIZE);
  private readonly detector = PitchDetector.forFloat32Array(WINDOW_SIZE);
  private readonly pendingFrames: PendingFrame[] = [];
  private frameIndex = 0;
  private recentPeriod = MAX_PERIOD;
  private peakLevelDb = MIN_LEVEL_DB;

  constructor(
    inputRateHz: number,
    private readonly referenceHz: number,
  ) {
    this.resampler = new Resampler(inputRateHz, SAMPLE_RATE_HZ, CUTOFF_HZ);
    this.detector.clarityThreshold = FIRST_PEAK_RATIO;
  }

  /** Returns the frames that `samples` completes. */
  processSamples(samples: Float32Array): PitchFrame[] {
    this.history.appendSamples(this.resampler.resampleBuffer(samples));
    const frames: PitchFrame[] = [];
    while (this.frameIndex * HOP_SIZE + WINDOW_SIZE / 2 <= this.history.endIndex) {
      this.analyzeNextFrame();
      const oldest = this.pendingFrames.length > LOOKBACK_FRAME_COUNT && this.pendingFrames.shift();
      if (oldest) {
        const { timeSec, levelDb, periodicity } = oldest;
        const pitch =
          periodicity && getMidiPitch(SAMPLE_RATE_HZ / periodicity.period, this.referenceHz);
        frames.push({ timeSec, levelDb, pitch });
      }
    }
    return frames;
  }

  private analyzeNextFrame(): void {
    const index = this.frameIndex++;
    const window = this.history.getSamples(index * HOP_SIZE - WINDOW_SIZE / 2, WINDOW_SIZE);
    const levelDb = measureLevelDb(window.subarray(LEVEL_MARGIN, -LEVEL_MARGIN));
    const frame: PendingFrame = { timeSec: index * FRAME_DURATION_SEC, window, levelDb };
    this.peakLevelDb -= PEAK_DECAY_DB_PER_FRAME;

    const followed = this.followNeighbor(frame, this.pendingFrames.at(-1)?.periodicity);
    const searched = index % SEARCH_INTERVAL === 0 ? this.searchPeriod(frame) : undefined;
    frame.periodicity = searched && isBetterPeriod(searched, followed) ? searched : followed;
    if (frame.periodicity) {
      this.recentPeriod += (frame.periodicity.period - this.recentPeriod) * PERIOD_SMOOTHING;
      this.peakLevelDb = Math.max(this.peakLevelDb, levelDb);
    }
    if (frame.periodicity !== followed) {
      this.extendBackward(frame.periodicity);
    }
    this.pendingFrames.push(frame);
  }

  private isAudible({ levelDb }: PendingFrame): boolean {
    return levelDb > Math.max(MIN_LEVEL_DB, this.peakLevelDb - DYNAMIC_RANGE_DB);
  }

  private searchPeriod(frame: PendingFrame): Periodicity | undefined {
    if (!this.isAudible(frame)) {
      return undefined;
    }
    const [frequencyHz, clarity] = this.detector.findPitch(frame.window, SAMPLE_RATE_HZ);
    const period = SAMPLE_RATE_HZ / frequencyHz;
    const found =
      clarity >= START_CLARITY ? this.followNeighbor(frame, { period, clarity }) : undefined;
    return found && correctOctaveDrop(frame.window, found, this.recentPeriod);
  }

  private followNeighbor(
    frame: PendingFrame,
    neighbor: Periodicity | undefined,
  ): Periodicity | undefined {
    if (
      !neighbor ||
      neighbor.period < MIN_PERIOD ||
      neighbor.period > MAX_PERIOD ||
      !this.isAudible(frame)
    ) {
      return undefined;
    }
    return followPeriod(frame.window, neighbor.period);
  }

  private extendBackward(newPeriodicity: Periodicity | undefined): void {
    let periodicity = newPeriodicity;
    for (const frame of [...this.pendingFrames].reverse()) {
      periodicity = this.followNeighbor(frame, periodicity);
      if (!periodicity || !isBetterPeriod(periodicity, frame.periodicity)) {
        return;
      }
      frame.periodicity = periodicity;
    }
  }
}
