import { getItem } from "../arrays";
import { isRest, listGroups, listOnsets } from "./rhythm";
import type { Ticks } from "../score/duration";
import { createMeasureRest, findEventIndex } from "../score/events";
import type { Measure, Score, ScoreEvent, ScorePosition, VoiceAddress } from "../score/model";
import { getBeatTicks } from "../score/timeSignature";

/** The rest of an unwritten voice, which only a staff's first voice shows. */
export function createBlankVoice(ticks: Ticks, voiceIndex: number): ScoreEvent[] {
  const rest = createMeasureRest(ticks);
  return [voiceIndex === 0 ? rest : { ...rest, isHidden: true }];
}

/** Returns the events of a voice; an absent voice reads as one rest. */
export function getVoiceEvents(
  measure: Measure,
  { staffIndex, voiceIndex }: VoiceAddress,
): readonly ScoreEvent[] {
  const events = getItem(measure.staves, staffIndex).voices[voiceIndex];
  return events?.length ? events : createBlankVoice(measure.ticks, voiceIndex);
}

/** Merges a measure of plain rests into one measure rest. */
export function mergeRests(events: readonly ScoreEvent[], ticks: Ticks): readonly ScoreEvent[] {
  if (events.some((event) => !isRest(event) || event.duration.tuplet || event.articulations)) {
    return events;
  }
  const isHidden = events.every((event) => event.isHidden) || undefined;
  return [{ ...createMeasureRest(ticks), isHidden }];
}

/** Returns where the caret can stand in a voice: at each event, and on each beat of a rest. */
export function listVoiceOffsets(measure: Measure, address: VoiceAddress): Ticks[] {
  const beatTicks = getBeatTicks(measure.timeSignature);
  return listGroups(getVoiceEvents(measure, address)).flatMap(
    ({ start, end, events, isTuplet }) => {
      const offsets = listOnsets(events).map((onset) => start + onset);
      if (!isTuplet && events.every(isRest)) {
        for (let beat = Math.floor(start / beatTicks) + 1; beat * beatTicks < end; beat++) {
          offsets.push(beat * beatTicks);
        }
      }
      return offsets;
    },
  );
}

/** Returns the start of the event before (-1) or after (1) the one at `position`. */
export function findAdjacentPosition(
  score: Score,
  position: ScorePosition,
  direction: -1 | 1,
): ScorePosition | undefined {
  const events = getVoiceEvents(getItem(score.measures, position.measureIndex), position);
  const offset = listOnsets(events)[findEventIndex(events, position.offset) + direction];
  if (offset !== undefined) {
    return { ...position, offset };
  }
  const measureIndex = position.measureIndex + direction;
  const measure = score.measures[measureIndex];
  const onsets = measure && listOnsets(getVoiceEvents(measure, position));
  return onsets && { ...position, measureIndex, offset: direction > 0 ? 0 : Math.max(...onsets) };
}
