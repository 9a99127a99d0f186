import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, use, useEffect } from "react";

import { AccountContext } from "@/context/SessionContext";
import { useTheme } from "@/context/ThemeContext";

import AdminNoticeScreen from "../auth/AdminNoticeScreen";
import AuthNavigator from "../auth/AuthNavigator";
import StudentNavigator from "../student/StudentNavigator";
import TeacherNavigator from "../teacher/TeacherNavigator";

/** Mounts only the navigator of the signed-in role, so no other screen can be reached. */
export default function RootNavigator(): ReactNode {
  const role = use(AccountContext)?.user.role;
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  // The window shows behind the screens while they rotate or the account changes.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      {role === undefined && <AuthNavigator />}
      {role === "student" && <StudentNavigator />}
      {role === "teacher" && <TeacherNavigator />}
      {role === "admin" && <AdminNoticeScreen />}
    </NavigationContainer>
  );
}
