import type { ReactNode } from "react";

import TeacherTabs from "./TeacherTabs";
import ChapterScreen from "../common/ChapterScreen";
import ScoreEditorScreen from "../common/ScoreEditorScreen";
import ThreadScreen from "../common/ThreadScreen";
import { RootStack, SCREEN_OPTIONS } from "../navigation/navigators";

export default function TeacherNavigator(): ReactNode {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={TeacherTabs} />
      <RootStack.Screen
        name="ScoreEditor"
        component={ScoreEditorScreen}
        options={{ gestureEnabled: false }}
      />
      <RootStack.Screen name="Chapter" component={ChapterScreen} />
      <RootStack.Screen name="Thread" component={ThreadScreen} />
    </RootStack.Navigator>
  );
}
