import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { useAccount } from "@/context/SessionContext";
import type { SchoolStackParams } from "@/types/navigation";

import BookScreen from "./BookScreen";
import ChangePasswordScreen from "./ChangePasswordScreen";
import ChapterScreen from "./ChapterScreen";
import CreditsScreen from "./CreditsScreen";
import DiscussionsScreen from "./DiscussionsScreen";
import PrivacyScreen from "./PrivacyScreen";
import SchoolScreen from "./SchoolScreen";
import SettingsScreen from "./SettingsScreen";
import TimetableScreen from "./TimetableScreen";
import { SCREEN_OPTIONS } from "../navigation/navigators";
import ProgressScreen from "../student/ProgressScreen";

const SchoolStack = createNativeStackNavigator<SchoolStackParams>();

export default function SchoolNavigator(): ReactNode {
  const isStudent = useAccount().user.role === "student";
  return (
    <SchoolStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <SchoolStack.Screen name="School" component={SchoolScreen} />
      <SchoolStack.Screen name="Timetable" component={TimetableScreen} />
      {isStudent && <SchoolStack.Screen name="Progress" component={ProgressScreen} />}
      <SchoolStack.Screen name="Settings" component={SettingsScreen} />
      <SchoolStack.Screen name="Discussions" component={DiscussionsScreen} />
      <SchoolStack.Screen name="Book" component={BookScreen} />
      <SchoolStack.Screen name="Chapter" component={ChapterScreen} />
      <SchoolStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <SchoolStack.Screen name="Privacy" component={PrivacyScreen} />
      <SchoolStack.Screen name="Credits" component={CreditsScreen} />
    </SchoolStack.Navigator>
  );
}
