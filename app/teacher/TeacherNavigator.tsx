import type { ReactNode } from "react";

import TeacherTabs from "./TeacherTabs";
import { RootStack, SCREEN_OPTIONS } from "../navigation/navigators";

export default function TeacherNavigator(): ReactNode {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={TeacherTabs} />
    </RootStack.Navigator>
  );
}
