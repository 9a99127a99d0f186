/** The latest samples of a stream, addressed by their index since its start. */
export class SampleHistory {
  /** The index after the newest sample. */
  endIndex = 0;
  private samples: Float32Array;

  /** Samples stay readable until `retainedCount` newer ones precede the latest buffer. */
  constructor(private readonly retainedCount: number) {
    // The stream is preceded by silence.
    this.samples = new Float32Array(retainedCount);
  }

  appendSamples(buffer: Float32Array): void {
    const samples = new Float32Array(this.retainedCount + buffer.length);
    samples.set(this.samples.subarray(-this.retainedCount));
    samples.set(buffer, this.retainedCount);
    this.samples = samples;
    this.endIndex += buffer.length;
  }

  getSamples(startIndex: number, count: number): Float32Array {
    const offset = this.samples.length - (this.endIndex - startIndex);
    if (offset < 0 || offset + count > this.samples.length) {
      throw new RangeError(`startIndex=${startIndex}, count=${count} is outside the history`);
    }
    return this.samples.subarray(offset, offset + count);
  }
}
