import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

import { PhoneMicrophone } from "./audio/phoneMicrophone";
import { PianoSynth } from "./audio/pianoSynth";
import { createConnectivity } from "./connectivity";
import { dateTimePicker } from "./dateTime/dateTimePicker";
import { clearDocumentCache } from "./documents/documentCache";
import { createDocumentPicker } from "./documents/documentPicker";
import { fileSharing, fileViewer } from "./documents/fileSharing";
import { printer } from "./documents/printer";
import { fileStorage } from "./fileStorage";
import { createHaptics } from "./haptics";
import HardwareKeyListener from "./HardwareKeyListener";
import { keepScreenAwake } from "./keepAwake";
import { lifecycle } from "./lifecycle";
import { createPhoneMidiInput } from "./midi/phoneMidiInput";
import { secureStorage } from "./secureStorage";
import type { DeviceServices } from "./types";
import { uncaughtErrors } from "./uncaughtErrors";
import VideoSurface from "./VideoSurface";

const UUID_BYTE_COUNT = 16;

export function createPhoneServices(): DeviceServices {
  const microphone = new PhoneMicrophone();
  return {
    clearDocumentCache,
    connectivity: createConnectivity(),
    createId: () => v4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
    dateTimePicker,
    documentPicker: createDocumentPicker(),
    fileSharing,
    fileStorage,
    fileViewer,
    createSocket: (url) => new WebSocket(url),
    haptics: createHaptics(microphone),
    HardwareKeyListener,
    keepScreenAwake,
    keyValueStorage: AsyncStorage,
    lifecycle,
    printer,
    microphone,
    midiInput: createPhoneMidiInput(),
    secureStorage,
    synth: new PianoSynth(),
    uncaughtErrors,
    VideoSurface,
  };
}
