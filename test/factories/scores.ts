import { CLEFS } from "@/music/score/clef";
import { createDuration } from "@/music/score/duration";
import { createEvent } from "@/music/score/events";
import { parseTimeSignature } from "@/music/score/timeSignature";
import { parseKey } from "@/music/theory/key";
import { parsePitch } from "@/music/theory/pitch";

const NOTE_VALUES = { 1: "whole", 2: "half", 4: "quarter", 8: "eighth", 16: "16th", 32: "32nd" };
const ARTICULATIONS = { "'": "staccato", ">": "accent", "^": "fermata", "-": "tenuto" };
const EVENT_PATTERN = /^([\w#+]+)(?:\/(\d+))?(\.*)(t?)(.*)$/;

/**
 * Parses events such as `C4+E4/8.~`: pitches (`r` is a rest, `s` a hidden rest), a note value
 * (a quarter by default), dots, `t` for a triplet, then `~` tie, `(` slur and articulations.
 */
export function parseEvents(text) {
  return (text.match(/\S+/g) ?? []).map((token) => {
    const [, pitches, denominator = "4", dots, triplet, marks] = EVENT_PATTERN.exec(token);
    const value = NOTE_VALUES[denominator];
    const tuplet = triplet ? { actual: 3, normal: 2, unit: value } : undefined;
    const isRest = pitches === "r" || pitches === "s";
    const event = createEvent(
      createDuration(value, dots.length, tuplet),
      isRest ? [] : pitches.split("+").map(parsePitch),
    );
    const articulations = [...marks].flatMap((mark) => ARTICULATIONS[mark] ?? []);
    return {
      ...event,
      ...(marks.includes("~") && { notes: event.notes.map((note) => ({ ...note, isTied: true })) }),
      ...(marks.includes("(") && { isSlurred: true }),
      ...(pitches === "s" && { isHidden: true }),
      ...(articulations.length > 0 && { articulations }),
    };
  });
}

/**
 * Builds a one-part score. `staves` holds each staff's voices, and a voice is `parseEvents` text
 * with `|` between measures. The first staff has a treble clef and the others a bass clef.
 */
export function createScore(staves, { key = "C", metre = "4/4", annotations = [] } = {}) {
  const timeSignature = parseTimeSignature(metre);
  const measures = staves[0][0].split("|").map((firstVoice, measureIndex) => ({
    timeSignature,
    ticks: parseEvents(firstVoice).reduce((ticks, event) => ticks + event.duration.ticks, 0),
    annotations: annotations[measureIndex] ?? [],
    staves: staves.map((voices, staffIndex) => ({
      clef: staffIndex === 0 ? CLEFS.treble : CLEFS.bass,
      key: parseKey(key),
      voices: voices.map((voice) => parseEvents(voice.split("|")[measureIndex] ?? "")),
    })),
  }));
  return {
    title: "Test score",
    figureConvention: "standard",
    parts: [{ name: "Piano", staffCount: staves.length }],
    measures,
  };
}
