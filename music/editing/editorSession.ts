// The commands of the editor, shared by its panels, the hardware keyboard and note input.
import { getLastItem } from "../arrays";
import { createEditorState, type Edit, type EditorState, findSelectedEvent } from "./editorState";
import { spellMidiNumbers, spellNearestStep, spellStepAbove } from "./entryPitch";
import {
  createHistory,
  type History,
  pushState,
  redoStep,
  replaceState,
  undoStep,
} from "./history";
import { changeDuration, enterEvent, stackPitches, toggleTie } from "./noteEntry";
import { addPitches, normalizePitch } from "./pitchEdits";
import { type Clipboard, copyRange, pasteClipboard } from "./range";
import { createDuration, type Duration, type NoteValue } from "../score/duration";
import type { Score } from "../score/model";
import type { Pitch, Step } from "../theory/pitch";

export const ENTRY_VALUES = ["whole", "half", "quarter", "eighth", "16th", "32nd"] as const;

export interface EditorSession {
  readonly history: History<EditorState>;
  /** The value of the next note or rest. */
  readonly duration: Duration;
  /** Entered notes stack on the caret instead of following one another. */
  readonly isChordMode: boolean;
  readonly clipboard: Clipboard;
}

/** Throws `EditRefusedError` if it cannot be applied. */
export type EditorCommand = (session: EditorSession) => EditorSession;

export function createSession(score: Score): EditorSession {
  return {
    history: createHistory(createEditorState(score)),
    duration: createDuration("quarter"),
    isChordMode: false,
    clipboard: [],
  };
}

/** An edit that changes the score is one undo step; a move of the caret is none. */
export function createEditCommand(edit: Edit): EditorCommand {
  return (session) => {
    const { history } = session;
    const state = edit(history.present);
    const updateHistory = state.score === history.present.score ? replaceState : pushState;
    return { ...session, history: updateHistory(history, state) };
  };
}

function enterPitches(session: EditorSession, pitches: readonly Pitch[]): EditorSession {
  const writePitches = session.isChordMode ? stackPitches : enterEvent;
  const edit: Edit = (state) => writePitches(state, session.duration, pitches.map(normalizePitch));
  return createEditCommand(edit)(session);
}

/** Enters one note or, from several MIDI numbers, a chord, spelled by the key. */
export function enterMidiNumbers(midiNumbers: readonly number[]): EditorCommand {
  return (session) => enterPitches(session, spellMidiNumbers(session.history.present, midiNumbers));
}

/** Enters a note by its letter. `isStacked` adds it above the selected chord. */
export function enterStep(step: Step, isStacked: boolean): EditorCommand {
  return (session) => {
    const state = session.history.present;
    const chord = findSelectedEvent(state);
    if (!chord || !(isStacked || session.isChordMode)) {
      return enterPitches(session, [spellNearestStep(state, step)]);
    }
    const pitch = spellStepAbove(state, step, getLastItem(chord.notes).pitch);
    return isStacked
      ? createEditCommand(() => addPitches(state, [pitch]))(session)
      : enterPitches(session, [pitch]);
  };
}

function selectDuration(session: EditorSession, duration: Duration): EditorSession {
  return createEditCommand((state) => changeDuration(state, duration))({ ...session, duration });
}

export function selectValue(value: NoteValue): EditorCommand {
  return (session) => selectDuration(session, createDuration(value));
}

export function toggleDots(dotCount: number): EditorCommand {
  return (session) => {
    const { value, dotCount: oldDotCount } = session.duration;
    return selectDuration(session, createDuration(value, oldDotCount === dotCount ? 0 : dotCount));
  };
}

export const enterRest: EditorCommand = (session) =>
  createEditCommand((state) => enterEvent(state, session.duration, []))(session);

export const tieNote: EditorCommand = (session) =>
  createEditCommand((state) => toggleTie(state, session.duration))(session);

export const toggleChordMode: EditorCommand = (session) => ({
  ...session,
  isChordMode: !session.isChordMode,
});

/** Copies the range and ends it, so that the next tap chooses where to paste. */
export const copySelection: EditorCommand = (session) => {
  const clipboard = copyRange(session.history.present);
  return createEditCommand((state) => ({ ...state, rangeAnchor: undefined }))({
    ...session,
    clipboard,
  });
};

export const pasteSelection: EditorCommand = (session) =>
  session.clipboard.length === 0
    ? session
    : createEditCommand((state) => pasteClipboard(state, session.clipboard))(session);

export const undoEdit: EditorCommand = (session) => ({
  ...session,
  history: undoStep(session.history),
});

export const redoEdit: EditorCommand = (session) => ({
  ...session,
  history: redoStep(session.history),
});
