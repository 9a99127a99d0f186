import type { ReactNode } from "react";
import { Text } from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/context/ThemeContext";
import { type Point, toPathUnits } from "@/music/engraving/shapes";

import Highlight from "./Highlight";

export const BADGE_RADIUS = 1.05;
const FONT_SIZE = 1.3;
/** Half the height of the digits, as a fraction of the font size. */
const BASELINE_RATIO = 0.36;

type NumberBadgeProps = {
  center: Point;
  number: number;
  color: ColorName;
  isOutlined?: boolean;
  cornerRadius?: number;
};

/** A number on a coloured disc in a system; dimensions are in staff spaces. */
export default function NumberBadge({
  center: { x, y },
  number,
  color,
  isOutlined,
  cornerRadius = BADGE_RADIUS,
}: NumberBadgeProps): ReactNode {
  const bounds = {
    left: x - BADGE_RADIUS,
    right: x + BADGE_RADIUS,
    top: y - BADGE_RADIUS,
    bottom: y + BADGE_RADIUS,
  };
  return (
    <>
      <Highlight
        bounds={bounds}
        color={isOutlined ? "surface" : color}
        borderColor={color}
        cornerRadius={cornerRadius}
      />
      <Text
        x={toPathUnits(x)}
        y={toPathUnits(y + FONT_SIZE * BASELINE_RATIO)}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.sansSemibold}
        fontSize={toPathUnits(FONT_SIZE)}
        fill={useTheme().colors[isOutlined ? color : "surface"]}
      >
        {String(number)}
      </Text>
    </>
  );
}
