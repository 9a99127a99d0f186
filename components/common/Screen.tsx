import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/context/ThemeContext";
import { useHasTabBar } from "@/hooks/useBottomInset";

import TabBarFade from "./TabBarFade";

type ScreenProps = {
  children: ReactNode;
  background?: "background" | "surface";
  /** The content starts with a `Hero`, which extends under the status bar. */
  hasHero?: boolean;
};

/** The root of every screen: it clears the status bar, side cut-outs and the keyboard. */
export default function Screen({
  children,
  background = "background",
  hasHero,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const hasTabBar = useHasTabBar();
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: hasHero ? 0 : top, paddingLeft: left, paddingRight: right };
  return (
    // Android is edge-to-edge, so it does not resize the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, insetStyle, { backgroundColor: colors[background] }]}
    >
      {children}
      {hasTabBar && <TabBarFade color={colors[background]} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
