// Note entry in a part-writing task. The caret never rests on the given voice, which locks it.
import { createSlotEvent, findPitch, getScorePosition, type SlotAddress } from "./taskScore";
import { getItem, getLastItem } from "../../arrays";
import { updateEvent } from "../../editing/updateScore";
import type { PartWritingTask } from "../../harmony/task";
import {
  getRangeCenterMidiNumber,
  isInVoiceRange,
  VOCAL_OCTAVES,
  type Voice,
  VOICES,
} from "../../harmony/voices";
import type { Score } from "../../score/model";
import { getMidiNumber, type Pitch, SEMITONES_PER_OCTAVE } from "../../theory/pitch";
import { spellMidiNumber } from "../../theory/spelling";
import type { PlayedResponse } from "../playedResponse";

/** Where the caret goes after a note: down the chord, or along the voice. */
export type EntryOrder = "byChord" | "byVoice";

export interface EntryState {
  readonly task: PartWritingTask;
  readonly score: Score;
  readonly caret: SlotAddress;
}

/** Starts at the first unwritten note. */
export function createEntryState(task: PartWritingTask, score: Score): EntryState {
  const addresses = listAddresses(task, "byChord");
  const caret = addresses.find((address) => !findPitch(task, score, address));
  return { task, score, caret: caret ?? getItem(addresses, 0) };
}

export function listWritableVoices(task: PartWritingTask): Voice[] {
  return VOICES.filter((voice) => voice !== task.givenVoice?.voice);
}

/** Writes a note at the caret, or a chord in the caret's slot, and advances. */
export function enterNotes(
  state: EntryState,
  { source, midiNumbers }: PlayedResponse,
  order: EntryOrder,
): EntryState {
  if (midiNumbers.length > 1) {
    return enterChord(state, midiNumbers);
  }
  const midiNumber = getItem(midiNumbers, 0);
  const writtenNumber = source === "voice" ? moveToVoiceOctave(state, midiNumber) : midiNumber;
  return advanceCaret(writeMidiNumber(state, writtenNumber), 1, order);
}

/** Moves the note at the caret or, if there is none, the one before. */
export function shiftOctave(state: EntryState, octaveCount: number, order: EntryOrder): EntryState {
  return updateLatestNote(state, order, (pitch) => {
    const octave = pitch.octave + octaveCount;
    return VOCAL_OCTAVES.includes(octave) ? { ...pitch, octave } : pitch;
  });
}

/** Sets the accidental of the note at the caret or, if there is none, of the one before. */
export function alterNote(state: EntryState, alter: number, order: EntryOrder): EntryState {
  return updateLatestNote(state, order, (pitch) => ({ ...pitch, alter }));
}

/** Removes the note at the caret or, if there is none, the one before. */
export function deleteNote(state: EntryState, order: EntryOrder): EntryState {
  const target = selectLatestNote(state, order);
  return findCaretPitch(target) ? writePitch(target, undefined) : target;
}

export function moveCaret(state: EntryState, target: Partial<SlotAddress>): EntryState {
  const caret = { ...state.caret, ...target };
  const isWritable =
    caret.position in state.task.slots && caret.voice !== state.task.givenVoice?.voice;
  return isWritable ? { ...state, caret } : state;
}

export function findCaretPitch({ task, score, caret }: EntryState): Pitch | undefined {
  return findPitch(task, score, caret);
}

/** Returns the note that the next one is likely near: the voice's latest, or mid-range. */
export function getAnchorMidiNumber({ task, score, caret }: EntryState): number {
  for (let position = caret.position; position >= 0; position--) {
    const pitch = findPitch(task, score, { position, voice: caret.voice });
    if (pitch) {
      return getMidiNumber(pitch);
    }
  }
  return getRangeCenterMidiNumber(caret.voice);
}

/** Gives the notes to the writable voices from the top down. The given note may be played too. */
function enterChord(state: EntryState, midiNumbers: readonly number[]): EntryState {
  const { givenNote } = getItem(state.task.slots, state.caret.position);
  const voices = listWritableVoices(state.task);
  const notes = [...midiNumbers].sort((first, second) => second - first);
  if (givenNote) {
    const index = givenNote.voice === "soprano" ? 0 : notes.length - 1;
    if (notes.length > voices.length || notes[index] === getMidiNumber(givenNote.pitch)) {
      notes.splice(index, 1);
    }
  }
  const written = voices.slice(0, notes.length).reduce((current, voice, index) => {
    const midiNumber = voice === "bass" ? getLastItem(notes) : getItem(notes, index);
    return writeMidiNumber(moveCaret(current, { voice }), midiNumber);
  }, state);
  return advanceCaret(written, 1, "byChord");
}

/** Returns the octave of `midiNumber` in the caret voice's range that is nearest its latest note. */
function moveToVoiceOctave(state: EntryState, midiNumber: number): number {
  const anchor = getAnchorMidiNumber(state);
  const chroma = midiNumber % SEMITONES_PER_OCTAVE;
  const candidates = VOCAL_OCTAVES.map((octave) => (octave + 1) * SEMITONES_PER_OCTAVE + chroma)
    .filter((candidate) => isInVoiceRange(state.caret.voice, candidate))
    .sort((first, second) => Math.abs(first - anchor) - Math.abs(second - anchor));
  return getItem(candidates, 0);
}

/** Writes `midiNumber` at the caret, in the spelling of the slot's chord. */
function writeMidiNumber(state: EntryState, midiNumber: number): EntryState {
  const { candidates } = getItem(state.task.slots, state.caret.position);
  const key = candidates[0]?.arrival.key ?? state.task.key;
  const spellings = candidates.flatMap((candidate) => candidate.spellings);
  return writePitch(state, spellMidiNumber(midiNumber, key, spellings));
}

function updateLatestNote(
  state: EntryState,
  order: EntryOrder,
  update: (pitch: Pitch) => Pitch,
): EntryState {
  const target = selectLatestNote(state, order);
  const pitch = findCaretPitch(target);
  return pitch ? { ...writePitch(target, update(pitch)), caret: state.caret } : state;
}

function writePitch(state: EntryState, pitch: Pitch | undefined): EntryState {
  const position = getScorePosition(state.task, state.caret);
  const score = updateEvent(state.score, position, ({ duration }) =>
    createSlotEvent(duration, pitch),
  );
  return { ...state, score };
}

function selectLatestNote(state: EntryState, order: EntryOrder): EntryState {
  return findCaretPitch(state) ? state : advanceCaret(state, -1, order);
}

function advanceCaret(state: EntryState, stepCount: number, order: EntryOrder): EntryState {
  const { task, caret } = state;
  const addresses = listAddresses(task, order);
  const index = addresses.findIndex(
    ({ position, voice }) => position === caret.position && voice === caret.voice,
  );
  return { ...state, caret: addresses[index + stepCount] ?? caret };
}

function listAddresses(task: PartWritingTask, order: EntryOrder): SlotAddress[] {
  const voices = listWritableVoices(task);
  return order === "byChord"
    ? task.slots.flatMap(({ position }) => voices.map((voice) => ({ position, voice })))
    : voices.flatMap((voice) => task.slots.map(({ position }) => ({ position, voice })));
}
