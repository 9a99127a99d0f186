import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

import { PianoSynth } from "./audio/pianoSynth";
import { createConnectivity } from "./connectivity";
import { createDocumentPicker } from "./documents/documentPicker";
import { fileSharing } from "./documents/fileSharing";
import { printer } from "./documents/printer";
import { haptics } from "./haptics";
import { lifecycle } from "./lifecycle";
import { secureStorage } from "./secureStorage";
import type { DeviceServices } from "./types";

const UUID_BYTE_COUNT = 16;

export function createPhoneServices(): DeviceServices {
  return {
    connectivity: createConnectivity(),
    createId: () => v4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
    documentPicker: createDocumentPicker(),
    fileSharing,
    haptics,
    keyValueStorage: AsyncStorage,
    lifecycle,
    printer,
    secureStorage,
    synth: new PianoSynth(),
  };
}
