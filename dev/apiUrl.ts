import Constants from "expo-constants";
import { Platform } from "react-native";

import { DEFAULT_API_PORT } from "./ports";

/** The development server runs on the machine that serves this bundle. */
export function getDevApiUrl(): string {
  const isBrowser = Platform.OS === "web";
  if (isBrowser && !__DEV__) {
    // The test server serves the exported preview itself.
    return window.location.origin;
  }
  const hostname = isBrowser
    ? window.location.hostname
    : Constants.expoConfig?.hostUri?.split(":")[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT}`;
}
