import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import NumberBadge from "@/components/score/NumberBadge";
import { TONES } from "@/constants/colors";
import { useTheme } from "@/context/ThemeContext";
import { createBand, formatPath, type Point, type Shape } from "@/music/engraving/shapes";
import type { EngravedSystem } from "@/music/engraving/system/types";

import { placeMarks } from "./markLayout";
import type { ScoreMark } from "./scoreMark";

const LINE_THICKNESS = 0.22;
const NOTEHEAD_CLEARANCE = 0.9;

type MarkOverlayProps = { system: EngravedSystem; marks: readonly ScoreMark[] };

/** The number of each mark, and lines that trace the motion of its voices. */
export default function MarkOverlay({ system, marks }: MarkOverlayProps): ReactNode {
  const { colors } = useTheme();
  return placeMarks(system, marks).map(({ mark, lines, badgeCenter }) => {
    const color = TONES[mark.tone].foreground;
    return (
      <G key={mark.number} testID={`score-mark-${mark.number}`}>
        {lines.length > 0 && (
          <Path d={formatPath(lines.map(drawMotionLine))} fill={colors[color]} />
        )}
        <NumberBadge
          center={badgeCenter}
          number={mark.number}
          color={color}
          isOutlined={mark.tone === "warning"}
        />
      </G>
    );
  });
}

function drawMotionLine([from, to]: readonly [Point, Point]): Shape {
  return createBand(
    { x: from.x + NOTEHEAD_CLEARANCE, y: from.y - LINE_THICKNESS / 2 },
    { x: to.x - NOTEHEAD_CLEARANCE, y: to.y - LINE_THICKNESS / 2 },
    LINE_THICKNESS,
  );
}
