import type { ReactNode } from "react";

import ToastHost from "@/components/common/ToastHost";
import { useCrashReporter } from "@/context/CrashReporterContext";
import PreferencesProvider from "@/context/PreferencesProvider";
import { useAppSelector } from "@/store/hooks";

import ErrorBoundary from "./ErrorBoundary";
import RootNavigator from "./navigation/RootNavigator";

export default function AppShell(): ReactNode {
  const { language, appearance } = useAppSelector((state) => state.preferences);
  const { reportError } = useCrashReporter();
  return (
    <PreferencesProvider language={language} appearance={appearance}>
      <ErrorBoundary onError={reportError}>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </PreferencesProvider>
  );
}
