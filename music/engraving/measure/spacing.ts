// Horizontal spacing of one measure, before justification.
import type { Column, Extent } from "./types";
import { getItem } from "../../arrays";
import { type Ticks, TICKS_PER_QUARTER } from "../../score/duration";

const QUARTER_WIDTH = 2.8;
/** Doubling a duration widens it by about 40%. */
const DURATION_EXPONENT = 0.48;
const MIN_GAP = 0.42;
const BARLINE_TO_NOTE_GAP = 1.2;
const BARLINE_GAP = 0.8;

interface MeasureSpacing {
  readonly columns: Column[];
  readonly leadingWidth: number;
  readonly width: number;
}

/**
 * Spaces the columns by duration, and widens a gap wherever two neighbours in a row would collide.
 * A row is a staff, or one line of labels such as the Roman numerals.
 */
export function spaceColumns(rows: readonly (readonly Extent[])[], ticks: Ticks): MeasureSpacing {
  const extentsByOffset = new Map<Ticks, { rowIndex: number; extent: Extent }[]>([[0, []]]);
  rows.forEach((extents, rowIndex) =>
    extents.forEach((extent) => {
      const items = extentsByOffset.get(extent.offset) ?? [];
      items.push({ rowIndex, extent });
      extentsByOffset.set(extent.offset, items);
    }),
  );
  const offsets = [...extentsByOffset.keys()].sort((first, second) => first - second);
  const durationWidths = offsets.map((offset, index) =>
    getDurationWidth((offsets[index + 1] ?? ticks) - offset),
  );

  const freeXByRow = rows.map(() => BARLINE_GAP);
  let nextX = BARLINE_TO_NOTE_GAP;
  const columnXs = offsets.map((offset, index) => {
    const items = extentsByOffset.get(offset) ?? [];
    const x = items.reduce(
      (minX, { rowIndex, extent }) => Math.max(minX, getItem(freeXByRow, rowIndex) - extent.left),
      nextX,
    );
    items.forEach(({ rowIndex, extent }) => {
      freeXByRow[rowIndex] = Math.max(getItem(freeXByRow, rowIndex), x + extent.right + MIN_GAP);
    });
    nextX = x + getItem(durationWidths, index);
    return x;
  });
  const width = Math.max(nextX, ...freeXByRow);

  const columns = offsets.map((offset, index) => ({
    offset,
    durationWidth: getItem(durationWidths, index),
    minWidth: (columnXs[index + 1] ?? width) - getItem(columnXs, index),
  }));
  return { columns, leadingWidth: getItem(columnXs, 0), width };
}

function getDurationWidth(ticks: Ticks): number {
  return QUARTER_WIDTH * (Math.max(ticks, 0) / TICKS_PER_QUARTER) ** DURATION_EXPONENT;
}
