import type { MeasureLayout } from "../../../engraving/measure/types";
import type { Ticks } from "../../../score/duration";
import type { Measure } from "../../../score/model";
import type { PartStaves } from "../../../score/parts";

/** Everything that the XML of a measure depends on. */
export interface MeasureContext {
  readonly measure: Measure;
  readonly previous: Measure | undefined;
  readonly next: Measure | undefined;
  readonly ticksPerDivision: Ticks;
  /** Set if accidentals, stems and beams are written. */
  readonly layout: MeasureLayout | undefined;
}

export interface PartContext extends MeasureContext {
  readonly part: PartStaves;
}

export function writeDuration(ticks: Ticks, { ticksPerDivision }: MeasureContext): string {
  return `<duration>${ticks / ticksPerDivision}</duration>`;
}

/** Moves the cursor by `ticks`, which may be negative or 0. */
export function writeCursorMove(ticks: Ticks, context: MeasureContext): string {
  const name = ticks < 0 ? "backup" : "forward";
  return ticks === 0 ? "" : `<${name}>${writeDuration(Math.abs(ticks), context)}</${name}>\n`;
}

export function writeStaffNumber(staffIndex: number, { part }: PartContext): string {
  return part.staffCount > 1 ? `<staff>${staffIndex - part.start + 1}</staff>` : "";
}
