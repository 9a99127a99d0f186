import type { ReactNode } from "react";

import ExerciseResultScreen from "./ExerciseResultScreen";
import ExerciseRunnerScreen from "./ExerciseRunnerScreen";
import HomeworkDetailScreen from "./HomeworkDetailScreen";
import PitchCheckScreen from "./PitchCheckScreen";
import StudentTabs from "./StudentTabs";
import ChapterScreen from "../common/ChapterScreen";
import ScoreEditorScreen from "../common/ScoreEditorScreen";
import SessionDetailScreen from "../common/SessionDetailScreen";
import ThreadScreen from "../common/ThreadScreen";
import { RootStack, SCREEN_OPTIONS } from "../navigation/navigators";

export default function StudentNavigator(): ReactNode {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={StudentTabs} />
      {/* Swiping the piano must not leave the screen. */}
      <RootStack.Screen
        name="ExerciseRunner"
        component={ExerciseRunnerScreen}
        options={{ gestureEnabled: false }}
      />
      <RootStack.Screen name="ExerciseResult" component={ExerciseResultScreen} />
      <RootStack.Screen
        name="ScoreEditor"
        component={ScoreEditorScreen}
        options={{ gestureEnabled: false }}
      />
      <RootStack.Screen name="Chapter" component={ChapterScreen} />
      <RootStack.Screen name="HomeworkDetail" component={HomeworkDetailScreen} />
      <RootStack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <RootStack.Screen name="Thread" component={ThreadScreen} />
      <RootStack.Screen name="PitchCheck" component={PitchCheckScreen} />
    </RootStack.Navigator>
  );
}
