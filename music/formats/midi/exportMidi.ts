import { strFromU8, strToU8 } from "fflate";
import { type MidiEvent, writeMidi } from "midi-file";

import { getItem, getLastItem, groupBy } from "../../arrays";
import { buildTimeline, type Timeline, type TimelineNote } from "../../playback/timeline";
import { type Ticks, TICKS_PER_QUARTER } from "../../score/duration";
import type { Measure, Score } from "../../score/model";
import { listPartStaves } from "../../score/parts";
import { getBeatTicks, isSameTimeSignature, type TimeSignature } from "../../score/timeSignature";
import { PERFECT_UNISON } from "../../theory/interval";
import { formatKey, getKeyFifths, type Key, transposeKey } from "../../theory/key";

const PULSES_PER_QUARTER = 960;
const CLOCKS_PER_QUARTER = 24;
const THIRTY_SECONDS_PER_QUARTER = 8;
const MICROSECONDS_PER_MINUTE = 60_000_000;
const MAX_MICROSECONDS_PER_QUARTER = 0xffffff;
const MAX_NOTE_NUMBER = 127;
const MAX_KEY_FIFTHS = 7;
/** General MIDI reserves channel 9 for drums. */
const MELODIC_CHANNELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15];

type Untimed<Event> = Event extends MidiEvent ? Omit<Event, "deltaTime"> : never;
type TimedEvent = Untimed<MidiEvent> & { readonly ticks: Ticks };

/**
 * Writes a Standard MIDI File of format 1: a conductor track, then a track for each staff. Each
 * voice has a channel, so that the end of one note of a unison does not stop the other.
 */
export function exportMidi(score: Score): Uint8Array {
  const timeline = buildTimeline(score);
  const lastMeasure = getLastItem(timeline.measures);
  const endTicks = lastMeasure.startTicks + lastMeasure.measure.ticks;
  const notesByStaff = groupBy(timeline.notes, ({ position }) => position.staffIndex);

  const tracks = [createTrack(score.title, listConductorEvents(score, timeline), endTicks)];
  let voiceCount = 0;
  for (const part of listPartStaves(score.parts)) {
    for (let staffIndex = part.start; staffIndex < part.end; staffIndex++) {
      const staffNotes = notesByStaff.get(staffIndex) ?? [];
      const voices = [...groupBy(staffNotes, ({ position }) => position.voiceIndex).values()];
      const events = voices.flatMap((notes) => {
        const channel = getItem(MELODIC_CHANNELS, voiceCount++ % MELODIC_CHANNELS.length);
        return notes.flatMap((note) => listNoteEvents(note, channel));
      });
      tracks.push(createTrack(part.name, events, endTicks));
    }
  }
  const header = { format: 1, numTracks: tracks.length, ticksPerBeat: PULSES_PER_QUARTER } as const;
  return Uint8Array.from(writeMidi({ header, tracks }));
}

function createTrack(name: string, events: TimedEvent[], endTicks: Ticks): MidiEvent[] {
  // midi-file writes one byte per character, so the name is passed as its UTF-8 bytes.
  const text = strFromU8(strToU8(name), true);
  const trackEvents: TimedEvent[] = [
    { ticks: 0, type: "trackName", text },
    ...events.sort((first, second) => first.ticks - second.ticks),
    { ticks: endTicks, type: "endOfTrack" },
  ];
  return trackEvents.map(({ ticks, ...event }, index) => ({
    ...event,
    deltaTime: toPulses(ticks) - toPulses(trackEvents[index - 1]?.ticks ?? 0),
  }));
}

function toPulses(ticks: Ticks): number {
  return Math.round((ticks / TICKS_PER_QUARTER) * PULSES_PER_QUARTER);
}

function listNoteEvents(note: TimelineNote, channel: number): TimedEvent[] {
  const { midiNumber: noteNumber, velocity, startTicks, durationTicks } = note;
  if (noteNumber < 0 || noteNumber > MAX_NOTE_NUMBER) {
    return [];
  }
  return [
    { ticks: startTicks, type: "noteOn", channel, noteNumber, velocity },
    { ticks: startTicks + durationTicks, type: "noteOff", channel, noteNumber, velocity: 0 },
  ];
}

function listConductorEvents(score: Score, { measures, tempoChanges }: Timeline): TimedEvent[] {
  const { transposition = PERFECT_UNISON } = getItem(score.parts, 0);
  const getSoundingKey = ({ staves }: Measure): Key =>
    transposeKey(getItem(staves, 0).key, transposition);

  const events = tempoChanges.map(({ startTicks, quartersPerMinute }) =>
    createTempoEvent(startTicks, quartersPerMinute),
  );
  measures.forEach(({ measure, startTicks }, index) => {
    const previous = measures[index - 1]?.measure;
    if (!previous || !isSameTimeSignature(previous.timeSignature, measure.timeSignature)) {
      events.push(...listTimeSignatureEvents(startTicks, measure.timeSignature));
    }
    if (!previous || formatKey(getSoundingKey(previous)) !== formatKey(getSoundingKey(measure))) {
      events.push(...listKeySignatureEvents(startTicks, getSoundingKey(measure)));
    }
  });
  return events;
}

function createTempoEvent(ticks: Ticks, quartersPerMinute: number): TimedEvent {
  const microseconds = Math.round(MICROSECONDS_PER_MINUTE / quartersPerMinute);
  const microsecondsPerBeat = Math.min(microseconds, MAX_MICROSECONDS_PER_QUARTER);
  return { ticks, type: "setTempo", microsecondsPerBeat };
}

/** Returns no event for a denominator that is not a power of two, which MIDI cannot state. */
function listTimeSignatureEvents(ticks: Ticks, timeSignature: TimeSignature): TimedEvent[] {
  const { numerator, denominator } = timeSignature;
  const quartersPerBeat = getBeatTicks(timeSignature) / TICKS_PER_QUARTER;
  const metronome = Math.round(quartersPerBeat * CLOCKS_PER_QUARTER);
  const thirtyseconds = THIRTY_SECONDS_PER_QUARTER;
  return Number.isInteger(Math.log2(denominator))
    ? [{ ticks, type: "timeSignature", numerator, denominator, metronome, thirtyseconds }]
    : [];
}

function listKeySignatureEvents(ticks: Ticks, key: Key): TimedEvent[] {
  const fifths = getKeyFifths(key);
  return Math.abs(fifths) <= MAX_KEY_FIFTHS
    ? [{ ticks, type: "keySignature", key: fifths, scale: key.mode === "minor" ? 1 : 0 }]
    : [];
}
