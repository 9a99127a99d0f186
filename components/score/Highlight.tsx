import type { ReactNode } from "react";
import { Rect } from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/context/ThemeContext";
import type { Bounds } from "@/music/engraving/glyphs";
import { toPathUnits } from "@/music/engraving/shapes";

const BORDER_WIDTH = 0.18;

type HighlightProps = {
  bounds: Bounds;
  color: ColorName;
  borderColor?: ColorName;
  opacity?: number;
  cornerRadius?: number;
};

/** A rounded rectangle in a system; dimensions are in staff spaces. */
export default function Highlight({
  bounds,
  color,
  borderColor,
  opacity = 1,
  cornerRadius = 0.6,
}: HighlightProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Rect
      x={toPathUnits(bounds.left)}
      y={toPathUnits(bounds.top)}
      width={toPathUnits(bounds.right - bounds.left)}
      height={toPathUnits(bounds.bottom - bounds.top)}
      rx={toPathUnits(cornerRadius)}
      stroke={borderColor && colors[borderColor]}
      strokeWidth={toPathUnits(BORDER_WIDTH)}
      fill={colors[color]}
      fillOpacity={opacity}
    />
  );
}
