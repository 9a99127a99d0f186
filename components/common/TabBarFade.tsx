import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TAB_BAR_HEIGHT } from "@/constants/theme";
import { useBottomMargin } from "@/hooks/useBottomInset";

type TabBarFadeProps = {
  /** The screen's background, as `#RRGGBB`. */
  color: string;
};

/** Fades out the content that scrolls behind and below the floating tab bar. */
export default function TabBarFade({ color }: TabBarFadeProps): ReactNode {
  const height = useBottomMargin() + TAB_BAR_HEIGHT;
  return <LinearGradient colors={[`${color}00`, color, color]} style={[styles.fade, { height }]} />;
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
});
