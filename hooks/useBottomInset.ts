import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING, TAB_BAR_HEIGHT } from "@/constants/theme";

/** Returns the distance from the bottom of the window to a bar that clears the home indicator. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

export function useHasTabBar(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Returns the padding that keeps scrolled content above the floating tab bar, if there is one. */
export function useBottomInset(): number {
  const hasTabBar = useHasTabBar();
  return useBottomMargin() + (hasTabBar ? TAB_BAR_HEIGHT + SPACING.lg : 0);
}
