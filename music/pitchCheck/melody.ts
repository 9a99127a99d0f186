import { getItem } from "../arrays";
import { buildTimeline } from "../playback/timeline";
import { createMeasureRest, findEvent } from "../score/events";
import type { Measure, Score, ScorePosition, VoiceAddress } from "../score/model";
import type { Pitch } from "../theory/pitch";

export interface TargetNote {
  readonly position: ScorePosition;
  readonly midiNumber: number;
  readonly pitch: Pitch;
}

/** Returns the voices of `score` that have a note. */
export function listSingableVoices(score: Score): VoiceAddress[] {
  const voices = new Map<string, VoiceAddress>();
  for (const { staves } of score.measures) {
    staves.forEach((staff, staffIndex) =>
      staff.voices.forEach((events, voiceIndex) => {
        if (events.some((event) => event.notes.length > 0)) {
          voices.set(`${staffIndex} ${voiceIndex}`, { staffIndex, voiceIndex });
        }
      }),
    );
  }
  return [...voices.values()].sort(
    (first, second) => first.staffIndex - second.staffIndex || first.voiceIndex - second.voiceIndex,
  );
}

/** Returns one voice as a score of its own, without repeats, and with the top note of each chord. */
export function extractMelody(score: Score, { staffIndex, voiceIndex }: VoiceAddress): Score {
  const measures = score.measures.map(({ timeSignature, ticks, staves }): Measure => {
    const staff = getItem(staves, staffIndex);
    const events = (staff.voices[voiceIndex] ?? []).map((event) => ({
      ...event,
      notes: event.notes.slice(-1),
    }));
    const voices = [events.length > 0 ? events : [createMeasureRest(ticks)]];
    return { timeSignature, ticks, staves: [{ ...staff, voices }], annotations: [] };
  });
  return { ...score, parts: [{ name: "", staffCount: 1 }], measures };
}

/** Tied notes are sung, and judged, once. */
export function listTargetNotes(melody: Score): readonly TargetNote[] {
  return buildTimeline(melody).notes.flatMap(({ position, midiNumber }) => {
    const pitch = findEvent(melody, position)?.notes[0]?.pitch;
    return pitch ? { position, midiNumber, pitch } : [];
  });
}
