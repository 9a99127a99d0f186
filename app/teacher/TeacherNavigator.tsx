import type { ReactNode } from "react";

import AssignedHomeworkScreen from "./AssignedHomeworkScreen";
import AssignHomeworkScreen from "./AssignHomeworkScreen";
import CorrectionScreen from "./CorrectionScreen";
import SchoolClassScreen from "./SchoolClassScreen";
import SessionFormScreen from "./SessionFormScreen";
import StudentAttemptScreen from "./StudentAttemptScreen";
import StudentScoreScreen from "./StudentScoreScreen";
import StudentScreen from "./StudentScreen";
import TeacherTabs from "./TeacherTabs";
import ChapterScreen from "../common/ChapterScreen";
import ScoreEditorScreen from "../common/ScoreEditorScreen";
import SessionDetailScreen from "../common/SessionDetailScreen";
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
      <RootStack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <RootStack.Screen name="SessionForm" component={SessionFormScreen} />
      <RootStack.Screen name="SchoolClass" component={SchoolClassScreen} />
      <RootStack.Screen name="Student" component={StudentScreen} />
      <RootStack.Screen name="StudentAttempt" component={StudentAttemptScreen} />
      <RootStack.Screen name="StudentScore" component={StudentScoreScreen} />
      <RootStack.Screen name="Thread" component={ThreadScreen} />
    </RootStack.Navigator>
  );
}
