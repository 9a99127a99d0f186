// Changes of pitch. Each applies to the selected note and to the notes tied to it.
import { getItem, getLastItem } from "../arrays";
import {
  type EditorState,
  findSelectedEvent,
  findSelectedNote,
  type NoteSelection,
} from "./editorState";
import { getKeyAt, spellDiatonicIndex } from "./entryPitch";
import { EditRefusedError } from "./refusal";
import { listTiedPositions, removeDanglingTies } from "./ties";
import { updateEvent } from "./updateScore";
import { comparePitches, findEvent } from "../score/events";
import type { Note, ScoreEvent } from "../score/model";
import { transposePitch } from "../theory/interval";
import { getDiatonicIndex, getMidiNumber, isSamePitch, type Pitch } from "../theory/pitch";

const MAX_ALTER = 2;
/** C0 to G9: what both MusicXML and MIDI can hold. */
const MIDI_RANGE = { lowest: 12, highest: 127 };

export function requireSelection(state: EditorState): {
  selection: NoteSelection;
  event: ScoreEvent;
  note: Note;
} {
  const { selection } = state;
  const [event, note] = [findSelectedEvent(state), findSelectedNote(state)];
  if (!selection || !event || !note) {
    throw new EditRefusedError("noNote");
  }
  return { selection, event, note };
}

/** Returns `pitch` with at most a double accidental. Refuses one outside the writable range. */
export function normalizePitch(pitch: Pitch): Pitch {
  const midiNumber = getMidiNumber(pitch);
  if (pitch.octave < 0 || midiNumber < MIDI_RANGE.lowest || midiNumber > MIDI_RANGE.highest) {
    throw new EditRefusedError("pitchOutOfRange");
  }
  return Math.abs(pitch.alter) > MAX_ALTER
    ? normalizePitch(transposePitch(pitch, { steps: Math.sign(pitch.alter), semitones: 0 }))
    : pitch;
}

/** Returns `notes` lowest first, without duplicates. */
export function normalizeChord(notes: readonly Note[]): Note[] {
  return notes
    .filter(
      (note, index) => notes.findIndex(({ pitch }) => isSamePitch(pitch, note.pitch)) === index,
    )
    .sort((first, second) => comparePitches(first.pitch, second.pitch));
}

/** Replaces the selected pitch with any number of pitches, and selects the last of them. */
function replaceSelectedPitch(
  state: EditorState,
  getReplacement: (pitch: Pitch, selection: NoteSelection) => readonly Pitch[],
): EditorState {
  const { selection, note: selectedNote } = requireSelection(state);
  const pitches = getReplacement(selectedNote.pitch, selection).map(normalizePitch);
  const replaceNote = (note: Note): Note[] =>
    isSamePitch(note.pitch, selectedNote.pitch)
      ? pitches.map((pitch) => ({ ...note, pitch }))
      : [note];

  const positions = listTiedPositions(state.score, selection, selectedNote.pitch);
  const editedScore = positions.reduce(
    (score, position) =>
      updateEvent(score, position, (event) => ({
        ...event,
        notes: normalizeChord(event.notes.flatMap(replaceNote)),
      })),
    state.score,
  );
  const [first, last] = [getItem(positions, 0), getLastItem(positions)];
  const score = removeDanglingTies(editedScore, first.measureIndex, last.measureIndex);
  const lastPitch = pitches.at(-1);
  const notes = findEvent(score, selection)?.notes ?? [];
  const noteIndex = notes.findLastIndex(({ pitch }) => !lastPitch || isSamePitch(pitch, lastPitch));
  return { ...state, score, selection: { ...selection, noteIndex } };
}

export function addPitches(state: EditorState, pitches: readonly Pitch[]): EditorState {
  return replaceSelectedPitch(state, (pitch) => [pitch, ...pitches]);
}

/** Removes one note from a chord of several. */
export function removeSelectedPitch(state: EditorState): EditorState {
  return replaceSelectedPitch(state, () => []);
}

/** A flat on F sharp respells it as G flat, and the reverse; any other accidental alters the note. */
export function setAlter(state: EditorState, alter: number): EditorState {
  return replaceSelectedPitch(state, (pitch) => {
    const enharmonic = transposePitch(pitch, { steps: -alter, semitones: 0 });
    const isRespelling =
      pitch.alter === -alter && Math.abs(alter) === 1 && enharmonic.alter === alter;
    return [isRespelling ? enharmonic : { ...pitch, alter }];
  });
}

export function shiftAlter(state: EditorState, semitones: number): EditorState {
  return setAlter(state, requireSelection(state).note.pitch.alter + semitones);
}

/** Moves the selected note by `stepCount` lines and spaces, within the key signature. */
export function moveBySteps(state: EditorState, stepCount: number): EditorState {
  return replaceSelectedPitch(state, (pitch, selection) => [
    spellDiatonicIndex(getDiatonicIndex(pitch) + stepCount, getKeyAt(state.score, selection)),
  ]);
}

/** Cycles through the enharmonic spellings of the selected note, the simplest ones first. */
export function respellNote(state: EditorState): EditorState {
  return replaceSelectedPitch(state, (pitch) => {
    const spellings = [-2, -1, 0, 1, 2]
      .map((steps) => transposePitch(pitch, { steps, semitones: 0 }))
      .filter(({ alter }) => Math.abs(alter) <= MAX_ALTER)
      .sort((first, second) => Math.abs(first.alter) - Math.abs(second.alter));
    // A black key alternates between its sharp and its flat.
    const cycle = spellings[0]?.alter === 0 ? spellings : spellings.slice(0, 2);
    const index = cycle.findIndex((spelling) => isSamePitch(spelling, pitch));
    return [getItem(cycle, (index + 1) % cycle.length)];
  });
}
