import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/context/ThemeContext";
import type { Glyph } from "@/music/engraving/glyphs";
import { formatPath, mergeBounds, placeGlyphRun, toPathUnits } from "@/music/engraving/shapes";

type GlyphIconProps = { glyphs: readonly Glyph[]; staffSpace?: number; color?: ColorName };

/** Music glyphs as an icon, cropped to their ink. */
export default function GlyphIcon({
  glyphs,
  staffSpace = 8,
  color = "textPrimary",
}: GlyphIconProps): ReactNode {
  const { colors } = useTheme();
  const shapes = placeGlyphRun(glyphs, 0, 0);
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
