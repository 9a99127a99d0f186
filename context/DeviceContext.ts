import type { DeviceServices } from "@/services/device/types";

import { createRequiredContext } from "./createRequiredContext";

export const [DeviceContext, useDevice] = createRequiredContext<DeviceServices>("Device");
