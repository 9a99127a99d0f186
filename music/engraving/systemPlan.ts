// Chooses the measures of one system.
import { getItem } from "../arrays";
import { type BarlineStyle, getBarlineWidth } from "./barlines";
import { isSameEnding } from "../score/endings";
import type { Part, Score } from "../score/model";
import { getFullMeasureTicks } from "../score/timeSignature";
import { layoutMeasure } from "./measure/layoutMeasure";
import type { MeasureLayout } from "./measure/types";
import {
  layoutSignatureChange,
  layoutSystemStart,
  type SignatureBlock,
  type SignatureChange,
} from "./signatureBlocks";

/** Room for a brace or bracket, left of the staves. */
const CONNECTOR_WIDTH = 1.5;

export interface PlannedMeasure {
  readonly layout: MeasureLayout;
  readonly barline: BarlineStyle;
  /** A volta bracket starts here. */
  readonly startsEnding: boolean;
  /** The signatures that change in the next measure. */
  readonly change: SignatureChange;
}

/** The input of `engraveSystem`. An unchanged system keeps its plan, by reference, across edits. */
export interface SystemPlan {
  readonly firstMeasureIndex: number;
  readonly firstMeasureNumber: number;
  readonly measures: readonly PlannedMeasure[];
  readonly parts: readonly Part[];
  readonly start: SignatureBlock;
  readonly staffLeft: number;
  readonly minWidth: number;
  readonly targetWidth: number;
  readonly isLast: boolean;
}

/** Takes as many measures from `firstMeasureIndex` on as fit in `targetWidth`, and at least one. */
export function planSystem(
  score: Score,
  firstMeasureIndex: number,
  targetWidth: number,
): SystemPlan {
  const firstMeasure = getItem(score.measures, firstMeasureIndex);
  const start = layoutSystemStart(firstMeasure, score.measures[firstMeasureIndex - 1]);
  const staffLeft = firstMeasure.staves.length > 1 ? CONNECTOR_WIDTH : 0;
  const measures: PlannedMeasure[] = [];
  let minWidth = staffLeft + start.width;

  for (let index = firstMeasureIndex; index < score.measures.length; index++) {
    const planned = planMeasure(score, index);
    const extendedWidth = minWidth + getPlannedWidth(planned);
    if (measures.length > 0 && extendedWidth > targetWidth) {
      break;
    }
    measures.push(planned);
    minWidth = extendedWidth;
  }
  return {
    firstMeasureIndex,
    firstMeasureNumber: getMeasureNumber(score, firstMeasureIndex),
    measures,
    parts: score.parts,
    start,
    staffLeft,
    minWidth,
    targetWidth,
    isLast: firstMeasureIndex + measures.length === score.measures.length,
  };
}

/** Returns the printed number of a measure; a pickup is number 0. */
export function getMeasureNumber(score: Score, measureIndex: number): number {
  const { ticks, timeSignature } = getItem(score.measures, 0);
  return ticks < getFullMeasureTicks(timeSignature) ? measureIndex : measureIndex + 1;
}

/** Returns the index of the measure after the last one of `plan`. */
export function getEndMeasureIndex(plan: SystemPlan | undefined): number {
  return plan ? plan.firstMeasureIndex + plan.measures.length : 0;
}

function planMeasure({ measures }: Score, index: number): PlannedMeasure {
  const measure = getItem(measures, index);
  const next = measures[index + 1];
  return {
    layout: layoutMeasure(measure, measures[index - 1]),
    barline: measure.endBarline ?? (next ? "single" : "final"),
    startsEnding: Boolean(measure.endingNumbers) && !isSameEnding(measures[index - 1], measure),
    change: layoutSignatureChange(measure, next),
  };
}

function getPlannedWidth({ layout, barline, change }: PlannedMeasure): number {
  return (
    layout.minWidth +
    change.beforeBarline.width +
    getBarlineWidth(barline) +
    change.afterBarline.width
  );
}
