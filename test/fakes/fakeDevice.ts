import { randomUUID } from "node:crypto";

import { FakeMidiInput } from "@/dev/midi/fakeMidiInput";

import { FakeDocumentPicker, FakeFileSharing, FakePrinter } from "./fakeDocuments";
import { FakeMicrophone } from "./fakeMicrophone";
import { FakeSynth } from "./fakeSynth";

export class FakeStorage {
  values = new Map();

  async getItem(key) {
    return this.values.get(key) ?? null;
  }

  async setItem(key, value) {
    this.values.set(key, value);
  }

  async removeItem(key) {
    this.values.delete(key);
  }
}

/** A device state, such as connectivity, that a test sets with `setValue`. */
class FakeSignal {
  listeners = new Set();

  constructor(value) {
    this.value = value;
  }

  subscribe(listener) {
    this.listeners.add(listener);
    listener(this.value);
    return () => this.listeners.delete(listener);
  }

  setValue(value) {
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  }
}

export function createFakeDevice() {
  return {
    clearDocumentCache: async () => undefined,
    connectivity: new FakeSignal(true),
    createId: randomUUID,
    // A socket that never opens.
    createSocket: () => ({ close: () => undefined }),
    dateTimePicker: { isDialog: false, Picker: () => null },
    documentPicker: new FakeDocumentPicker(),
    fileSharing: new FakeFileSharing(),
    fileStorage: new FakeStorage(),
    fileViewer: { viewFile: async () => undefined },
    haptics: { playEffect: () => undefined },
    HardwareKeyListener: () => null,
    keepScreenAwake: () => () => undefined,
    keyValueStorage: new FakeStorage(),
    lifecycle: new FakeSignal(true),
    printer: new FakePrinter(),
    microphone: new FakeMicrophone(),
    midiInput: new FakeMidiInput(),
    secureStorage: new FakeStorage(),
    synth: new FakeSynth(),
    uncaughtErrors: { subscribe: () => () => undefined },
    VideoSurface: () => null,
  };
}
