import { getItem } from "../arrays";
import {
  type EditorState,
  extendToCaret,
  findSelectedEvent,
  placeCaret,
  stepCaret,
  wrapPosition,
} from "./editorState";
import { addPitches, removeSelectedPitch, requireSelection } from "./pitchEdits";
import { clearRange } from "./range";
import { EditRefusedError } from "./refusal";
import { createRests, type EventGroup, findGroup, isRest } from "./rhythm";
import { findNote, removeDanglingTies } from "./ties";
import { updateEvent, updateVoice } from "./updateScore";
import { findAdjacentPosition, getVoiceEvents, mergeRests } from "./voices";
import { writeEvent, writeEvents } from "./writeEvents";
import { createDuration, type Duration, type Tuplet } from "../score/duration";
import { createEvent, findEvent, isSamePosition } from "../score/events";
import type { Score, ScorePosition } from "../score/model";
import type { Pitch } from "../theory/pitch";

/** Writes a note, a chord or, without `pitches`, a rest, and moves the caret after it. */
export function enterEvent(
  state: EditorState,
  duration: Duration,
  pitches: readonly Pitch[],
): EditorState {
  const { score: oldScore, caret } = extendToCaret(state);
  const { score, end } = writeEvent(oldScore, caret, createEvent(duration, pitches));
  const selection = pitches.length > 0 ? { ...caret, noteIndex: pitches.length - 1 } : undefined;
  return { score, caret: wrapPosition(score, end), selection };
}

/** Adds `pitches` to the chord at the caret, or starts one there. The caret stays. */
export function stackPitches(
  state: EditorState,
  duration: Duration,
  pitches: readonly Pitch[],
): EditorState {
  const extended = extendToCaret(state);
  return findEvent(extended.score, extended.caret)?.notes.length
    ? addPitches(placeCaret(extended, {}), pitches)
    : { ...enterEvent(extended, duration, pitches), caret: extended.caret };
}

/** Changes the value of the selected note if the caret is on it, and not after it. */
export function changeDuration(state: EditorState, duration: Duration): EditorState {
  const { score, caret, selection, rangeAnchor } = state;
  const event = findSelectedEvent(state);
  if (!event || !selection || rangeAnchor || !isSamePosition(selection, caret)) {
    return state;
  }
  return { ...state, score: writeEvent(score, caret, { ...event, duration }).score };
}

/** Writes a tuplet of rests at the caret, for the next notes to fill. */
export function insertTuplet(state: EditorState, tuplet: Tuplet): EditorState {
  const { score, caret } = extendToCaret(state);
  const duration = createDuration(tuplet.unit, 0, tuplet);
  const rests = Array.from({ length: tuplet.actual }, () => createEvent(duration, []));
  return { score: writeEvents(score, caret, rests).score, caret };
}

/** Ties the selected chord to the next one. Before a rest, it adds a tied chord of `duration`. */
export function toggleTie(state: EditorState, duration: Duration): EditorState {
  const { selection, event, note } = requireSelection(state);
  const nextPosition = findAdjacentPosition(state.score, selection, 1);
  const nextEvent = nextPosition && findEvent(state.score, nextPosition);
  const isTied = !note.isTied || undefined;
  const hasNextNotes = nextEvent !== undefined && !isRest(nextEvent);
  if (isTied && hasNextNotes && !findNote(nextEvent, note.pitch)) {
    throw new EditRefusedError("noNextNote");
  }

  const end = { ...selection, offset: selection.offset + event.duration.ticks };
  const pitches = event.notes.map(({ pitch }) => pitch);
  const continued =
    isTied && !hasNextNotes
      ? enterEvent({ ...state, caret: wrapPosition(state.score, end) }, duration, pitches)
      : state;
  const notes = event.notes.map((member) => ({ ...member, isTied }));
  const score = updateEvent(continued.score, selection, () => ({ ...event, notes }));
  const { measureIndex } = selection;
  return { ...continued, score: removeDanglingTies(score, measureIndex, measureIndex) };
}

/** Deletes the range, the selected note or else the event before the caret, leaving rests. */
export function deleteSelection(state: EditorState): EditorState {
  if (state.rangeAnchor) {
    return clearRange(state);
  }
  if ((findSelectedEvent(state)?.notes.length ?? 0) > 1) {
    return removeSelectedPitch(state);
  }
  const isOnEmptyTuplet = findEmptyTuplet(state.score, state.caret) !== undefined;
  const position = state.selection ?? (isOnEmptyTuplet ? state : stepCaret(state, -1)).caret;
  const score = clearEvent(state.score, position);
  return placeCaret({ score, caret: position }, {});
}

function findEmptyTuplet(score: Score, position: ScorePosition): EventGroup | undefined {
  const events = getVoiceEvents(getItem(score.measures, position.measureIndex), position);
  const group = findGroup(events, position.offset);
  return group?.isTuplet && group.events.every(isRest) ? group : undefined;
}

function clearEvent(score: Score, position: ScorePosition): Score {
  const { measureIndex } = position;
  const { ticks, timeSignature } = getItem(score.measures, measureIndex);
  if (!findEvent(score, position)) {
    return score;
  }
  const tuplet = findEmptyTuplet(score, position);
  const clearedScore = tuplet
    ? writeEvents(
        score,
        { ...position, offset: tuplet.start },
        createRests(tuplet.start, tuplet.end, timeSignature),
      ).score
    : updateEvent(score, position, ({ duration }) => createEvent(duration, []));
  const mergedScore = updateVoice(clearedScore, position, (events) => mergeRests(events, ticks));
  return removeDanglingTies(mergedScore, measureIndex, measureIndex);
}
