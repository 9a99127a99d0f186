// Line breaking. It is lazy and incremental, so the cost of opening or editing a score does not
// grow with its length.
import { getEndMeasureIndex, getMeasureNumber, planSystem, type SystemPlan } from "./systemPlan";
import type { Score } from "../score/model";

/** A plan reads its measures, the one before and, to decide where it ends, the two after. */
const LOOKAHEAD_MEASURE_COUNT = 2;

export interface ScoreLayout {
  readonly score: Score;
  /** In staff spaces. */
  readonly width: number;
  readonly systems: readonly SystemPlan[];
}

interface LayoutOptions {
  /** An earlier layout whose unchanged systems are reused. */
  readonly previous?: ScoreLayout;
  /** Planning stops after the system that reaches this many measures. By default, all. */
  readonly minMeasureCount?: number;
}

export function layoutScore(score: Score, width: number, options: LayoutOptions = {}): ScoreLayout {
  const { before, after } = findReusableSystems(score, width, options.previous);
  const measureCount = Math.min(options.minMeasureCount ?? Infinity, score.measures.length);
  let systems = before;
  let measureIndex = getEndMeasureIndex(systems.at(-1));

  while (measureIndex < measureCount) {
    const reusableIndex = findSystemIndex(after, measureIndex);
    if (after[reusableIndex]?.firstMeasureIndex === measureIndex) {
      systems = systems.concat(after.slice(reusableIndex));
    } else {
      systems.push(planSystem(score, measureIndex, width));
    }
    measureIndex = getEndMeasureIndex(systems.at(-1));
  }
  return { score, width, systems };
}

/** Returns the index of the last system that starts at or before `measureIndex`, or -1. */
export function findSystemIndex(systems: readonly SystemPlan[], measureIndex: number): number {
  let [low, high] = [0, systems.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((systems[middle]?.firstMeasureIndex ?? Infinity) <= measureIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}

/** Returns the systems of `previous` that lie wholly before and wholly after the changed measures. */
function findReusableSystems(
  score: Score,
  width: number,
  previous: ScoreLayout | undefined,
): { before: SystemPlan[]; after: readonly SystemPlan[] } {
  if (previous?.width !== width || previous.score.parts !== score.parts) {
    return { before: [], after: [] };
  }
  const { systems } = previous;
  const oldMeasures = previous.score.measures;
  if (oldMeasures === score.measures) {
    return { before: systems.slice(), after: [] };
  }
  const changedIndex = score.measures.findIndex((measure, index) => measure !== oldMeasures[index]);
  const firstChangedIndex = changedIndex < 0 ? score.measures.length : changedIndex;
  const firstAffected = findSystemIndex(systems, firstChangedIndex - LOOKAHEAD_MEASURE_COUNT);
  const before = systems.slice(0, Math.max(0, firstAffected));

  const keepsMeasureNumbers =
    oldMeasures.length === score.measures.length &&
    getMeasureNumber(previous.score, 0) === getMeasureNumber(score, 0);
  if (!keepsMeasureNumbers) {
    return { before, after: [] };
  }
  const lastChangedIndex = score.measures.findLastIndex(
    (measure, index) => measure !== oldMeasures[index],
  );
  return { before, after: systems.slice(findSystemIndex(systems, lastChangedIndex + 1) + 1) };
}
