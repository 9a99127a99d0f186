import type { PlayedResponse } from "@/music/exercises/playedResponse";
import type { Exercise } from "@/types/resources";

import { type NoteInput, useNoteInput } from "../input/useNoteInput";
import { useNotePlayer } from "../playback/useNotePlayer";

const DEVICE_MODES = ["midi", "voice", "piano"] as const;

/** The on-screen piano, which is always offered, and the devices that an exercise lists. */
export function useExerciseNoteInput(
  inputModes: Exercise["inputModes"],
  onPlayed: (played: PlayedResponse) => void,
): NoteInput {
  const { playChords } = useNotePlayer();
  return useNoteInput({
    modes: ["keys", ...DEVICE_MODES.filter((mode) => inputModes.includes(mode))],
    onNotes(midiNumbers, { mode, centsOffset }) {
      if (mode === "keys" || mode === "midi") {
        playChords([midiNumbers]);
      }
      onPlayed({ source: mode, midiNumbers, centsOffset });
    },
  });
}
