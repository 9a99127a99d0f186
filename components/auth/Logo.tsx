import type { ReactNode } from "react";
import Svg, { Ellipse, G, Path, Rect } from "react-native-svg";

import { LIGHT_COLORS } from "@/constants/colors";

type LogoProps = { size: number };

/** The brand mark, which is the same in both themes. */
export default function Logo({ size }: LogoProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={LIGHT_COLORS.surface} />
      <G fill={LIGHT_COLORS.primary}>
        <Path d="M15 16.5 50 11.5v7L15 23.5z" />
        <Rect x={31.6} y={17} width={3.6} height={27} />
        <Ellipse cx={26.4} cy={45.4} rx={9.2} ry={6.4} transform="rotate(-22 26.4 45.4)" />
      </G>
    </Svg>
  );
}
