/** The Q factors of the two sections of a fourth-order Butterworth filter. */
const SECTION_Q_FACTORS = [0.5412, 1.3066];

class LowPassSection {
  private readonly gain: number;
  private readonly feedback1: number;
  private readonly feedback2: number;
  private state1 = 0;
  private state2 = 0;

  /** `cutoffRatio` is the cutoff frequency divided by the sample rate. */
  constructor(cutoffRatio: number, qFactor: number) {
    const cosine = Math.cos(2 * Math.PI * cutoffRatio);
    const alpha = Math.sin(2 * Math.PI * cutoffRatio) / (2 * qFactor);
    this.gain = (1 - cosine) / 2 / (1 + alpha);
    this.feedback1 = (2 * cosine) / (1 + alpha);
    this.feedback2 = (alpha - 1) / (1 + alpha);
  }

  filterInPlace(samples: Float32Array): void {
    const { gain, feedback1, feedback2 } = this;
    let { state1, state2 } = this;
    for (let index = 0, count = samples.length; index < count; index++) {
      const state = (samples[index] ?? 0) + feedback1 * state1 + feedback2 * state2;
      samples[index] = gain * (state + 2 * state1 + state2);
      state2 = state1;
      state1 = state;
    }
    this.state1 = state1;
    this.state2 = state2;
  }
}

/** Low-pass filters a stream and converts its sample rate, for buffers of any length. */
export class Resampler {
  private readonly sections: LowPassSection[];
  private readonly step: number;
  /** The next output's position in input samples; 0 is the last sample of the previous buffer. */
  private position = 1;
  private lastSample = 0;

  constructor(inputRateHz: number, outputRateHz: number, cutoffHz: number) {
    const needsFilter = cutoffHz < inputRateHz / 2;
    const qFactors = needsFilter ? SECTION_Q_FACTORS : [];
    this.sections = qFactors.map((qFactor) => new LowPassSection(cutoffHz / inputRateHz, qFactor));
    this.step = inputRateHz / outputRateHz;
  }

  resampleBuffer(input: Float32Array): Float32Array {
    const filtered = new Float32Array(input.length + 1);
    filtered[0] = this.lastSample;
    filtered.set(input, 1);
    this.sections.forEach((section) => section.filterInPlace(filtered.subarray(1)));

    const { step } = this;
    let { position } = this;
    const output = new Float32Array(Math.max(0, Math.ceil((input.length - position) / step)));
    for (let outputIndex = 0, count = output.length; outputIndex < count; outputIndex++) {
      const index = Math.max(0, Math.floor(position));
      const before = filtered[index] ?? 0;
      output[outputIndex] =
        before + (position - index) * ((filtered[index + 1] ?? before) - before);
      position += step;
    }
    this.position = position - input.length;
    this.lastSample = filtered[input.length] ?? 0;
    return output;
  }
}
