import { createPhoneServices } from "@/services/device/phoneServices";
import type { DeviceServices } from "@/services/device/types";

import { browserConnectivity } from "./connectivity";

/** The phone's services, with a stand-in for each one that has no browser form. */
export function createBrowserServices(): DeviceServices {
  const phoneServices = createPhoneServices();
  return {
    ...phoneServices,
    connectivity: browserConnectivity,
    haptics: { playEffect: () => undefined },
    secureStorage: phoneServices.keyValueStorage,
  };
}
