// Note entry in a part-writing task. The caret never rests on the given voice, which locks it.
import { createSlotEvent, findPitch, getScorePosition, type SlotAddress } from "./taskScore";
import { getItem } from "../../arrays";
import { updateEvent } from "../../editing/updateScore";
import type { PartWritingTask } from "../../harmony/task";
import { type Voice, VOICE_RANGES, VOICES } from "../../harmony/voices";
import type { Score } from "../../score/model";
import { getMidiNumber, type Pitch } from "../../theory/pitch";
import { spellMidiNumber } from "../../theory/spelling";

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

/** Writes `midiNumber` at the caret in the spelling of the slot's chord, and advances. */
export function enterNote(state: EntryState, midiNumber: number, order: EntryOrder): EntryState {
  const { candidates } = getItem(state.task.slots, state.caret.position);
  const key = candidates[0]?.arrival.key ?? state.task.key;
  const spellings = candidates.flatMap((candidate) => candidate.spellings);
  return advanceCaret(writePitch(state, spellMidiNumber(midiNumber, key, spellings)), 1, order);
}

/** Sets the accidental of the note at the caret or, if there is none, of the one before. */
export function alterNote(state: EntryState, alter: number, order: EntryOrder): EntryState {
  const target = selectLatestNote(state, order);
  const pitch = findCaretPitch(target);
  return pitch ? { ...writePitch(target, { ...pitch, alter }), caret: state.caret } : state;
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
  const { lowest, highest } = VOICE_RANGES[caret.voice];
  return Math.round((getMidiNumber(lowest) + getMidiNumber(highest)) / 2);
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
