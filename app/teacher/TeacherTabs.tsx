import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import StudentsScreen from "./StudentsScreen";
import TeacherHomeScreen from "./TeacherHomeScreen";
import TeacherHomeworkScreen from "./TeacherHomeworkScreen";
import SchoolNavigator from "../common/SchoolNavigator";
import ScoresScreen from "../common/ScoresScreen";
import { createTabOptions, renderTabBar, SCREEN_OPTIONS, Tabs } from "../navigation/navigators";

export default function TeacherTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen
        name="HomeTab"
        component={TeacherHomeScreen}
        options={createTabOptions(t("tabs.home"), "home")}
      />
      <Tabs.Screen
        name="HomeworkTab"
        component={TeacherHomeworkScreen}
        options={createTabOptions(t("tabs.homework"), "document-text")}
      />
      <Tabs.Screen
        name="StudentsTab"
        component={StudentsScreen}
        options={createTabOptions(t("tabs.students"), "people")}
      />
      <Tabs.Screen
        name="ScoresTab"
        component={ScoresScreen}
        options={createTabOptions(t("tabs.scores"), "musical-notes")}
      />
      <Tabs.Screen
        name="SchoolTab"
        component={SchoolNavigator}
        options={createTabOptions(t("tabs.school"), "school")}
      />
    </Tabs.Navigator>
  );
}
