import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SchoolNavigator from "../common/SchoolNavigator";
import { createTabOptions, renderTabBar, SCREEN_OPTIONS, Tabs } from "../navigation/navigators";

export default function TeacherTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen
        name="SchoolTab"
        component={SchoolNavigator}
        options={createTabOptions(t("tabs.school"), "school")}
      />
    </Tabs.Navigator>
  );
}
