import { type ReactNode, useEffect, useState } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { APP_VERSION } from "@/constants/app";
import { CrashReporterContext } from "@/context/CrashReporterContext";
import { DeviceContext } from "@/context/DeviceContext";
import { SessionManagerContext } from "@/context/SessionContext";
import type { DeviceServices } from "@/services/device/types";
import { CrashReporter } from "@/services/diagnostics/crashReporter";
import { SessionManager } from "@/services/session/sessionManager";

import StoreGate from "./StoreGate";

const BUILD = { appVersion: APP_VERSION, platform: Platform.OS };

type AppRootProps = { apiUrl: string; device: DeviceServices };

/** The whole app. An entry point supplies the server's address and the device's services. */
export default function AppRoot({ apiUrl, device }: AppRootProps): ReactNode {
  const [manager] = useState(() => new SessionManager(apiUrl, device));
  const [crashReporter] = useState(() => new CrashReporter(manager.publicHttp, device, BUILD));
  useEffect(() => crashReporter.startReporting(), [crashReporter]);
  useEffect(() => void manager.restoreSession(), [manager]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <SessionManagerContext value={manager}>
            <CrashReporterContext value={crashReporter}>
              <StoreGate />
            </CrashReporterContext>
          </SessionManagerContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
