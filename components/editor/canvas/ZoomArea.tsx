import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

export const ZOOM_PERCENT = { min: 50, max: 200, step: 10 };

type ZoomAreaProps = {
  zoomPercent: number;
  onZoom: (zoomPercent: number) => void;
  children: ReactNode;
};

/** Scales its content during a pinch, and reports the new zoom once, when the fingers lift. */
export default function ZoomArea({ zoomPercent, onZoom, children }: ZoomAreaProps): ReactNode {
  const previewScale = useSharedValue(1);
  const previewStyle = useAnimatedStyle(() => ({ transform: [{ scale: previewScale.get() }] }));
  const { min, max, step } = ZOOM_PERCENT;
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate(({ scale }) => previewScale.set(clamp(zoomPercent * scale, min, max) / zoomPercent))
    .onEnd(({ scale }) => onZoom(Math.round(clamp(zoomPercent * scale, min, max) / step) * step))
    .onFinalize(() => previewScale.set(1));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        <Animated.View style={[styles.area, previewStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: "hidden" } });
