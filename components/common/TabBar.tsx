import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING, TAB_BAR_HEIGHT } from "@/constants/theme";
import { createStyleHook, useTheme } from "@/context/ThemeContext";
import { useBottomMargin } from "@/hooks/useBottomInset";

import AppText from "./AppText";
import Touchable from "./Touchable";

const ICON_SIZE = 21;

export default function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  function pressTab(route: (typeof state.routes)[number], isFocused: boolean): void {
    // A nested stack listens to this event to return to its first screen.
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View style={[styles.container, { bottom: useBottomMargin() }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isFocused = index === state.index;
          const color = isFocused ? "primary" : "textMuted";
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isFocused}
              onPress={() => pressTab(route, isFocused)}
              style={styles.tab}
            >
              <View style={[styles.icon, isFocused && styles.focusedIcon]}>
                {options?.tabBarIcon?.({
                  focused: isFocused,
                  color: colors[color],
                  size: ICON_SIZE,
                })}
              </View>
              <AppText variant="micro" color={color} isCompact>
                {options?.title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) =>
  StyleSheet.create({
    container: {
      position: "absolute",
      left: SPACING.lg,
      right: SPACING.lg,
      alignItems: "center",
      pointerEvents: "box-none",
    },
    bar: {
      width: "100%",
      maxWidth: 480,
      height: TAB_BAR_HEIGHT,
      flexDirection: "row",
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.hero,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.tabBar,
    },
    tab: { flexGrow: 1, flexShrink: 1, alignItems: "center", justifyContent: "center", gap: 2 },
    icon: {
      width: 48,
      height: 28,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 14,
      overflow: "hidden",
    },
    focusedIcon: { backgroundColor: colors.primarySubtle },
  }),
);
