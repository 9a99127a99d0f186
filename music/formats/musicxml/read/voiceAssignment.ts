// Decides which voice of its staff each event joins.
import type { DraftEvent, DraftMeasure, PartState } from "./types";
import { getItem, groupBy } from "../../../arrays";
import { VOICES_PER_STAFF } from "../extensions";
import { ImportError } from "../importError";

/** The voice index that a voice number has throughout one staff. */
type VoiceIndices = ReadonlyMap<number, number>;

/** A voice belongs to the staff that has most of its events, where it ranks by its number. */
export function rankVoices(measures: readonly DraftMeasure[], state: PartState): VoiceIndices[] {
  const indicesByStaff = state.clefs.map(() => new Map<number, number>());
  const events = measures.flatMap((measure) => measure.events);
  const voices = [...groupBy(events, (event) => event.voiceNumber)].sort(
    ([firstNumber], [secondNumber]) => firstNumber - secondNumber,
  );
  for (const [voiceNumber, voiceEvents] of voices) {
    const eventCounts = indicesByStaff.map(
      (_, staffIndex) => voiceEvents.filter((event) => event.staffIndex === staffIndex).length,
    );
    const indices = getItem(indicesByStaff, eventCounts.indexOf(Math.max(...eventCounts)));
    const index = state.isNative ? (voiceNumber - 1) % VOICES_PER_STAFF : indices.size;
    if (index >= 0 && index < VOICES_PER_STAFF) {
      indices.set(voiceNumber, index);
    }
  }
  return indicesByStaff;
}

/**
 * Arranges the events of one staff of a measure in voices, each in time order. An event that comes
 * from another staff, or overlaps its own voice, joins the first voice that has room for it.
 */
export function assignVoices(events: readonly DraftEvent[], indices: VoiceIndices): DraftEvent[][] {
  const voices: DraftEvent[][] = [];
  const getVoice = (index: number): DraftEvent[] => {
    while (voices.length <= index) {
      voices.push([]);
    }
    return getItem(voices, index);
  };

  const unassignedEvents: DraftEvent[] = [];
  events.forEach((event) => {
    const index = indices.get(event.voiceNumber);
    if (index === undefined || !tryInsertEvent(getVoice(index), event)) {
      unassignedEvents.push(event);
    }
  });
  unassignedEvents.forEach((event) => {
    let index = 0;
    while (!tryInsertEvent(getVoice(index), event)) {
      index++;
    }
    if (index >= VOICES_PER_STAFF) {
      throw new ImportError("tooManyVoices");
    }
  });
  return voices;
}

/** Returns false, and leaves `voice` unchanged, if `event` overlaps one of its events. */
function tryInsertEvent(voice: DraftEvent[], event: DraftEvent): boolean {
  const endOffset = event.offset + event.duration.ticks;
  const previousIndex = voice.findLastIndex((other) => other.offset < endOffset);
  const previous = voice[previousIndex];
  if (previous && previous.offset + previous.duration.ticks > event.offset) {
    return false;
  }
  voice.splice(previousIndex + 1, 0, event);
  return true;
}
