import { Resampler } from "../resampler";
import { SampleHistory } from "../sampleHistory";
import { recognizeChord } from "./chordRecognition";
import { ONSET_HOP_SIZE, ONSET_WINDOW_SIZE, OnsetDetector } from "./onsetDetector";
import { SAMPLE_RATE_HZ } from "./spectrum";

const CUTOFF_HZ = 4_500;

/** Sample counts around an onset. The hammer noise of the first 30 ms is skipped. */
export const ATTACK_WINDOW = {
  precedingCount: Math.round(0.3 * SAMPLE_RATE_HZ),
  skippedCount: Math.round(0.03 * SAMPLE_RATE_HZ),
  minCount: Math.round(0.25 * SAMPLE_RATE_HZ),
  fullCount: Math.round(0.6 * SAMPLE_RATE_HZ),
};

/** Recognises the chords in a continuous stream of microphone samples. */
export class PianoDetector {
  private readonly resampler: Resampler;
  private readonly history = new SampleHistory(SAMPLE_RATE_HZ + ONSET_WINDOW_SIZE);
  private readonly onsetDetector = new OnsetDetector();
  private windowStart = 0;
  /** The sample index of the onset whose chord is still being heard. */
  private onsetIndex: number | undefined;

  constructor(
    sampleRateHz: number,
    private readonly referenceHz: number,
    private readonly onChord: (midiNumbers: number[]) => void,
  ) {
    this.resampler = new Resampler(sampleRateHz, SAMPLE_RATE_HZ, CUTOFF_HZ);
  }

  processSamples(samples: Float32Array): void {
    this.history.appendSamples(this.resampler.resampleBuffer(samples));
    for (
      ;
      this.windowStart + ONSET_WINDOW_SIZE <= this.history.endIndex;
      this.windowStart += ONSET_HOP_SIZE
    ) {
      const isOnset = this.onsetDetector.detectOnset(
        this.history.getSamples(this.windowStart, ONSET_WINDOW_SIZE),
      );
      this.advanceTo(this.windowStart + ONSET_HOP_SIZE, isOnset);
    }
  }

  private advanceTo(sampleIndex: number, isOnset: boolean): void {
    if (this.onsetIndex !== undefined) {
      // The next chord cuts this one short; an onset sooner than that is a late finger.
      const requiredCount = isOnset ? ATTACK_WINDOW.minCount : ATTACK_WINDOW.fullCount;
      const heardCount = sampleIndex - this.onsetIndex - ATTACK_WINDOW.skippedCount;
      if (heardCount < requiredCount) {
        return;
      }
      this.emitChord(this.onsetIndex, heardCount);
    }
    this.onsetIndex = isOnset ? sampleIndex : undefined;
  }

  private emitChord(onsetIndex: number, sampleCount: number): void {
    const { precedingCount, skippedCount } = ATTACK_WINDOW;
    const attack = {
      samples: this.history.getSamples(onsetIndex + skippedCount, sampleCount),
      precedingSamples: this.history.getSamples(onsetIndex - precedingCount, precedingCount),
    };
    const midiNumbers = recognizeChord(attack, this.referenceHz);
    if (midiNumbers.length > 0) {
      this.onChord(midiNumbers);
    }
  }
}
