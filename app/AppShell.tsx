import type { ReactNode } from "react";

import ToastHost from "@/components/common/ToastHost";
import PreferencesProvider from "@/context/PreferencesProvider";
import { useAppSelector } from "@/store/hooks";

import RootNavigator from "./navigation/RootNavigator";

export default function AppShell(): ReactNode {
  const { language, appearance } = useAppSelector((state) => state.preferences);
  return (
    <PreferencesProvider language={language} appearance={appearance}>
      <RootNavigator />
      <ToastHost />
    </PreferencesProvider>
  );
}
