import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { Provider } from "react-redux";

import PreferencesProvider from "@/context/PreferencesProvider";
import { AccountContext } from "@/context/SessionContext";
import { useAccountStore } from "@/hooks/useAccountStore";
import { useAppFonts } from "@/hooks/useAppFonts";

import AppShell from "./AppShell";
import StorageErrorScreen from "./common/StorageErrorScreen";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the account's stored data have been read. */
export default function StoreGate(): ReactNode {
  const areFontsReady = useAppFonts();
  const accountStore = useAccountStore();
  const isReady = areFontsReady && accountStore.status !== "opening";
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (accountStore.status === "failed") {
    return (
      <PreferencesProvider language="system" appearance="system">
        <StorageErrorScreen onRetry={accountStore.retry} />
      </PreferencesProvider>
    );
  }
  return (
    <Provider store={accountStore.store}>
      <AccountContext value={accountStore.account}>
        <AppShell />
      </AccountContext>
    </Provider>
  );
}
