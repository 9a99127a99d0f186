// A compact text notation for short scores, such as the phrases of the curriculum.
import { getItem, sumBy } from "../arrays";
import { CLEFS } from "./clef";
import { createDuration, type NoteValue } from "./duration";
import { createEvent } from "./events";
import type { Articulation, Measure, Score, ScoreEvent } from "./model";
import { parseTimeSignature } from "./timeSignature";
import { parseKey } from "../theory/key";
import { parsePitch } from "../theory/pitch";

export interface NotationText {
  /** `Eb` is major, `f#` is minor. */
  readonly key: string;
  readonly metre: string;
  /** Each voice is `parseEvents` text with `|` between measures. */
  readonly staves: readonly {
    readonly clef: keyof typeof CLEFS;
    readonly voices: readonly string[];
  }[];
}

const VALUES_BY_DENOMINATOR: Partial<Record<string, NoteValue>> = {
  1: "whole",
  2: "half",
  4: "quarter",
  8: "eighth",
  16: "16th",
  32: "32nd",
};
const ARTICULATIONS_BY_MARK: Partial<Record<string, Articulation>> = {
  "'": "staccato",
  ">": "accent",
  "^": "fermata",
  "-": "tenuto",
};
const EVENT_PATTERN = /^([\w#+]+)(?:\/(\d+))?(\.*)(t?)([~('>^-]*)$/;

/**
 * Parses events such as `C4+E4/8.~`: pitches (`r` is a rest, `s` a hidden rest), a note value
 * (a quarter by default), dots, `t` for a triplet, then `~` tie, `(` slur and articulations.
 */
export function parseEvents(text: string): ScoreEvent[] {
  return (text.match(/\S+/g) ?? []).map(parseEvent);
}

/** Returns a one-part score. Its first voice sets the number and the lengths of the measures. */
export function parseNotationText({ key, metre, staves }: NotationText): Score {
  const timeSignature = parseTimeSignature(metre);
  const firstVoice = getItem(getItem(staves, 0).voices, 0);
  const measures = firstVoice.split("|").map((measureText, measureIndex): Measure => ({
    timeSignature,
    ticks: sumBy(parseEvents(measureText), (event) => event.duration.ticks),
    annotations: [],
    staves: staves.map(({ clef, voices }) => ({
      clef: CLEFS[clef],
      key: parseKey(key),
      voices: voices.map((voice) => parseEvents(voice.split("|")[measureIndex] ?? "")),
    })),
  }));
  return {
    title: "",
    figureConvention: "standard",
    parts: [{ name: "", staffCount: staves.length }],
    measures,
  };
}

function parseEvent(token: string): ScoreEvent {
  const [, pitchNames, denominator = "4", dots = "", triplet, marks = ""] =
    EVENT_PATTERN.exec(token) ?? [];
  const value = VALUES_BY_DENOMINATOR[denominator];
  if (!pitchNames || !value) {
    throw new SyntaxError(`token="${token}" is not a note, chord or rest`);
  }
  const tuplet = triplet ? { actual: 3, normal: 2, unit: value } : undefined;
  const isRest = pitchNames === "r" || pitchNames === "s";
  const event = createEvent(
    createDuration(value, dots.length, tuplet),
    isRest ? [] : pitchNames.split("+").map(parsePitch),
  );
  const articulations = [...marks].flatMap((mark) => ARTICULATIONS_BY_MARK[mark] ?? []);
  return {
    ...event,
    ...(marks.includes("~") && { notes: event.notes.map((note) => ({ ...note, isTied: true })) }),
    ...(marks.includes("(") && { isSlurred: true }),
    ...(pitchNames === "s" && { isHidden: true }),
    ...(articulations.length > 0 && { articulations }),
  };
}
