import { type ReactNode, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DeviceContext } from "@/context/DeviceContext";
import { SessionManagerContext } from "@/context/SessionContext";
import type { DeviceServices } from "@/services/device/types";
import { SessionManager } from "@/services/session/sessionManager";

import StoreGate from "./StoreGate";

type AppRootProps = { apiUrl: string; device: DeviceServices };

/** The whole app. An entry point supplies the server's address and the device's services. */
export default function AppRoot({ apiUrl, device }: AppRootProps): ReactNode {
  const [manager] = useState(() => new SessionManager(apiUrl, device));
  useEffect(() => void manager.restoreSession(), [manager]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <SessionManagerContext value={manager}>
            <StoreGate />
          </SessionManagerContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
