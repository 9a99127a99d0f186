import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import type { SchoolStackParams } from "@/types/navigation";

import SchoolScreen from "./SchoolScreen";
import SettingsScreen from "./SettingsScreen";
import { SCREEN_OPTIONS } from "../navigation/navigators";

const SchoolStack = createNativeStackNavigator<SchoolStackParams>();

export default function SchoolNavigator(): ReactNode {
  return (
    <SchoolStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <SchoolStack.Screen name="School" component={SchoolScreen} />
      <SchoolStack.Screen name="Settings" component={SettingsScreen} />
    </SchoolStack.Navigator>
  );
}
