// The caret and the selection. They are part of each undo step, so undo shows what it restores.
import { getItem } from "../arrays";
import { insertMeasures } from "./measures";
import { listOnsets } from "./rhythm";
import { listVoiceOffsets } from "./voices";
import type { Ticks } from "../score/duration";
import { findEvent } from "../score/events";
import type { Measure, Note, Score, ScoreEvent, ScorePosition, VoiceAddress } from "../score/model";

export interface NoteSelection extends ScorePosition {
  /** The note within its chord, lowest first. */
  readonly noteIndex: number;
}

export interface EditorState {
  readonly score: Score;
  /** Where the next note goes. After the last event, its offset equals the measure's length. */
  readonly caret: ScorePosition;
  /** The note that was last tapped or entered. */
  readonly selection?: NoteSelection;
  /** One end of a range whose other end is the caret. */
  readonly rangeAnchor?: ScorePosition;
}

export type Edit = (state: EditorState) => EditorState;

/** Lists the offsets of a measure at which the caret can stand, in time order. */
export type OffsetLister = (measure: Measure, address: VoiceAddress) => Ticks[];

export function createEditorState(score: Score): EditorState {
  return { score, caret: { measureIndex: 0, offset: 0, staffIndex: 0, voiceIndex: 0 } };
}

/** Lists where analysis can be written: under any voice's event, or where some already is. */
export function listAnalysisOffsets(measure: Measure, address: VoiceAddress): Ticks[] {
  const offsets = new Set([
    ...listVoiceOffsets(measure, address),
    ...measure.staves.flatMap((staff) => staff.voices.flatMap(listOnsets)),
    ...measure.annotations.map(({ offset }) => offset).filter((offset) => offset < measure.ticks),
  ]);
  return [...offsets].sort((first, second) => first - second);
}

/** Returns the last valid caret position at or before `position`. */
export function snapPosition(
  score: Score,
  position: ScorePosition,
  listOffsets: OffsetLister = listVoiceOffsets,
): ScorePosition {
  const measureIndex = Math.max(0, Math.min(position.measureIndex, score.measures.length - 1));
  const measure = getItem(score.measures, measureIndex);
  const staffIndex = Math.max(0, Math.min(position.staffIndex, measure.staves.length - 1));
  const address = { staffIndex, voiceIndex: position.voiceIndex };
  const offset = listOffsets(measure, address).findLast((other) => other <= position.offset) ?? 0;
  return { ...address, measureIndex, offset };
}

function isCaretAtEnd({ score, caret }: EditorState): boolean {
  return caret.offset === getItem(score.measures, caret.measureIndex).ticks;
}

/** Returns where to write, since analysis can leave the caret in the middle of a held note. */
export function snapCaret(state: EditorState): ScorePosition {
  return isCaretAtEnd(state) ? state.caret : snapPosition(state.score, state.caret);
}

/** Turns the end of a measure into the start of the next one, if there is one. */
export function wrapPosition(score: Score, position: ScorePosition): ScorePosition {
  const { measureIndex, offset } = position;
  const isAtBarline = offset === getItem(score.measures, measureIndex).ticks;
  return isAtBarline && measureIndex + 1 < score.measures.length
    ? { ...position, measureIndex: measureIndex + 1, offset: 0 }
    : position;
}

/** Adds a measure if the caret is after the last event of the score. */
export function extendToCaret(state: EditorState): EditorState {
  const { score } = state;
  const extendedScore = isCaretAtEnd(state)
    ? insertMeasures(score, score.measures.length, 1)
    : score;
  return { score: extendedScore, caret: wrapPosition(extendedScore, snapCaret(state)) };
}

/** Moves the caret and selects the note there: by default the highest of a chord. */
export function placeCaret(
  state: EditorState,
  target: Partial<NoteSelection>,
  listOffsets?: OffsetLister,
): EditorState {
  const caret = snapPosition(state.score, { ...state.caret, ...target }, listOffsets);
  const noteCount = findEvent(state.score, caret)?.notes.length ?? 0;
  const noteIndex = Math.min(target.noteIndex ?? Infinity, noteCount - 1);
  const selection = noteCount > 0 ? { ...snapPosition(state.score, caret), noteIndex } : undefined;
  return { ...state, caret, selection };
}

export function stepCaret(
  state: EditorState,
  direction: -1 | 1,
  listOffsets: OffsetLister = listVoiceOffsets,
): EditorState {
  const { score, caret } = state;
  const measure = getItem(score.measures, caret.measureIndex);
  const offsets = listOffsets(measure, caret);
  const offset =
    direction > 0
      ? offsets.find((other) => other > caret.offset)
      : offsets.findLast((other) => other < caret.offset);
  if (offset !== undefined) {
    return placeCaret(state, { offset }, listOffsets);
  }
  const measureIndex = caret.measureIndex + direction;
  if (score.measures[measureIndex]) {
    return placeCaret(state, { measureIndex, offset: direction > 0 ? 0 : Infinity }, listOffsets);
  }
  const canAppend = direction > 0 && listOffsets === listVoiceOffsets && !state.rangeAnchor;
  return canAppend ? { score, caret: { ...caret, offset: measure.ticks } } : state;
}

/** Starts a range at the selected note or the caret, or ends the current range. */
export function toggleRange(state: EditorState): EditorState {
  const placed = placeCaret(state, state.selection ?? {});
  return { ...placed, rangeAnchor: state.rangeAnchor ? undefined : placed.caret };
}

/** Applies a change of structure at the caret, and keeps the caret inside the score. */
export function restructureScore(
  state: EditorState,
  update: (score: Score, caret: ScorePosition) => Score,
): EditorState {
  const score = update(state.score, snapPosition(state.score, state.caret));
  return { score, caret: snapPosition(score, state.caret) };
}

export function findSelectedEvent({ score, selection }: EditorState): ScoreEvent | undefined {
  return selection && findEvent(score, selection);
}

export function findSelectedNote(state: EditorState): Note | undefined {
  return state.selection && findSelectedEvent(state)?.notes[state.selection.noteIndex];
}
