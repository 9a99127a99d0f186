import FFT from "fft.js";

/** The rate at which piano sound is analysed. */
export const SAMPLE_RATE_HZ = 11_025;

/** Computes Hann-windowed power spectra of one size, reusing its buffers. */
export class SpectrumAnalyzer {
  private readonly fft: FFT;
  private readonly input: Float64Array;
  private readonly output: Float64Array;

  constructor(private readonly size: number) {
    this.fft = new FFT(size);
    this.input = new Float64Array(size);
    this.output = new Float64Array(2 * size);
  }

  /** Pads `samples` with zeros. A steady sine has the same peak power at any sample count. */
  computePowers(samples: Float32Array): Float32Array {
    const { input, output } = this;
    const count = samples.length;
    input.fill(0);
    for (let index = 0; index < count; index++) {
      const sine = Math.sin((Math.PI * index) / count);
      input[index] = ((samples[index] ?? 0) * sine * sine) / count;
    }
    this.fft.realTransform(output, input);

    const powers = new Float32Array(this.size / 2);
    for (let bin = 0, binCount = powers.length; bin < binCount; bin++) {
      const real = output[2 * bin] ?? 0;
      const imaginary = output[2 * bin + 1] ?? 0;
      powers[bin] = real * real + imaginary * imaginary;
    }
    return powers;
  }
}
