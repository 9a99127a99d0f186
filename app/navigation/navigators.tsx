import {
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import Icon from "@/components/common/Icon";
import TabBar from "@/components/common/TabBar";
import type { RootStackParams, TabParams } from "@/types/navigation";

type TabIconName = "home" | "musical-notes" | "checkbox" | "document-text" | "people" | "school";

export const RootStack = createNativeStackNavigator<RootStackParams>();
export const Tabs = createBottomTabNavigator<TabParams>();

/** Each screen draws its own `AppBar`. */
export const SCREEN_OPTIONS = { headerShown: false };

export function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) =>
      focused ? (
        <Icon name={icon} size={size} color="primary" />
      ) : (
        <Icon name={`${icon}-outline`} size={size} color="textMuted" />
      ),
  };
}
