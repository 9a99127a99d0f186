// The four voice keys: soprano to bass in a choral score, else the voices of the caret's staff.
import { getItem } from "../arrays";
import { type EditorState, placeCaret } from "./editorState";
import { VOICE_INDICES } from "./range";
import { isRest, listOnsets } from "./rhythm";
import { getVoiceEvents } from "./voices";
import { compareVoices, findChoralVoices } from "../score/choralVoices";
import { isSamePosition } from "../score/events";
import type { Score, ScorePosition, ScoreTime, VoiceAddress } from "../score/model";

interface VoiceChoice {
  readonly voices: readonly VoiceAddress[];
  readonly selectedIndex: number;
  readonly isChoral: boolean;
}

export function getVoiceChoice(score: Score, voice: VoiceAddress): VoiceChoice {
  const choralVoices = findChoralVoices(score) ?? [];
  const choralIndex = choralVoices.findIndex((other) => compareVoices(other, voice) === 0);
  if (choralIndex >= 0) {
    return { voices: choralVoices, selectedIndex: choralIndex, isChoral: true };
  }
  const voices = VOICE_INDICES.map((voiceIndex) => ({ staffIndex: voice.staffIndex, voiceIndex }));
  return { voices, selectedIndex: voice.voiceIndex, isChoral: false };
}

/** Returns the end of the voice's last note that starts before `position`. */
function findLastNoteEnd(score: Score, position: ScorePosition): ScoreTime {
  for (let measureIndex = position.measureIndex; measureIndex >= 0; measureIndex--) {
    const events = getVoiceEvents(getItem(score.measures, measureIndex), position);
    const onsets = listOnsets(events);
    const index = events.findLastIndex((event) => !isRest(event));
    if (index >= 0) {
      const offset = onsets[index + 1];
      return offset === undefined
        ? { measureIndex: measureIndex + 1, offset: 0 }
        : { measureIndex, offset };
    }
  }
  return { measureIndex: 0, offset: 0 };
}

/**
 * Moves the caret to another voice. Just after an entry it goes back to where that voice stops,
 * which suits writing chord by chord as well as line by line.
 */
export function selectVoice(state: EditorState, choiceIndex: number): EditorState {
  const { score, caret, selection } = state;
  const target = { ...caret, ...getItem(getVoiceChoice(score, caret).voices, choiceIndex) };
  if (!selection || isSamePosition(selection, caret)) {
    return placeCaret(state, target);
  }
  const end = findLastNoteEnd(score, target);
  const isEarlier =
    (end.measureIndex - selection.measureIndex || end.offset - selection.offset) < 0;
  const { measureIndex, offset } = isEarlier ? end : selection;
  return placeCaret(state, { ...target, measureIndex, offset });
}

export function selectNextVoice(state: EditorState): EditorState {
  const { voices, selectedIndex } = getVoiceChoice(state.score, state.caret);
  return selectVoice(state, (selectedIndex + 1) % voices.length);
}
