import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import { MAX_SCORE } from "@/music/exercises/scoring";

import AppText from "./AppText";

const FILL_DURATION_MS = 400;
const SIZES = {
  small: { diameter: 46, strokeWidth: 4, variant: "label" },
  large: { diameter: 70, strokeWidth: 6, variant: "title1" },
} as const;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ScoreRingProps = { score: number; label: string; size?: keyof typeof SIZES };

/** An exercise score out of 100. The large ring fills when it appears. */
export default function ScoreRing({ score, label, size = "small" }: ScoreRingProps): ReactNode {
  const { colors } = useTheme();
  const { diameter, strokeWidth, variant } = SIZES[size];
  const circle = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: (diameter - strokeWidth) / 2,
    strokeWidth,
    fill: "none",
  };
  const circumference = 2 * Math.PI * circle.r;

  const filledRatio = useSharedValue(size === "large" ? 0 : score / MAX_SCORE);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledRatio.get()),
  }));
  useEffect(() => {
    filledRatio.set(
      withTiming(score / MAX_SCORE, {
        duration: FILL_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [filledRatio, score]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View style={styles.arc}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          {score > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors.brand}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <AppText variant={variant} allowFontScaling={false}>
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
