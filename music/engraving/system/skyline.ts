import type { Bounds } from "../glyphs";
import { STAFF_HEIGHT } from "../metrics";

/** The highest and lowest ink of one staff, sampled once per staff space. */
export class Skyline {
  private readonly tops: number[];
  private readonly bottoms: number[];

  constructor(width: number) {
    const sampleCount = Math.ceil(width);
    this.tops = new Array<number>(sampleCount).fill(0);
    this.bottoms = new Array<number>(sampleCount).fill(STAFF_HEIGHT);
  }

  addBounds({ left, right, top, bottom }: Bounds): void {
    if (top >= 0 && bottom <= STAFF_HEIGHT) {
      return;
    }
    const { tops, bottoms } = this;
    const endIndex = Math.min(right, tops.length);
    for (let index = Math.max(0, Math.floor(left)); index < endIndex; index++) {
      tops[index] = Math.min(tops[index] ?? 0, top);
      bottoms[index] = Math.max(bottoms[index] ?? 0, bottom);
    }
  }

  getTop(left = 0, right = Infinity): number {
    return Math.min(0, ...this.tops.slice(Math.max(0, left), Math.ceil(right)));
  }

  getBottom(left = 0, right = Infinity): number {
    return Math.max(STAFF_HEIGHT, ...this.bottoms.slice(Math.max(0, left), Math.ceil(right)));
  }

  /** Returns the distance between the two top lines at which this staff touches `below`. */
  getContactDistance(below: Skyline): number {
    return this.bottoms.reduce(
      (distance, bottom, index) => Math.max(distance, bottom - (below.tops[index] ?? 0)),
      0,
    );
  }
}
