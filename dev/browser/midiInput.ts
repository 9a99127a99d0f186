import { FakeMidiInput } from "../midi/fakeMidiInput";

/** In the browser's console: `midiKeyboard.setPlugged(true)`, `midiKeyboard.playChord([60, 64, 67])`. */
export function createBrowserMidiInput(): FakeMidiInput {
  const midiKeyboard = new FakeMidiInput();
  Object.assign(window, { midiKeyboard });
  return midiKeyboard;
}
