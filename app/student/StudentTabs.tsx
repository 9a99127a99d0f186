import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ExercisesScreen from "./ExercisesScreen";
import HomeworkScreen from "./HomeworkScreen";
import StudentHomeScreen from "./StudentHomeScreen";
import SchoolNavigator from "../common/SchoolNavigator";
import ScoresScreen from "../common/ScoresScreen";
import { createTabOptions, renderTabBar, SCREEN_OPTIONS, Tabs } from "../navigation/navigators";

export default function StudentTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen
        name="HomeTab"
        component={StudentHomeScreen}
        options={createTabOptions(t("tabs.home"), "home")}
      />
      <Tabs.Screen
        name="ScoresTab"
        component={ScoresScreen}
        options={createTabOptions(t("tabs.scores"), "musical-notes")}
      />
      <Tabs.Screen
        name="ExercisesTab"
        component={ExercisesScreen}
        options={createTabOptions(t("tabs.exercises"), "checkbox")}
      />
      <Tabs.Screen
        name="HomeworkTab"
        component={HomeworkScreen}
        options={createTabOptions(t("tabs.homework"), "document-text")}
      />
      <Tabs.Screen
        name="SchoolTab"
        component={SchoolNavigator}
        options={createTabOptions(t("tabs.school"), "school")}
      />
    </Tabs.Navigator>
  );
}
