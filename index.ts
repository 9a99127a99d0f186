import { registerRootComponent } from "expo";
import { createElement } from "react";

import AppRoot from "@/app/AppRoot";
import { createPhoneServices } from "@/services/device/phoneServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "");
if (!apiUrl?.startsWith("https://")) {
  throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must be set to an https:// address at build time`);
}
const device = createPhoneServices();

registerRootComponent(() => createElement(AppRoot, { apiUrl, device }));
