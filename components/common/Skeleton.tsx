import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";

import CardList from "./CardList";

const HALF_CYCLE_MS = 600;
const MIN_OPACITY = 0.45;

type SkeletonProps = { rowCount?: number };

export default function Skeleton({ rowCount = 4 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: HALF_CYCLE_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t("loading")}>
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <Animated.View key={index} style={[styles.row, pulseStyle]}>
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
            <View style={[styles.block, styles.pill]} />
          </Animated.View>
        ))}
      </CardList>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
    block: { borderRadius: RADII.key, backgroundColor: colors.surfaceMuted },
    tile: { width: 48, height: 40 },
    lines: { flex: 1, gap: SPACING.sm },
    title: { width: "80%", height: 12 },
    subtitle: { width: "50%", height: 10 },
    pill: { width: 56, height: 24 },
  }),
);
