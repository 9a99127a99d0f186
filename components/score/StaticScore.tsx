import type { ReactNode } from "react";
import { View } from "react-native";

import { useMeasuredWidth } from "@/hooks/useMeasuredWidth";
import { layoutScore } from "@/music/engraving/scoreLayout";
import type { Score } from "@/music/score/model";

import SystemView from "./SystemView";
import type { SystemDecorations } from "./types";

type StaticScoreProps = SystemDecorations & { score: Score; staffSpace: number };

/** All systems of a short score, for use inside a scrolling page. */
export default function StaticScore({
  score,
  staffSpace,
  ...decorations
}: StaticScoreProps): ReactNode {
  const [width = 0, handleLayout] = useMeasuredWidth();
  const systems = width > 0 ? layoutScore(score, width / staffSpace).systems : [];
  return (
    <View onLayout={handleLayout}>
      {systems.map((plan) => (
        <SystemView key={plan.firstMeasureIndex} {...decorations} plan={plan} width={width} />
      ))}
    </View>
  );
}
