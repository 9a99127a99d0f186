import type { ReactNode } from "react";
import { PixelRatio, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";

import { type Point, toPathUnits } from "@/music/engraving/shapes";
import { engraveSystem } from "@/music/engraving/system/engraveSystem";
import type { SystemPlan } from "@/music/engraving/systemPlan";

import SystemInk from "./SystemInk";
import type { SystemDecorations } from "./types";

/** Android draws each `Svg` into a bitmap, which must stay under 4,096 pixels a side. */
const MAX_TILE_PIXELS = 4_000;

type SystemViewProps = SystemDecorations & {
  plan: SystemPlan;
  /** In points. */
  width: number;
};

export default function SystemView({
  plan,
  width,
  getVoiceColor,
  getEventColor,
  renderUnderlay,
  renderOverlay,
  renderControls,
  onTap,
  onLongPress,
}: SystemViewProps): ReactNode {
  const system = engraveSystem(plan);
  const pointsPerSpace = width / system.width;
  const tileCount = Math.ceil(
    (system.height * pointsPerSpace * PixelRatio.get()) / MAX_TILE_PIXELS,
  );
  const tileHeight = system.height / tileCount;
  const toStaffSpaces = ({ x, y }: Point): Point => ({
    x: x / pointsPerSpace,
    y: y / pointsPerSpace,
  });
  const tap = Gesture.Tap()
    .enabled(onTap !== undefined)
    .runOnJS(true)
    .onStart((event) => onTap?.(system, toStaffSpaces(event)));
  const longPress = Gesture.LongPress()
    .enabled(onLongPress !== undefined)
    .runOnJS(true)
    .onStart((event) => onLongPress?.(system, toStaffSpaces(event)));

  return (
    <GestureDetector gesture={Gesture.Race(longPress, tap)} touchAction="pan-y">
      <View collapsable={false} testID="score-system">
        {Array.from({ length: tileCount }, (_, tileIndex) => (
          <Svg
            key={tileIndex}
            aria-hidden
            width={width}
            height={tileHeight * pointsPerSpace}
            viewBox={[0, tileIndex * tileHeight, system.width, tileHeight]
              .map(toPathUnits)
              .join(" ")}
          >
            {renderUnderlay?.(system)}
            <SystemInk
              system={system}
              getVoiceColor={getVoiceColor}
              getEventColor={getEventColor}
            />
            {renderOverlay?.(system)}
          </Svg>
        ))}
        {renderControls?.(system, pointsPerSpace)}
      </View>
    </GestureDetector>
  );
}
