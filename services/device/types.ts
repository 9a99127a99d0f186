import type { ComponentType } from "react";

import type { Microphone, Synth } from "./audio/types";
import type { DateTimePicker } from "./dateTime/types";
import type { DocumentPicker, FileSharing, FileViewer, Printer } from "./documents/types";
import type { MidiInput } from "./midi/types";

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The keychain or keystore, for small secrets. */
export type SecureStorage = KeyValueStorage;

/**
 * Text files by relative path, which the system neither backs up nor purges. A failed write leaves
 * the previous text intact. Calls for one path must not overlap.
 */
export type FileStorage = KeyValueStorage;

export interface HardwareKeyPress {
  /** The position of the key, as in the DOM: `KeyA`, `Digit1`, `ArrowLeft`. */
  readonly code: string;
  /** What the key types in the user's layout. */
  readonly character: string;
  readonly hasShift: boolean;
  /** Control or Command. */
  readonly hasCommand: boolean;
}

export interface HardwareKeyListenerProps {
  /** Returns whether the key was handled. */
  readonly onKeyPress: (keyPress: HardwareKeyPress) => boolean;
}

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

export interface UncaughtErrors {
  /** A fatal error ends the app once the promise of `listener` has settled. */
  subscribe(listener: (error: unknown) => Promise<void>): Unsubscribe;
}

export type VideoStatus = "buffering" | "ready" | "failed";

export interface VideoSurfaceProps {
  readonly url: string;
  /** Where playback starts once the video has loaded; later changes have no effect. */
  readonly startSec: number;
  /** Playback pauses when this becomes false. */
  readonly isActive: boolean;
  readonly onStatusChange: (status: VideoStatus, positionSec: number) => void;
}

/** What the app needs from the device. An entry point passes the implementations to `AppRoot`. */
export interface DeviceServices {
  /** Deletes the copies of the files that were picked, viewed, shared or printed. */
  readonly clearDocumentCache: () => Promise<void>;
  readonly connectivity: Connectivity;
  readonly createId: () => string;
  readonly createSocket: (url: string) => WebSocket;
  readonly dateTimePicker: DateTimePicker;
  readonly documentPicker: DocumentPicker;
  readonly fileSharing: FileSharing;
  readonly fileStorage: FileStorage;
  readonly fileViewer: FileViewer;
  readonly haptics: Haptics;
  /** Listens to a hardware keyboard, and holds the focus, while it is mounted. */
  readonly HardwareKeyListener: ComponentType<HardwareKeyListenerProps>;
  readonly keepScreenAwake: (tag: string) => Unsubscribe;
  readonly keyValueStorage: KeyValueStorage;
  readonly lifecycle: AppLifecycle;
  readonly printer: Printer;
  readonly microphone: Microphone;
  readonly midiInput: MidiInput;
  readonly secureStorage: SecureStorage;
  readonly synth: Synth;
  readonly uncaughtErrors: UncaughtErrors;
  /** Streams a video, with the system's controls. */
  readonly VideoSurface: ComponentType<VideoSurfaceProps>;
}
