import type { Microphone, Synth } from "./audio/types";
import type { DocumentPicker, FileSharing, Printer } from "./documents/types";
import type { MidiInput } from "./midi/types";

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The keychain or keystore, for small secrets. */
export type SecureStorage = KeyValueStorage;

export interface Connectivity {
  /** Calls `listener` with the current state, then with each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export type HapticEffect = "selection" | "impact" | "success" | "warning";

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

/** What the app needs from the device. An entry point passes the implementations to `AppRoot`. */
export interface DeviceServices {
  readonly connectivity: Connectivity;
  readonly createId: () => string;
  readonly documentPicker: DocumentPicker;
  readonly fileSharing: FileSharing;
  readonly haptics: Haptics;
  readonly keyValueStorage: KeyValueStorage;
  readonly lifecycle: AppLifecycle;
  readonly printer: Printer;
  readonly microphone: Microphone;
  readonly midiInput: MidiInput;
  readonly secureStorage: SecureStorage;
  readonly synth: Synth;
}
