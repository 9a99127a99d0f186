// The development entry point: the phone's services on a phone, and stand-ins in the browser.
import AppRoot from "@/app/AppRoot";
import { createPhoneServices } from "@/services/device/phoneServices";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { getDevApiUrl } from "./apiUrl";
import { createBrowserServices } from "./browser/browserServices";

const apiUrl = getDevApiUrl();
const device = Platform.OS === "web" ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => <AppRoot apiUrl={apiUrl} device={device} />);
