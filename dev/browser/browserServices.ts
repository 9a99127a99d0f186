import { createPhoneServices } from "@/services/device/phoneServices";
import type { DeviceServices } from "@/services/device/types";

import BrowserKeyListener from "./BrowserKeyListener";
import { browserConnectivity } from "./connectivity";
import { browserDateTimePicker } from "./dateTimePicker";
import { browserDocumentPicker, browserFileSharing, browserPrinter } from "./documents";
import { createBrowserFileStorage } from "./fileStorage";
import { browserMicrophone } from "./microphone";
import { createBrowserMidiInput } from "./midiInput";
import { browserUncaughtErrors } from "./uncaughtErrors";

/** The phone's services, with a stand-in for each one that has no browser form. */
export function createBrowserServices(): DeviceServices {
  const phoneServices = createPhoneServices();
  return {
    ...phoneServices,
    clearDocumentCache: async () => undefined,
    connectivity: browserConnectivity,
    dateTimePicker: browserDateTimePicker,
    documentPicker: browserDocumentPicker,
    fileSharing: browserFileSharing,
    fileStorage: createBrowserFileStorage(),
    fileViewer: { viewFile: browserFileSharing.shareFile },
    haptics: { playEffect: () => undefined },
    HardwareKeyListener: BrowserKeyListener,
    keepScreenAwake: () => () => undefined,
    printer: browserPrinter,
    microphone: browserMicrophone,
    midiInput: createBrowserMidiInput(),
    secureStorage: phoneServices.keyValueStorage,
    uncaughtErrors: browserUncaughtErrors,
  };
}
