import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "./types";

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google address; the app talks to the school's server only.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
