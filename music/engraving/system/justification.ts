// Distributes a system's spare width over its columns.
import { sumBy } from "../../arrays";
import type { Ticks } from "../../score/duration";
import { getBarlineWidth } from "../barlines";
import type { Column } from "../measure/types";
import type { PlannedMeasure, SystemPlan } from "../systemPlan";
import type { EngravedMeasure } from "./types";

/** A short last system stays short instead of spreading a few notes over the page. */
const MAX_LAST_SYSTEM_STRETCH = 2.2;

export interface PlacedMeasure extends PlannedMeasure, EngravedMeasure {
  readonly barlineLeft: number;
  readonly barlineRight: number;
  /** The end of the signatures after the barline. */
  readonly end: number;
}

export function placeMeasures(plan: SystemPlan): PlacedMeasure[] {
  const stretch = computeStretch(plan);
  let x = plan.staffLeft + plan.start.width;
  return plan.measures.map((planned, index) => {
    const { layout, barline, startsEnding, change } = planned;
    const left = x;
    x += layout.leadingWidth;
    const columns = layout.columns.map((column) => {
      const columnX = x;
      x += Math.max(column.minWidth, column.durationWidth * stretch);
      return { offset: column.offset, x: columnX };
    });
    const right = x;
    const barlineLeft = right + change.beforeBarline.width;
    const barlineRight = barlineLeft + getBarlineWidth(barline);
    x = barlineRight + change.afterBarline.width;
    const measureIndex = plan.firstMeasureIndex + index;
    const { ticks } = layout.measure;
    return {
      layout,
      barline,
      startsEnding,
      change,
      measureIndex,
      ticks,
      columns,
      left,
      right,
      barlineLeft,
      barlineRight,
      end: x,
    };
  });
}

/** Returns the x of `offset`, interpolated if nothing starts there. */
export function getOffsetX(
  { columns, left, right, ticks }: EngravedMeasure,
  offset: Ticks,
): number {
  const index = columns.findLastIndex((column) => column.offset <= offset);
  const column = columns[index];
  if (!column || column.offset === offset) {
    return column?.x ?? left;
  }
  const next = columns[index + 1] ?? { offset: ticks, x: right };
  return (
    column.x + ((next.x - column.x) * (offset - column.offset)) / (next.offset - column.offset)
  );
}

function computeStretch(plan: SystemPlan): number {
  const columns = plan.measures.flatMap(({ layout }) => layout.columns);
  const stretch = solveStretch(columns, Math.max(0, plan.targetWidth - plan.minWidth));
  const canStayShort = plan.isLast && plan.firstMeasureIndex > 0;
  return canStayShort ? Math.min(stretch, MAX_LAST_SYSTEM_STRETCH) : stretch;
}

/**
 * Returns the factor on duration widths that uses up `spareWidth`. A column that an accidental or
 * a label has already widened takes no share until the others have caught up with it.
 */
function solveStretch(columns: readonly Column[], spareWidth: number): number {
  const totalWidth = spareWidth + sumBy(columns, (column) => column.minWidth);
  const stretch = totalWidth / sumBy(columns, (column) => column.durationWidth);
  const growingColumns = columns.filter(
    (column) => column.durationWidth * stretch >= column.minWidth,
  );
  const isSolved = growingColumns.length === columns.length || growingColumns.length === 0;
  return isSolved ? stretch : solveStretch(growingColumns, spareWidth);
}
