import type { ReactNode } from "react";

import AssignedHomeworkScreen from "./AssignedHomeworkScreen";
import AssignHomeworkScreen from "./AssignHomeworkScreen";
import CorrectionScreen from "./CorrectionScreen";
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
      <RootStack.Screen name="HomeworkDetail" component={AssignedHomeworkScreen} />
      <RootStack.Screen name="AssignHomework" component={AssignHomeworkScreen} />
      <RootStack.Screen
        name="Correction"
        component={CorrectionScreen}
        options={{ gestureEnabled: false }}
      />
      <RootStack.Screen name="Thread" component={ThreadScreen} />
    </RootStack.Navigator>
  );
}
