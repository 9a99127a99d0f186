// A task as a score on a grand staff, and the mapping between its slots and score positions.
import { listSlotLabels } from "./slotLabels";
import { getItem, groupBy } from "../../arrays";
import type { Slot } from "../../harmony/slot";
import type { PartWritingTask } from "../../harmony/task";
import { type Voice, VOICES, type Voicing } from "../../harmony/voices";
import { CLEFS } from "../../score/clef";
import { type Duration, findPlainDuration } from "../../score/duration";
import { createEvent, findEvent } from "../../score/events";
import type { Measure, Score, ScoreEvent, ScorePosition, VoiceAddress } from "../../score/model";
import { getBeatCount, getBeatTicks, getFullMeasureTicks } from "../../score/timeSignature";
import type { FigureConvention } from "../../theory/figuredBass";
import type { Pitch } from "../../theory/pitch";

const VOICES_PER_STAFF = 2;
const STAFF_CLEFS = [CLEFS.treble, CLEFS.bass];
const BASS_STAFF_INDEX = 1;

/** One voice in one slot. */
export interface SlotAddress {
  readonly position: number;
  readonly voice: Voice;
}

export function createTaskScore(
  task: PartWritingTask,
  voicings: readonly Voicing[],
  figureConvention: FigureConvention,
): Score {
  const slotsByMeasure = groupBy(task.slots, (slot) => Math.floor(slot.position / slot.beatCount));
  const measures = [...slotsByMeasure.values()].map((slots): Measure => ({
    timeSignature: task.timeSignature,
    ticks: getFullMeasureTicks(task.timeSignature),
    staves: STAFF_CLEFS.map((clef, staffIndex) => ({
      clef,
      key: task.key,
      voices: listStaffVoices(staffIndex).map((voice) =>
        slots.map((slot) =>
          createSlotEvent(getSlotDuration(task, slot), voicings[slot.position]?.[voice]),
        ),
      ),
    })),
    annotations: slots.flatMap((slot) =>
      listSlotLabels(task, slot.position, figureConvention).map((label) => ({
        ...label,
        offset: slot.beatIndex * getBeatTicks(task.timeSignature),
        staffIndex: BASS_STAFF_INDEX,
      })),
    ),
  }));
  return {
    title: "",
    figureConvention,
    parts: [{ name: "", staffCount: STAFF_CLEFS.length }],
    measures,
  };
}

/** An unwritten note is a hidden rest, so the staff stays blank there. */
export function createSlotEvent(duration: Duration, pitch: Pitch | undefined): ScoreEvent {
  return pitch ? createEvent(duration, [pitch]) : { duration, notes: [], isHidden: true };
}

export function readVoicings(task: PartWritingTask, score: Score): Voicing[] {
  return task.slots.map(({ position }) =>
    Object.fromEntries(VOICES.map((voice) => [voice, findPitch(task, score, { position, voice })])),
  );
}

export function findPitch(
  task: PartWritingTask,
  score: Score,
  address: SlotAddress,
): Pitch | undefined {
  return findEvent(score, getScorePosition(task, address))?.notes[0]?.pitch;
}

export function getScorePosition(
  { timeSignature }: PartWritingTask,
  { position, voice }: SlotAddress,
): ScorePosition {
  const beatCount = getBeatCount(timeSignature);
  return {
    measureIndex: Math.floor(position / beatCount),
    offset: (position % beatCount) * getBeatTicks(timeSignature),
    staffIndex: Math.floor(VOICES.indexOf(voice) / VOICES_PER_STAFF),
    voiceIndex: VOICES.indexOf(voice) % VOICES_PER_STAFF,
  };
}

export function getSlotAddress(
  { timeSignature }: PartWritingTask,
  scorePosition: ScorePosition,
): SlotAddress {
  const beatIndex = scorePosition.offset / getBeatTicks(timeSignature);
  return {
    position: scorePosition.measureIndex * getBeatCount(timeSignature) + beatIndex,
    voice: getVoice(scorePosition),
  };
}

export function getVoice({ staffIndex, voiceIndex }: VoiceAddress): Voice {
  return getItem(listStaffVoices(staffIndex), voiceIndex);
}

function listStaffVoices(staffIndex: number): Voice[] {
  return VOICES.slice(staffIndex * VOICES_PER_STAFF, (staffIndex + 1) * VOICES_PER_STAFF);
}

/** A slot lasts one beat; the last one fills its measure. */
function getSlotDuration(
  task: PartWritingTask,
  { position, beatIndex, beatCount }: Slot,
): Duration {
  const slotBeatCount = position === task.slots.length - 1 ? beatCount - beatIndex : 1;
  const duration = findPlainDuration(slotBeatCount * getBeatTicks(task.timeSignature));
  if (!duration) {
    throw new RangeError(`slotBeatCount=${slotBeatCount} is not the length of one note`);
  }
  return duration;
}
