import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { useMeasuredWidth } from "@/hooks/useMeasuredWidth";
import { toPathUnits } from "@/music/engraving/shapes";
import { engraveSystem } from "@/music/engraving/system/engraveSystem";
import { planSystem } from "@/music/engraving/systemPlan";
import type { Score } from "@/music/score/model";

import SystemInk from "./SystemInk";

type ScoreThumbnailProps = {
  score: Score;
  height: number;
  staffSpace: number;
  inkColor?: ColorName;
};

/** The first system of a score, centred in a box of fixed height, or cropped below if taller. */
export default function ScoreThumbnail({
  score,
  height,
  staffSpace,
  inkColor,
}: ScoreThumbnailProps): ReactNode {
  const [width, handleLayout] = useMeasuredWidth();

  function renderSystem(boxWidth: number): ReactNode {
    const system = engraveSystem(planSystem(score, 0, boxWidth / staffSpace));
    const visibleHeight = (system.width * height) / boxWidth;
    const top = Math.min(1, (system.height - visibleHeight) / 2);
    return (
      <Svg
        width={boxWidth}
        height={height}
        viewBox={[0, top, system.width, visibleHeight].map(toPathUnits).join(" ")}
      >
        <SystemInk system={system} inkColor={inkColor} />
      </Svg>
    );
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={{ height }}>
      {width !== undefined && renderSystem(width)}
    </View>
  );
}
