import { checkMeasureTicks } from "./measureLimits";
import type { Ticks } from "../../../score/duration";

/**
 * The current time in a measure. A file whose divisions cannot express a tuplet states rounded
 * durations, so the cursor remembers the exact offset of each stated one that it has passed.
 */
export class MeasureCursor {
  offset: Ticks = 0;
  private statedOffset: Ticks = 0;
  private readonly exactOffsets = new Map<Ticks, Ticks>();

  advancePastNote(statedTicks: Ticks, exactTicks: Ticks): void {
    this.statedOffset += statedTicks;
    this.offset += exactTicks;
    checkMeasureTicks(this.offset);
    if (this.offset !== this.statedOffset) {
      this.exactOffsets.set(this.statedOffset, this.offset);
    }
  }

  /** Applies a `<forward>` or, with negative `statedTicks`, a `<backup>`. */
  moveBy(statedTicks: Ticks): void {
    this.statedOffset = Math.max(0, this.statedOffset + statedTicks);
    this.offset = this.exactOffsets.get(this.statedOffset) ?? this.statedOffset;
    checkMeasureTicks(this.offset);
  }
}
