import { checkPartWriting, type HarmonyReport } from "../../harmony/checker";
import type { PartWritingTask } from "../../harmony/task";
import type { Voicing } from "../../harmony/voices";
import { computeScore } from "../scoring";

export interface PartWritingResult extends HarmonyReport {
  readonly score: number;
}

export function gradePartWriting(
  task: PartWritingTask,
  voicings: readonly Voicing[],
): PartWritingResult {
  const report = checkPartWriting(task, voicings);
  return { ...report, score: computeScore(report.correctSlotCount, report.errors.length) };
}
