import { getItem } from "../arrays";
import { EditRefusedError } from "./refusal";
import { createRests, isRest, sliceEvents } from "./rhythm";
import { removeDanglingTies } from "./ties";
import { updateMeasure } from "./updateScore";
import { createBlankVoice, mergeRests } from "./voices";
import { isShortScore } from "../score/choralVoices";
import type { Ticks } from "../score/duration";
import { getClefAt } from "../score/events";
import { MAX_MEASURE_COUNT } from "../score/limits";
import type { Score, ScoreEvent } from "../score/model";
import { getFullMeasureTicks } from "../score/timeSignature";

/** Inserts empty measures before `index`, in the clefs, keys and metre in force there. */
export function insertMeasures(score: Score, index: number, count: number): Score {
  if (score.measures.length + count > MAX_MEASURE_COUNT) {
    throw new EditRefusedError("tooManyMeasures");
  }
  const { timeSignature, staves } = getItem(score.measures, Math.max(0, index - 1));
  const ticks = getFullMeasureTicks(timeSignature);
  // A blank second voice keeps the stems of the soprano and tenor upward.
  const voiceIndices = isShortScore(score) ? [0, 1] : [0];
  const blankMeasures = Array.from({ length: count }, () => ({
    timeSignature,
    ticks,
    annotations: [],
    staves: staves.map((staff) => ({
      clef: index === 0 ? staff.clef : getClefAt(staff, Infinity),
      key: staff.key,
      voices: voiceIndices.map((voiceIndex) => createBlankVoice(ticks, voiceIndex)),
    })),
  }));
  const measures = score.measures.slice();
  measures.splice(index, 0, ...blankMeasures);
  return removeDanglingTies({ ...score, measures }, index, index);
}

export function removeMeasures(score: Score, index: number, count: number): Score {
  if (count >= score.measures.length) {
    throw new EditRefusedError("lastMeasure");
  }
  const measures = score.measures.slice();
  measures.splice(index, count);
  return removeDanglingTies({ ...score, measures }, index, index);
}

/** Sets the length of the first measure by adding or removing rests at its start. */
export function resizeFirstMeasure(score: Score, ticks: Ticks): Score {
  const measure = getItem(score.measures, 0);
  const { timeSignature } = measure;
  const addedTicks = ticks - measure.ticks;

  function resizeVoice(events: readonly ScoreEvent[]): readonly ScoreEvent[] {
    const keptEvents = sliceEvents(events, -addedTicks, Infinity, timeSignature);
    if (events.some((event) => !isRest(event) && !keptEvents.includes(event))) {
      throw new EditRefusedError("pickupHasNotes");
    }
    const isHidden = events[0]?.isHidden;
    const rests = createRests(0, addedTicks, timeSignature).map((rest) => ({ ...rest, isHidden }));
    return events.length > 0 ? mergeRests([...rests, ...keptEvents], ticks) : events;
  }

  function shiftOffset<Item extends { offset: Ticks }>(item: Item): Item {
    return { ...item, offset: Math.max(0, item.offset + addedTicks) };
  }

  return updateMeasure(score, 0, () => ({
    ...measure,
    ticks,
    annotations: measure.annotations.map(shiftOffset),
    staves: measure.staves.map((staff) => ({
      ...staff,
      clefChanges: staff.clefChanges?.map(shiftOffset),
      voices: staff.voices.map(resizeVoice),
    })),
  }));
}

export function toggleRepeatStart(score: Score, measureIndex: number): Score {
  return updateMeasure(score, measureIndex, (measure) => ({
    ...measure,
    startsRepeat: !measure.startsRepeat || undefined,
  }));
}

export function toggleEndBarline(
  score: Score,
  measureIndex: number,
  barline: "double" | "repeat",
): Score {
  return updateMeasure(score, measureIndex, (measure) => ({
    ...measure,
    endBarline: measure.endBarline === barline ? undefined : barline,
  }));
}
