// A range covers the time and the voices between its anchor and the caret, both included.
import { getItem } from "../arrays";
import { type EditorState, extendToCaret, placeCaret, snapPosition } from "./editorState";
import { normalizeChord, normalizePitch } from "./pitchEdits";
import { EditRefusedError } from "./refusal";
import { createRests, findGroup, isRest, listOnsets, sliceEvents, spliceEvents } from "./rhythm";
import { getStaffCount } from "./staves";
import { removeDanglingTies } from "./ties";
import { getVoiceEvents, mergeRests } from "./voices";
import { writeEvents } from "./writeEvents";
import { compareVoices } from "../score/choralVoices";
import type { Ticks } from "../score/duration";
import type {
  Articulation,
  Measure,
  Score,
  ScoreEvent,
  ScoreTime,
  VoiceAddress,
} from "../score/model";
import { type Interval, transposePitch } from "../theory/interval";

export const VOICE_INDICES = [0, 1, 2, 3];

export interface ScoreRange {
  readonly start: ScoreTime;
  /** Exclusive. */
  readonly end: ScoreTime;
  readonly firstVoice: VoiceAddress;
  readonly lastVoice: VoiceAddress;
}

/** Copied voices, whose staff indices count from the first copied staff. */
export type Clipboard = readonly (VoiceAddress & { readonly events: readonly ScoreEvent[] })[];

function compareTimes(first: ScoreTime, second: ScoreTime): number {
  return first.measureIndex - second.measureIndex || first.offset - second.offset;
}

/** Returns the range, or else that of the selected event. It never cuts a tuplet at its ends. */
export function getRange({ score, caret, selection, rangeAnchor }: EditorState): ScoreRange {
  const focus = snapPosition(score, rangeAnchor ? caret : (selection ?? caret));
  const anchor = rangeAnchor ?? focus;
  const times = [anchor, focus].flatMap((position) => {
    const { measureIndex, offset } = position;
    const group = findGroup(
      getVoiceEvents(getItem(score.measures, measureIndex), position),
      offset,
    );
    return [group?.start, group?.end].map((edge) => ({ measureIndex, offset: edge ?? offset }));
  });
  times.sort(compareTimes);
  const [firstVoice, lastVoice] =
    compareVoices(anchor, focus) < 0 ? [anchor, focus] : [focus, anchor];
  return { start: getItem(times, 0), end: getItem(times, 3), firstVoice, lastVoice };
}

function includesVoice({ firstVoice, lastVoice }: ScoreRange, voice: VoiceAddress): boolean {
  return compareVoices(firstVoice, voice) <= 0 && compareVoices(voice, lastVoice) <= 0;
}

/** Returns the offsets between which `range` covers one of its measures. */
export function getRangeOffsets(
  { start, end }: ScoreRange,
  measureIndex: number,
  measureTicks: Ticks,
): [Ticks, Ticks] {
  return [
    measureIndex === start.measureIndex ? start.offset : 0,
    measureIndex === end.measureIndex ? end.offset : measureTicks,
  ];
}

type VoiceUpdate = (
  events: readonly ScoreEvent[],
  offsets: [Ticks, Ticks],
  measure: Measure,
) => readonly ScoreEvent[];

function updateRangeVoices(score: Score, range: ScoreRange, update: VoiceUpdate): Score {
  const measures = score.measures.slice();
  for (let index = range.start.measureIndex; index <= range.end.measureIndex; index++) {
    const measure = getItem(measures, index);
    const offsets = getRangeOffsets(range, index, measure.ticks);
    const staves = measure.staves.map((staff, staffIndex) => ({
      ...staff,
      voices: staff.voices.map((events, voiceIndex) =>
        events.length > 0 && includesVoice(range, { staffIndex, voiceIndex })
          ? update(events, offsets, measure)
          : events,
      ),
    }));
    measures[index] = { ...measure, staves };
  }
  return removeDanglingTies(
    { ...score, measures },
    range.start.measureIndex,
    range.end.measureIndex,
  );
}

/** Returns the range, or else the instant at which the selected chord starts. */
function requireChordRange(state: EditorState): ScoreRange {
  const { selection, rangeAnchor } = state;
  if (rangeAnchor) {
    return getRange(state);
  }
  if (!selection) {
    throw new EditRefusedError("noNote");
  }
  const end = { ...selection, offset: selection.offset + 1 };
  return { start: selection, end, firstVoice: selection, lastVoice: selection };
}

