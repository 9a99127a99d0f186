import type { ReactNode } from "react";
import { G } from "react-native-svg";

import Highlight from "@/components/score/Highlight";
import NumberBadge from "@/components/score/NumberBadge";
import type { ColorName } from "@/constants/colors";
import { STAFF_HEIGHT } from "@/music/engraving/metrics";
import { getOffsetX } from "@/music/engraving/system/justification";
import type { EngravedSystem } from "@/music/engraving/system/types";
import type { ScorePosition } from "@/music/score/model";

// In staff spaces.
const LEFT_MARGIN = 0.65;
const WIDTH = 2.55;
const LINE_WIDTH = 0.22;
const OVERHANG = 1.4;
const BADGE_DISTANCE = 2.3;

type CaretProps = {
  system: EngravedSystem;
  position: ScorePosition;
  voiceNumber: number;
  color: ColorName;
};

/** Marks where the next note goes. Renders nothing if `position` is in another system. */
export default function Caret({ system, position, voiceNumber, color }: CaretProps): ReactNode {
  const measure = system.measures.find(
    ({ measureIndex }) => measureIndex === position.measureIndex,
  );
  const staffTop = system.staffTops[position.staffIndex];
  if (!measure || staffTop === undefined) {
    return null;
  }
  const left = getOffsetX(measure, position.offset) - LEFT_MARGIN;
  const bounds = {
    left,
    right: left + WIDTH,
    top: staffTop - OVERHANG,
    bottom: staffTop + STAFF_HEIGHT + OVERHANG,
  };
  return (
    <G testID="caret">
      <Highlight bounds={bounds} color={color} opacity={0.14} />
      <Highlight bounds={{ ...bounds, right: left + LINE_WIDTH }} color={color} cornerRadius={0} />
      <NumberBadge
        center={{ x: left, y: staffTop - BADGE_DISTANCE }}
        number={voiceNumber}
        color={color}
        cornerRadius={0.5}
      />
    </G>
  );
}
