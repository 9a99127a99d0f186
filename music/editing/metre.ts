import { getItem, getLastItem, sumBy } from "../arrays";
import { EditRefusedError } from "./refusal";
import { distributeEvents, spliceEvents } from "./rhythm";
import { removeDanglingTies } from "./ties";
import { createBlankVoice, getVoiceEvents, mergeRests } from "./voices";
import type { Ticks } from "../score/duration";
import { getClefAt } from "../score/events";
import { MAX_MEASURE_COUNT } from "../score/limits";
import type { Measure, Score, ScoreEvent } from "../score/model";
import {
  getFullMeasureTicks,
  isSameTimeSignature,
  type TimeSignature,
} from "../score/timeSignature";

/** An old measure, whose `start` counts from the start of a new one. */
interface SourceMeasure {
  readonly measure: Measure;
  readonly start: Ticks;
}

/** Sets the metre from `measureIndex` to the next change of metre, and moves the barlines. */
export function setTimeSignature(
  score: Score,
  measureIndex: number,
  timeSignature: TimeSignature,
): Score {
  const first = getItem(score.measures, measureIndex);
  if (isSameTimeSignature(first.timeSignature, timeSignature)) {
    return score;
  }
  const changeIndex = score.measures.findIndex(
    (measure, index) =>
      index > measureIndex && !isSameTimeSignature(measure.timeSignature, first.timeSignature),
  );
  const endIndex = changeIndex < 0 ? score.measures.length : changeIndex;
  const keepsPickup =
    measureIndex === 0 &&
    [first.timeSignature, timeSignature].every((metre) => first.ticks < getFullMeasureTicks(metre));
  const before = keepsPickup
    ? [{ ...first, timeSignature }]
    : score.measures.slice(0, measureIndex);
  const measures = [
    ...before,
    ...rebarMeasures(score.measures.slice(before.length, endIndex), timeSignature),
    ...score.measures.slice(endIndex),
  ];
  if (measures.length > MAX_MEASURE_COUNT) {
    throw new EditRefusedError("tooManyMeasures");
  }
  return removeDanglingTies({ ...score, measures }, measureIndex, measures.length - 1);
}

/** Returns, for each new measure of `ticks`, the old measures that it overlaps. */
function listSourceMeasures(measures: readonly Measure[], ticks: Ticks): SourceMeasure[][] {
  const length = Math.ceil(sumBy(measures, (measure) => measure.ticks) / ticks);
  const sources = Array.from({ length }, (): SourceMeasure[] => []);
  let start = 0;
  for (const measure of measures) {
    for (let index = Math.floor(start / ticks); index * ticks < start + measure.ticks; index++) {
      getItem(sources, index).push({ measure, start: start - index * ticks });
    }
    start += measure.ticks;
  }
  return sources;
}

/** Returns the events of one staff by voice index, then by new measure index. */
function distributeStaff(
  measures: readonly Measure[],
  staffIndex: number,
  ticks: Ticks,
): ScoreEvent[][][] {
  const voiceCounts = measures.map(({ staves }) => getItem(staves, staffIndex).voices.length);
  return Array.from({ length: Math.max(...voiceCounts) }, (_, voiceIndex) =>
    distributeEvents(
      measures.flatMap((measure) => getVoiceEvents(measure, { staffIndex, voiceIndex })),
      () => ticks,
    ),
  );
}

function rebarMeasures(measures: readonly Measure[], timeSignature: TimeSignature): Measure[] {
  const ticks = getFullMeasureTicks(timeSignature);
  const staffChunks = (measures[0]?.staves ?? []).map((_, staffIndex) =>
    distributeStaff(measures, staffIndex, ticks),
  );

  return listSourceMeasures(measures, ticks).map((sources, index) => {
    const [first, last] = [getItem(sources, 0), getLastItem(sources)];
    const staves = staffChunks.map((voiceChunks, staffIndex) => {
      const staff = getItem(first.measure.staves, staffIndex);
      const voices = voiceChunks.map((chunks, voiceIndex) => {
        const isUsed = sources.some(
          ({ measure }) => measure.staves[staffIndex]?.voices[voiceIndex]?.length,
        );
        const blankVoice = createBlankVoice(ticks, voiceIndex);
        const events = spliceEvents(blankVoice, 0, getItem(chunks, index), timeSignature);
        return isUsed ? mergeRests(events, ticks) : [];
      });
      return { clef: getClefAt(staff, -first.start), key: staff.key, voices };
    });
    const annotations = sources
      .flatMap(({ measure, start }) =>
        measure.annotations.map((item) => ({ ...item, offset: start + item.offset })),
      )
      .filter(({ offset }) => offset >= 0 && offset < ticks);
    const endingSources = last.start + last.measure.ticks > ticks ? sources.slice(0, -1) : sources;
    return {
      timeSignature,
      ticks,
      staves,
      annotations,
      startsRepeat:
        sources.some(({ measure, start }) => start >= 0 && measure.startsRepeat) || undefined,
      endingNumbers: first.measure.endingNumbers,
      endBarline: endingSources.findLast(({ measure }) => measure.endBarline)?.measure.endBarline,
    };
  });
}
