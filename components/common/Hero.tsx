import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

type HeroProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** The gradient header. It extends under the status bar, which it turns light. */
export default function Hero({ children, style }: HeroProps): ReactNode {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + SPACING.lg;
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ paddingTop }, style]}
    >
      {isFocused && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}