/** Replaces each chord that starts in `range`; `update` also receives the first of them. */
function updateChords(
  state: EditorState,
  range: ScoreRange,
  update: (event: ScoreEvent, firstEvent: ScoreEvent) => ScoreEvent,
): EditorState {
  let firstEvent: ScoreEvent | undefined;
  const score = updateRangeVoices(state.score, range, (events, [start, end]) =>
    listOnsets(events).map((onset, index) => {
      const event = getItem(events, index);
      if (isRest(event) || onset < start || onset >= end) {
        return event;
      }
      firstEvent ??= event;
      return update(event, firstEvent);
    }),
  );
  return { ...state, score };
}

export function transposeSelection(state: EditorState, interval: Interval): EditorState {
  return updateChords(state, requireChordRange(state), (event) => ({
    ...event,
    notes: normalizeChord(
      event.notes.map((note) => ({
        ...note,
        pitch: normalizePitch(transposePitch(note.pitch, interval)),
      })),
    ),
  }));
}

export function toggleArticulation(state: EditorState, articulation: Articulation): EditorState {
  return updateChords(state, requireChordRange(state), (event, firstEvent) => {
    const others = event.articulations?.filter((other) => other !== articulation) ?? [];
    const isRemoved = firstEvent.articulations?.includes(articulation);
    const articulations = isRemoved ? others : [...others, articulation];
    return { ...event, articulations: articulations.length > 0 ? articulations : undefined };
  });
}

/** Slurs a range from its first note to its last, or the selected note to the next one. */
export function toggleSlur(state: EditorState): EditorState {
  const { caret, rangeAnchor = caret } = state;
  const range = requireChordRange(state);
  const order = compareTimes(rangeAnchor, caret);
  const [start, end] = order < 0 ? [rangeAnchor, caret] : [caret, rangeAnchor];
  return updateChords(state, order === 0 ? range : { ...range, start, end }, (event, first) => ({
    ...event,
    isSlurred: !first.isSlurred || undefined,
  }));
}

export function clearRange(state: EditorState): EditorState {
  const range = getRange(state);
  const score = updateRangeVoices(state.score, range, (events, [start, end], measure) => {
    const rests = createRests(start, end, measure.timeSignature);
    const isBlank = events.every((event) => event.isHidden);
    return isBlank
      ? events
      : mergeRests(spliceEvents(events, start, rests, measure.timeSignature), measure.ticks);
  });
  return placeCaret({ score, caret: state.caret }, range.start);
}

export function copyRange(state: EditorState): Clipboard {
  const range = getRange(state);
  const firstIndex = range.start.measureIndex;
  const measures = state.score.measures.slice(firstIndex, range.end.measureIndex + 1);
  return getItem(measures, 0)
    .staves.flatMap((_, staffIndex) =>
      VOICE_INDICES.map((voiceIndex) => ({ staffIndex, voiceIndex })),
    )
    .filter((voice) => includesVoice(range, voice))
    .filter(({ staffIndex, voiceIndex }) =>
      measures.some(({ staves }) => staves[staffIndex]?.voices[voiceIndex]?.length),
    )
    .map((voice) => ({
      staffIndex: voice.staffIndex - range.firstVoice.staffIndex,
      voiceIndex: voice.voiceIndex,
      events: measures.flatMap((measure, index) => {
        const [start, end] = getRangeOffsets(range, firstIndex + index, measure.ticks);
        return sliceEvents(getVoiceEvents(measure, voice), start, end, measure.timeSignature);
      }),
    }));
}

/** Pastes one voice into the caret's voice, or several into the staves from the caret's. */
export function pasteClipboard(state: EditorState, clipboard: Clipboard): EditorState {
  const { score, caret } = extendToCaret(state);
  const staffCount = getStaffCount(score);
  const copiedStaffCount = (clipboard.at(-1)?.staffIndex ?? 0) + 1;
  const firstStaffIndex = Math.max(0, Math.min(caret.staffIndex, staffCount - copiedStaffCount));
  const pastedScore = clipboard
    .filter(({ staffIndex }) => staffIndex < staffCount)
    .reduce((result, { staffIndex, voiceIndex, events }) => {
      const voice = clipboard.length > 1 && {
        staffIndex: firstStaffIndex + staffIndex,
        voiceIndex,
      };
      return writeEvents(result, { ...caret, ...voice }, events).score;
    }, score);
  return placeCaret({ score: pastedScore, caret }, {});
}
