import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "@/context/DeviceContext";
import {
  createEditCommand,
  createSession,
  type EditorCommand,
  type EditorSession,
  enterMidiNumbers,
} from "@/music/editing/editorSession";
import { type Edit, type EditorState, findSelectedEvent } from "@/music/editing/editorState";
import { EditRefusedError } from "@/music/editing/refusal";
import type { Score } from "@/music/score/model";
import { getMidiNumber } from "@/music/theory/pitch";
import { showToast } from "@/utils/toast";

import { type NoteInput, useNoteInput } from "../input/useNoteInput";
import { useNotePlayer } from "../playback/useNotePlayer";
import { useStableCallback } from "../useStableCallback";

const INPUT_MODES = ["keys", "midi", "voice"] as const;

export interface ScoreEditor {
  readonly session: EditorSession;
  readonly state: EditorState;
  readonly runCommand: (command: EditorCommand) => void;
  readonly applyEdit: (edit: Edit) => void;
  /** Enters the notes of the on-screen piano, a MIDI keyboard or the microphone. */
  readonly input: NoteInput;
}

/** Holds an editing session. A note sounds when it is entered, changed or selected. */
export function useScoreEditor(initialScore: Score, isPlaying: boolean): ScoreEditor {
  const { t } = useTranslation("editor");
  const { haptics } = useDevice();
  const { playChords } = useNotePlayer();
  const [session, setSession] = useState(() => createSession(initialScore));
  // Two notes can arrive before React renders the first.
  const latestSession = useRef(session);

  function executeCommand(command: EditorCommand, isSilent: boolean): void {
    const before = latestSession.current;
    const result = attemptCommand(command, before);
    if (result instanceof EditRefusedError) {
      haptics.playEffect("warning");
      showToast("error", t(`refusals.${result.reason}`));
      return;
    }
    latestSession.current = result;
    setSession(result);
    const notes = findSelectedEvent(result.history.present)?.notes;
    if (
      notes &&
      notes !== findSelectedEvent(before.history.present)?.notes &&
      !isSilent &&
      !isPlaying
    ) {
      playChords([notes.map(({ pitch }) => getMidiNumber(pitch))]);
    }
  }

  const input = useNoteInput({
    modes: INPUT_MODES,
    onNotes: (midiNumbers, { mode }) =>
      executeCommand(enterMidiNumbers(midiNumbers), mode === "voice"),
  });
  const runCommand = useStableCallback((command: EditorCommand) =>
    executeCommand(command, input.isMicrophoneMode),
  );

  return {
    session,
    state: session.history.present,
    runCommand,
    applyEdit: useStableCallback((edit: Edit) => runCommand(createEditCommand(edit))),
    input,
  };
}

function attemptCommand(
  command: EditorCommand,
  session: EditorSession,
): EditorSession | EditRefusedError {
  try {
    return command(session);
  } catch (error) {
    if (error instanceof EditRefusedError) {
      return error;
    }
    throw error;
  }
}
