import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";

import type { SchoolStackParams } from "@/types/navigation";

type SchoolRoute = Extract<NavigatorScreenParams<SchoolStackParams>, { screen: string }>;

/** Returns a function that opens a screen of the School tab from any tab. Back leads to School. */
export function useOpenSchoolScreen(): (route: SchoolRoute) => void {
  const navigation = useNavigation();
  return (route) =>
    navigation.navigate("Tabs", {
      screen: "SchoolTab",
      params: { ...route, initial: false, pop: true },
    });
}
