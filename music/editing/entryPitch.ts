// Turns a piano key or a letter into a spelled pitch at the caret.
import { getItem } from "../arrays";
import type { EditorState } from "./editorState";
import { listOnsets } from "./rhythm";
import { getVoiceEvents } from "./voices";
import { MIDDLE_LINE_Y, STEP_HEIGHT } from "../engraving/metrics";
import { getPitchY } from "../engraving/staffPosition";
import { getClefAt } from "../score/events";
import type { Score, ScorePosition, StaffMeasure } from "../score/model";
import { getKeyFifths, getSignatureAlter, type Key } from "../theory/key";
import {
  createNaturalPitch,
  getDiatonicIndex,
  type Pitch,
  type Step,
  STEPS,
  STEPS_PER_OCTAVE,
} from "../theory/pitch";
import { spellMidiNumber } from "../theory/spelling";

export function getStaffAt(score: Score, position: ScorePosition): StaffMeasure {
  return getItem(getItem(score.measures, position.measureIndex).staves, position.staffIndex);
}

export function getKeyAt(score: Score, position: ScorePosition): Key {
  return getStaffAt(score, position).key;
}

export function spellDiatonicIndex(diatonicIndex: number, key: Key): Pitch {
  const pitch = createNaturalPitch(diatonicIndex);
  return { ...pitch, alter: getSignatureAlter(getKeyFifths(key), pitch.step) };
}

export function spellMidiNumbers(
  { score, caret }: EditorState,
  midiNumbers: readonly number[],
): Pitch[] {
  const key = getKeyAt(score, caret);
  return [...new Set(midiNumbers)].map((midiNumber) => spellMidiNumber(midiNumber, key));
}

/** Returns the pitch on the middle line of the caret's staff. */
export function getMiddleLinePitch({ score, caret }: EditorState): Pitch {
  const clef = getClefAt(getStaffAt(score, caret), caret.offset);
  return createNaturalPitch((getPitchY(createNaturalPitch(0), clef) - MIDDLE_LINE_Y) / STEP_HEIGHT);
}

/** Returns the voice's last pitch before the caret, in this measure or the one before. */
function findPreviousPitch({ score, caret }: EditorState): Pitch | undefined {
  const previousMeasure = score.measures[caret.measureIndex - 1];
  const events = getVoiceEvents(getItem(score.measures, caret.measureIndex), caret);
  const earlierCount = listOnsets(events).filter((onset) => onset < caret.offset).length;
  return [
    ...(previousMeasure ? getVoiceEvents(previousMeasure, caret) : []),
    ...events.slice(0, earlierCount),
  ]
    .flatMap((event) => event.notes)
    .at(-1)?.pitch;
}

/** Returns `step` in the key signature, in the octave nearest to the previous note. */
export function spellNearestStep(state: EditorState, step: Step): Pitch {
  const referenceIndex = getDiatonicIndex(findPreviousPitch(state) ?? getMiddleLinePitch(state));
  const octave = Math.round((referenceIndex - STEPS.indexOf(step)) / STEPS_PER_OCTAVE);
  return spellStep(state, step, octave);
}

/** Returns `step` in the key signature, next above `lowerPitch`. */
export function spellStepAbove(state: EditorState, step: Step, lowerPitch: Pitch): Pitch {
  const isInSameOctave = STEPS.indexOf(step) > STEPS.indexOf(lowerPitch.step);
  return spellStep(state, step, lowerPitch.octave + (isInSameOctave ? 0 : 1));
}

function spellStep({ score, caret }: EditorState, step: Step, octave: number): Pitch {
  return spellDiatonicIndex(getDiatonicIndex({ step, alter: 0, octave }), getKeyAt(score, caret));
}
