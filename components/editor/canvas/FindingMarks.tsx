import type { ReactNode } from "react";

import MarkOverlay from "@/components/harmony/MarkOverlay";
import MarkUnderlay from "@/components/harmony/MarkUnderlay";
import type { ScoreMark } from "@/components/harmony/scoreMark";
import type { EngravedSystem } from "@/music/engraving/system/types";
import type { HarmonyFinding } from "@/music/harmony/scoreCheck";
import { isAdvice } from "@/music/harmony/violation";

export function createFindingMark(
  { violation, positions }: HarmonyFinding,
  index: number,
): ScoreMark {
  return { number: index + 1, tone: isAdvice(violation) ? "warning" : "danger", positions };
}

type FindingMarksProps = {
  system: EngravedSystem;
  findings: readonly HarmonyFinding[];
  layer: "underlay" | "overlay";
};

export default function FindingMarks({ system, findings, layer }: FindingMarksProps): ReactNode {
  const measureIndices = new Set(system.measures.map(({ measureIndex }) => measureIndex));
  const marks = findings
    .map(createFindingMark)
    .filter(({ positions }) =>
      positions.some(({ measureIndex }) => measureIndices.has(measureIndex)),
    );
  const Layer = layer === "underlay" ? MarkUnderlay : MarkOverlay;
  return <Layer system={system} marks={marks} />;
}
