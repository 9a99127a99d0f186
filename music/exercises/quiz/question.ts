// A quiz is the list of questions that a phrase-analysis, reading or ear-training prompt generates.
import type { Score, ScoreTime } from "../../score/model";
import type { Pitch } from "../../theory/pitch";
import type { PlayedResponse } from "../playedResponse";

export type QuestionTopic =
  | "cadence"
  | "firstCadence"
  | "key"
  | "phraseEnd"
  | "phraseFunction"
  | "form"
  | "note"
  | "melodyNote"
  | "voicing"
  | "interval"
  | "chord"
  | "secondNote";

/** Chords that are heard one after another. */
export type ChordSequence = readonly (readonly Pitch[])[];

export interface Passage {
  readonly start: ScoreTime;
  /** Exclusive. */
  readonly end: ScoreTime;
}

export interface Question {
  readonly topic: QuestionTopic;
  /** What the student sees, and the part of it that the question is about. */
  readonly score: Score;
  readonly passage?: Passage;
  readonly bars?: { readonly firstBar: number; readonly lastBar: number };
  /** The composer and work of `score`. */
  readonly credit?: string;
  /** What the student hears in ear training. */
  readonly sound?: ChordSequence;
  /** Sounded and named before the student sings. */
  readonly referencePitch?: Pitch;
  /** By topic: term ids, key names, note names or bar numbers. Empty if only notes can answer. */
  readonly choices: readonly string[];
  readonly expectedChoice?: string;
  /** Lowest first. Empty if only a choice can answer. */
  readonly expectedPitches: readonly Pitch[];
}

/** Null until the question is answered. */
export type QuizResponse = { readonly choice: string } | PlayedResponse | null;

export function isPlayed(response: QuizResponse): response is PlayedResponse {
  return response !== null && "midiNumbers" in response;
}

export function isInPassage({ measureIndex, offset }: ScoreTime, { start, end }: Passage): boolean {
  const compareTo = (time: ScoreTime): number =>
    measureIndex - time.measureIndex || offset - time.offset;
  return compareTo(start) >= 0 && compareTo(end) < 0;
}
