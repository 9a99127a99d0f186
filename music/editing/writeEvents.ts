// Every change of rhythm goes through this file, which keeps measures complete and ties valid.
import { getItem, getLastItem, updateItem } from "../arrays";
import { insertMeasures } from "./measures";
import { EditRefusedError } from "./refusal";
import { distributeEvents, findGroup, resizeEvent, spliceEvents, sumTicks } from "./rhythm";
import { removeDanglingTies } from "./ties";
import { updateMeasure, updateStaff } from "./updateScore";
import { getVoiceEvents } from "./voices";
import type { Ticks, Tuplet } from "../score/duration";
import type { Measure, Score, ScoreEvent, ScorePosition, VoiceAddress } from "../score/model";

interface WriteResult {
  readonly score: Score;
  /** Just after the written events; its offset can equal the length of its measure. */
  readonly end: ScorePosition;
}

function spliceMeasure(
  measure: Measure,
  address: VoiceAddress,
  offset: Ticks,
  replacement: readonly ScoreEvent[],
): Measure {
  const oldEvents = getVoiceEvents(measure, address);
  const events = spliceEvents(oldEvents, offset, replacement, measure.timeSignature);
  return updateStaff(measure, address.staffIndex, (staff) => {
    const length = Math.max(staff.voices.length, address.voiceIndex + 1);
    const voices = Array.from({ length }, (_, index) => staff.voices[index] ?? []);
    return { ...staff, voices: updateItem(voices, address.voiceIndex, () => events) };
  });
}

/** Overwrites a voice from `position`, tying over barlines and adding measures at the end. */
export function writeEvents(
  score: Score,
  position: ScorePosition,
  events: readonly ScoreEvent[],
): WriteResult {
  const { measureIndex, offset } = position;
  const group = findGroup(getVoiceEvents(getItem(score.measures, measureIndex), position), offset);
  if (group?.isTuplet && group.start < offset) {
    throw new EditRefusedError("insideTuplet");
  }

  let extendedScore = score;
  const getStart = (chunkIndex: number): Ticks => (chunkIndex === 0 ? offset : 0);
  const chunks = distributeEvents(events, (chunkIndex) => {
    if (measureIndex + chunkIndex === extendedScore.measures.length) {
      extendedScore = insertMeasures(extendedScore, measureIndex + chunkIndex, 1);
    }
    return getItem(extendedScore.measures, measureIndex + chunkIndex).ticks - getStart(chunkIndex);
  });
  const measures = extendedScore.measures.slice();
  chunks.forEach((chunk, chunkIndex) => {
    const measure = getItem(measures, measureIndex + chunkIndex);
    measures[measureIndex + chunkIndex] = spliceMeasure(
      measure,
      position,
      getStart(chunkIndex),
      chunk,
    );
  });

  const lastIndex = measureIndex + chunks.length - 1;
  const endOffset = getStart(chunks.length - 1) + sumTicks(getLastItem(chunks));
  return {
    score: removeDanglingTies({ ...score, measures }, measureIndex, lastIndex),
    end: { ...position, measureIndex: lastIndex, offset: endOffset },
  };
}

function removeTupletRatio(event: ScoreEvent, { actual, normal }: Tuplet): ScoreEvent {
  const { ticks, value, dotCount } = event.duration;
  return { ...event, duration: { ticks: (ticks * actual) / normal, value, dotCount } };
}

function applyTupletRatio(event: ScoreEvent, tuplet: Tuplet): ScoreEvent {
  const ticks = (event.duration.ticks * tuplet.normal) / tuplet.actual;
  return { ...event, duration: { ...event.duration, ticks, tuplet } };
}

/** Writes an event of a plain duration. In a tuplet it takes the ratio, and stops at its end. */
export function writeEvent(score: Score, position: ScorePosition, event: ScoreEvent): WriteResult {
  const { measureIndex, offset } = position;
  const measure = getItem(score.measures, measureIndex);
  const group = findGroup(getVoiceEvents(measure, position), offset);
  const tuplet = group?.events[0]?.duration.tuplet;
  if (!group || !tuplet) {
    return writeEvents(score, position, [event]);
  }

  const plainEvents = group.events.map((member) => removeTupletRatio(member, tuplet));
  const plainOffset = ((offset - group.start) * tuplet.actual) / tuplet.normal;
  const plainTicks = Math.min(event.duration.ticks, sumTicks(plainEvents) - plainOffset);
  const members = spliceEvents(
    plainEvents,
    plainOffset,
    resizeEvent(event, plainTicks),
    measure.timeSignature,
  ).map((member) => applyTupletRatio(member, tuplet));
  const editedScore = updateMeasure(score, measureIndex, () =>
    spliceMeasure(measure, position, group.start, members),
  );
  return {
    score: removeDanglingTies(editedScore, measureIndex, measureIndex),
    end: { ...position, offset: offset + (plainTicks * tuplet.normal) / tuplet.actual },
  };
}
