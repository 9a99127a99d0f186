import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import AppText from "@/components/common/AppText";
import { GRADES } from "@/constants/exercises";
import { useTheme } from "@/context/ThemeContext";

const DIAMETER = 36;
const STROKE_WIDTH = 3.5;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_LENGTH = CIRCUMFERENCE / GRADES.length;
const DASH_LENGTH = SEGMENT_LENGTH - 3;

type GradeRingProps = { grade: number | undefined };

export default function GradeRing({ grade = 0 }: GradeRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.segments}>
        <Svg width={DIAMETER} height={DIAMETER}>
          {GRADES.map((segmentGrade, index) => (
            <Circle
              key={segmentGrade}
              cx={DIAMETER / 2}
              cy={DIAMETER / 2}
              r={RADIUS}
              fill="none"
              stroke={colors.onHeroMuted}
              strokeWidth={STROKE_WIDTH}
              strokeOpacity={segmentGrade <= grade ? 1 : 0.25}
              strokeDasharray={[DASH_LENGTH, CIRCUMFERENCE - DASH_LENGTH]}
              strokeDashoffset={CIRCUMFERENCE - index * SEGMENT_LENGTH}
            />
          ))}
        </Svg>
      </View>
      <AppText variant="label" color="onHero" allowFontScaling={false}>
        {grade || "–"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: "center", justifyContent: "center" },
  segments: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
