import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Line, Path, Text } from "react-native-svg";

import { FONT_FAMILIES } from "@/constants/typography";
import { createStyleHook, useTheme } from "@/context/ThemeContext";
import { IN_TUNE_TOLERANCE_CENTS, isInTune } from "@/music/detection/voice/intonation";
import type { Point } from "@/music/engraving/shapes";
import { formatCents } from "@/utils/cents";

const WIDTH = 284;
const HEIGHT = 112;
const PIVOT = { x: WIDTH / 2, y: 168 };
const RADIUS = 132;
const MAX_CENTS = 50;
const MAX_ANGLE_DEG = 54;
const TICK_CENTS = Array.from({ length: 41 }, (_, index) => 2.5 * index - MAX_CENTS);
const LABEL_STEP_CENTS = 25;
const NEEDLE_LENGTH = 48;
const NEEDLE_OVERHANG = 17;
const SMOOTHING_MS = 80;

function getScalePoint(cents: number, radius: number): Point {
  const angle = ((cents / MAX_CENTS) * MAX_ANGLE_DEG * Math.PI) / 180;
  return { x: PIVOT.x + radius * Math.sin(angle), y: PIVOT.y - radius * Math.cos(angle) };
}

const ZONE_START = getScalePoint(-IN_TUNE_TOLERANCE_CENTS, RADIUS);
const ZONE_END = getScalePoint(IN_TUNE_TOLERANCE_CENTS, RADIUS);
const ZONE_PATH = `M${ZONE_START.x} ${ZONE_START.y}A${RADIUS} ${RADIUS} 0 0 1 ${ZONE_END.x} ${ZONE_END.y}`;

type CentsMeterProps = { cents: number | undefined };

/** A dial from -50 to 50 cents. Without a value it has no needle. */
export default function CentsMeter({ cents }: CentsMeterProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const angleDeg = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDeg.get()}deg` }],
  }));
  useEffect(() => {
    const ratio = Math.max(-1, Math.min(1, (cents ?? 0) / MAX_CENTS));
    angleDeg.set(withTiming(ratio * MAX_ANGLE_DEG, { duration: SMOOTHING_MS }));
  }, [angleDeg, cents]);

  return (
    <View aria-hidden style={styles.meter}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={ZONE_PATH} stroke={colors.primarySubtle} strokeWidth={26} fill="none" />
        {TICK_CENTS.map((value) => {
          const halfLength = value % LABEL_STEP_CENTS === 0 ? 13 : 6;
          const [inner, outer] = [
            getScalePoint(value, RADIUS - halfLength),
            getScalePoint(value, RADIUS + halfLength),
          ];
          const stroke = isInTune(value) ? colors.brand : colors.borderStrong;
          return (
            <Line
              key={value}
              x1={inner.x}
              y1={inner.y}
              x2={outer.x}
              y2={outer.y}
              stroke={stroke}
              strokeWidth={1.3}
            />
          );
        })}
        {TICK_CENTS.filter((value) => value % LABEL_STEP_CENTS === 0).map((value) => (
          <Text
            key={value}
            {...getScalePoint(value, RADIUS + 22)}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.sans}
            fontSize={12}
            fill={colors.textMuted}
          >
            {formatCents(value)}
          </Text>
        ))}
      </Svg>
      <Animated.View style={[styles.arm, rotationStyle]}>
        {cents !== undefined && <View style={styles.needle} />}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    meter: { width: WIDTH, height: HEIGHT, overflow: "hidden" },
    // Centred on the pivot, so that it turns about it.
    arm: {
      position: "absolute",
      left: PIVOT.x - 2.5,
      top: PIVOT.y - RADIUS - NEEDLE_OVERHANG,
      width: 5,
      height: 2 * (RADIUS + NEEDLE_OVERHANG),
    },
    needle: { height: NEEDLE_LENGTH, borderRadius: 2.5, backgroundColor: colors.textPrimary },
  }),
);
