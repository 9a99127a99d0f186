import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Svg } from "react-native-svg";

import InkPath from "@/components/homework/annotations/InkPath";
import type { StrokeAnnotation } from "@/music/annotations/model";
import { createStroke } from "@/music/annotations/strokes";
import { type Point, toPathUnits } from "@/music/engraving/shapes";
import type { EngravedSystem } from "@/music/engraving/system/types";

type PenSurfaceProps = {
  system: EngravedSystem;
  pointsPerSpace: number;
  onDraw: (stroke: StrokeAnnotation) => void;
};

/** Covers one system, and shows the stroke under the finger until it is lifted. */
export default function PenSurface({ system, pointsPerSpace, onDraw }: PenSurfaceProps): ReactNode {
  const [points, setPoints] = useState<readonly Point[]>([]);
  const toSystemPoint = ({ x, y }: Point): Point => ({
    x: Math.max(0, Math.min(x / pointsPerSpace, system.width)),
    y: Math.max(0, Math.min(y / pointsPerSpace, system.height)),
  });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => setPoints([toSystemPoint(event)]))
    .onUpdate((event) => setPoints((current) => [...current, toSystemPoint(event)]))
    .onEnd((event) => onDraw(createStroke(system, [...points, toSystemPoint(event)])))
    .onFinalize(() => setPoints([]));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {points.length > 0 && (
          <Svg
            aria-hidden
            width="100%"
            height="100%"
            viewBox={[0, 0, system.width, system.height].map(toPathUnits).join(" ")}
          >
            <InkPath system={system} annotations={[createStroke(system, points)]} />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
