import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import AppText from "@/components/common/AppText";
import Icon, { type IconName } from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook, useTheme } from "@/context/ThemeContext";

// The drawn keyboard starts on C, and is measured in white keys.
const WHITE_KEY_INDICES = Array.from({ length: 15 }, (_, index) => index);
const BLACK_KEY_CENTERS = [1, 2, 4, 5, 6, 8, 9, 11, 12, 13];
const PRESSED_KEY_INDICES = [3, 5, 7, 10];
const KEYBOARD_HEIGHT = 2.5;

type VideoPosterProps = { icon: IconName; title: string; hint: string; onPress?: () => void };

export default function VideoPoster({ icon, title, hint, onPress }: VideoPosterProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const poster = (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      end={{ x: 1, y: 1 }}
      style={styles.poster}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="title2" color="onHero">
            {title}
          </AppText>
          <AppText variant="footnote" color="onHeroMuted">
            {hint}
          </AppText>
        </View>
        <View style={[styles.icon, onPress && styles.actionIcon]}>
          <Icon name={icon} size={24} color={onPress ? "heroStart" : "onHero"} />
        </View>
      </View>
      <View aria-hidden style={styles.keyboard}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WHITE_KEY_INDICES.length} ${KEYBOARD_HEIGHT}`}
        >
          {WHITE_KEY_INDICES.map((index) => (
            <Rect
              key={index}
              x={index + 0.03}
              width={0.94}
              height={KEYBOARD_HEIGHT}
              rx={0.12}
              fill={colors.onHeroMuted}
              opacity={onPress && PRESSED_KEY_INDICES.includes(index) ? 0.9 : 0.25}
            />
          ))}
          {BLACK_KEY_CENTERS.map((center) => (
            <Rect key={center} x={center - 0.3} width={0.6} height={1.5} fill={colors.heroStart} />
          ))}
        </Svg>
      </View>
    </LinearGradient>
  );
  return onPress ? <Touchable onPress={onPress}>{poster}</Touchable> : poster;
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    poster: {
      paddingTop: SPACING.sm,
      paddingBottom: 40,
      gap: SPACING.sm,
      borderRadius: RADII.card,
    },
    header: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
    titles: { flex: 1, gap: 2 },
    icon: { width: 52, height: 52, alignItems: "center", justifyContent: "center" },
    actionIcon: { borderRadius: 26, backgroundColor: colors.onHero },
    keyboard: { aspectRatio: WHITE_KEY_INDICES.length / KEYBOARD_HEIGHT },
  }),
);
