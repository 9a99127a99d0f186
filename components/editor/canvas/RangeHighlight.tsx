import type { ReactNode } from "react";

import Highlight from "@/components/score/Highlight";
import type { ColorName } from "@/constants/colors";
import { getItem } from "@/music/arrays";
import { getRangeOffsets, type ScoreRange } from "@/music/editing/range";
import { STAFF_HEIGHT } from "@/music/engraving/metrics";
import { getOffsetX } from "@/music/engraving/system/justification";
import type { EngravedSystem } from "@/music/engraving/system/types";

// In staff spaces.
const LEFT_MARGIN = 0.7;
const OVERHANG = 1.6;

type RangeHighlightProps = { system: EngravedSystem; range: ScoreRange; color: ColorName };

export default function RangeHighlight({ system, range, color }: RangeHighlightProps): ReactNode {
  const edges = system.measures
    .filter(
      ({ measureIndex }) =>
        measureIndex >= range.start.measureIndex && measureIndex <= range.end.measureIndex,
    )
    .flatMap((measure) =>
      getRangeOffsets(range, measure.measureIndex, measure.ticks).map(
        (offset) => getOffsetX(measure, offset) - LEFT_MARGIN,
      ),
    );
  if (edges.length === 0) {
    return null;
  }
  const bounds = {
    left: Math.min(...edges),
    right: Math.max(...edges),
    top: getItem(system.staffTops, range.firstVoice.staffIndex) - OVERHANG,
    bottom: getItem(system.staffTops, range.lastVoice.staffIndex) + STAFF_HEIGHT + OVERHANG,
  };
  return <Highlight bounds={bounds} color={color} opacity={0.16} />;
}
