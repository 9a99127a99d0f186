import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/context/ThemeContext";
import { formatPath, mergeBounds, type Shape, toPathUnits } from "@/music/engraving/shapes";

export type ShapeIconProps = { shapes: readonly Shape[]; staffSpace?: number; color?: ColorName };

/** Engraved shapes as an icon, cropped to their ink. */
export default function ShapeIcon({
  shapes,
  staffSpace = 8,
  color = "textPrimary",
}: ShapeIconProps): ReactNode {
  const { colors } = useTheme();
  const { left, right, top, bottom } = mergeBounds(shapes);
  const [width, height] = [right - left, bottom - top];
  return (
    <Svg
      aria-hidden
      width={Math.ceil(width * staffSpace)}
      height={Math.ceil(height * staffSpace)}
      viewBox={[left, top, width, height].map(toPathUnits).join(" ")}
    >
      <Path d={formatPath(shapes)} fill={colors[color]} />
    </Svg>
  );
}
