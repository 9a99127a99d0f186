import type { ReactNode } from "react";
import { G } from "react-native-svg";

import Highlight from "@/components/score/Highlight";
import { getOffsetX } from "@/music/engraving/system/justification";
import type { EngravedSystem } from "@/music/engraving/system/types";
import type { ScoreTime } from "@/music/score/model";

// In staff spaces.
const LEFT_MARGIN = 1.1;
const WIDTH = 3.4;
const VERTICAL_MARGIN = 0.5;

type ColumnHighlightProps = { system: EngravedSystem; time: ScoreTime };

/** Tints all staves at one onset: the playback cursor, or the chord being analysed. */
export default function ColumnHighlight({ system, time }: ColumnHighlightProps): ReactNode {
  const measure = system.measures.find(({ measureIndex }) => measureIndex === time.measureIndex);
  if (!measure) {
    return null;
  }
  const left = getOffsetX(measure, time.offset) - LEFT_MARGIN;
  const bounds = {
    left,
    right: left + WIDTH,
    top: VERTICAL_MARGIN,
    bottom: system.height - VERTICAL_MARGIN,
  };
  return (
    <G testID="column-highlight">
      <Highlight bounds={bounds} color="primarySubtle" />
    </G>
  );
}
