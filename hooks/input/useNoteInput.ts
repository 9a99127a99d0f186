import { useState } from "react";

import type { MidiDevice } from "@/services/device/midi/types";

import { useMidiKeyboard } from "./useMidiKeyboard";

/** "keys" is the on-screen piano; "piano" is an acoustic one, heard by the microphone. */
export type NoteInputMode = "keys" | "midi" | "voice" | "piano";

interface NoteDetails {
  readonly mode: NoteInputMode;
  /** For a sung note: its distance from the MIDI number, from -50 to 50. */
  readonly centsOffset?: number;
}

interface NoteInputOptions {
  /** The modes to offer; the first one is selected initially. */
  readonly modes: readonly NoteInputMode[];
  /** `midiNumbers` is one note, or a chord in ascending order. */
  readonly onNotes: (midiNumbers: number[], details: NoteDetails) => void;
}

export interface NoteInput {
  readonly modes: readonly NoteInputMode[];
  readonly mode: NoteInputMode;
  /** Entered notes must stay silent in these modes. */
  readonly isMicrophoneMode: boolean;
  readonly midiDevice: MidiDevice | undefined;
  readonly setMode: (mode: NoteInputMode) => void;
  readonly emitNotes: (midiNumbers: number[], centsOffset?: number) => void;
}

/** The one interface for entering notes. Pass it to `InputModeSwitch` and `NoteInputSurface`. */
export function useNoteInput({ modes, onNotes }: NoteInputOptions): NoteInput {
  const [mode, setMode] = useState(modes[0] ?? "keys");
  const emitNotes = (midiNumbers: number[], centsOffset?: number): void =>
    onNotes(midiNumbers, { mode, centsOffset });
  const { activeDevice } = useMidiKeyboard(emitNotes, mode === "midi");
  const isMicrophoneMode = mode === "voice" || mode === "piano";
  return { modes, mode, isMicrophoneMode, midiDevice: activeDevice, setMode, emitNotes };
}
