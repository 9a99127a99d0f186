// Reads a free score as a sequence of four-part chords, one for each onset of any voice.
import { type Voice, VOICES } from "./voices";
import { listOnsets } from "../editing/rhythm";
import { compareVoices, findChoralVoices } from "../score/choralVoices";
import { findEventIndex } from "../score/events";
import type { Measure, Score, ScorePosition, ScoreTime, VoiceAddress } from "../score/model";
import type { Pitch } from "../theory/pitch";

interface SoundingNote {
  readonly pitch: Pitch;
  /** The start of its event, which is earlier than the chord if the note is held. */
  readonly position: ScorePosition;
}

export interface ScoreChord {
  readonly time: ScoreTime;
  readonly notes: Partial<Record<Voice, SoundingNote>>;
}

/** Lists the voices that have a note, from the top of the system downward. */
export function listWrittenVoices(score: Score): VoiceAddress[] {
  const voicesByKey = new Map<string, VoiceAddress>();
  for (const { staves } of score.measures) {
    staves.forEach(({ voices }, staffIndex) =>
      voices.forEach((events, voiceIndex) => {
        if (events.some((event) => event.notes.length > 0)) {
          voicesByKey.set(`${staffIndex} ${voiceIndex}`, { staffIndex, voiceIndex });
        }
      }),
    );
  }
  return [...voicesByKey.values()].sort(compareVoices);
}

function listSoundingNotes(measure: Measure, time: ScoreTime): SoundingNote[] {
  return measure.staves.flatMap(({ voices }, staffIndex) =>
    voices.flatMap((events, voiceIndex) => {
      const eventIndex = findEventIndex(events, time.offset);
      const offset = listOnsets(events)[eventIndex] ?? 0;
      const position = { measureIndex: time.measureIndex, offset, staffIndex, voiceIndex };
      return (events[eventIndex]?.notes ?? []).map(({ pitch }) => ({ pitch, position })).reverse();
    }),
  );
}

/** Four notes are the four parts, however they are written. Fewer are named by their voices. */
function assignVoices(
  notes: readonly SoundingNote[],
  addresses: readonly VoiceAddress[],
): ScoreChord["notes"] {
  const parts =
    notes.length === VOICES.length
      ? notes
      : addresses.map((address) =>
          notes.find((note) => compareVoices(note.position, address) === 0),
        );
  return Object.fromEntries(VOICES.map((voice, index) => [voice, parts[index]]));
}

/** Returns undefined if `score` has neither four voices nor mostly chords of four notes. */
export function listScoreChords(score: Score): ScoreChord[] | undefined {
  const writtenVoices = listWrittenVoices(score);
  const addresses =
    writtenVoices.length === VOICES.length ? writtenVoices : findChoralVoices(score);
  const columns = score.measures.flatMap((measure, measureIndex) => {
    const onsets = new Set(measure.staves.flatMap(({ voices }) => voices.flatMap(listOnsets)));
    return [...onsets]
      .sort((first, second) => first - second)
      .map((offset) => ({ measureIndex, offset }))
      .map((time) => ({ time, notes: listSoundingNotes(measure, time) }));
  });
  const noteCounts = columns.map(({ notes }) => notes.length).filter((count) => count > 0);
  const fourNoteCount = noteCounts.filter((count) => count === VOICES.length).length;
  if (!addresses && fourNoteCount * 2 <= noteCounts.length) {
    return undefined;
  }
  return columns.map(({ time, notes }) => ({ time, notes: assignVoices(notes, addresses ?? []) }));
}
