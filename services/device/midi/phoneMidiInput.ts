import { getMidiInputModule } from "@/modules/midi-input";

import type { MidiInput } from "./types";

export function createPhoneMidiInput(): MidiInput {
  // During a transition the next screen can open the device before the previous one closes it.
  let listenerCount = 0;
  return {
    listDevices: () => getMidiInputModule().listDevices(),

    subscribeToDevices(listener) {
      const subscription = getMidiInputModule().addListener("onDevicesChanged", listener);
      return () => subscription.remove();
    },

    openDevice(deviceId, { onPacket, onError }) {
      const nativeModule = getMidiInputModule();
      const subscription = nativeModule.addListener("onPacket", onPacket);
      listenerCount++;
      nativeModule.openDevice(deviceId).catch(onError);
      return () => {
        subscription.remove();
        listenerCount--;
        if (listenerCount === 0) {
          void nativeModule.closeDevice();
        }
      };
    },
  };
}
