// The stored form of a quiz answer is the JSON array of its responses.
import { createSonoritySound, type Sonority } from "./earTraining";
import { getScoreKey } from "./notation";
import { type ChordSequence, isPlayed, type Question, type QuizResponse } from "./question";
import { getItem } from "../../arrays";
import type { Pitch } from "../../theory/pitch";
import { spellMidiNumber } from "../../theory/spelling";
import { NOTE_SOURCES, type PlayedResponse } from "../playedResponse";

const MAX_MIDI_NUMBER = 127;

/** Throws a `SyntaxError` if `answer` is not one valid response per question. */
export function parseResponses(answer: string, questions: readonly Question[]): QuizResponse[] {
  const responses: unknown = JSON.parse(answer);
  const isValid =
    Array.isArray(responses) &&
    responses.length === questions.length &&
    questions.every((question, index) => isValidResponse(responses[index], question));
  if (!isValid) {
    throw new SyntaxError(`answer is not a list of questionCount=${questions.length} responses`);
  }
  return responses as QuizResponse[];
}

/**
 * Returns the response after `input`. On a keyboard, single notes build a chord and a repeated one
 * leaves it; anything else replaces the response, so that playing again corrects a misheard note.
 */
export function applyPlayedNotes(
  question: Question,
  response: QuizResponse,
  input: PlayedResponse,
): QuizResponse {
  const isKeyboard = input.source === "keys" || input.source === "midi";
  const togglesNote =
    isKeyboard && input.midiNumbers.length === 1 && question.expectedPitches.length > 1;
  if (!togglesNote || !isPlayed(response)) {
    return input;
  }
  const midiNumber = getItem(input.midiNumbers, 0);
  const midiNumbers = response.midiNumbers.includes(midiNumber)
    ? response.midiNumbers.filter((other) => other !== midiNumber)
    : [...response.midiNumbers, midiNumber];
  return midiNumbers.length > 0 ? { ...response, midiNumbers } : null;
}

/** Lowest first, and spelled as the expected notes where they sound the same. */
export function spellPlayedNotes(question: Question, { midiNumbers }: PlayedResponse): Pitch[] {
  const key = getScoreKey(question.score);
  return [...midiNumbers]
    .sort((first, second) => first - second)
    .map((midiNumber) => spellMidiNumber(midiNumber, key, question.expectedPitches));
}

/** Returns the notes that `response` stands for, if it stands for any. */
export function findResponseSound(
  question: Question,
  response: QuizResponse,
): ChordSequence | undefined {
  const { topic, sound } = question;
  if (isPlayed(response)) {
    const givenChords = sound && topic === "secondNote" ? sound.slice(0, 1) : [];
    return [...givenChords, spellPlayedNotes(question, response)];
  }
  if (!sound || !response) {
    return undefined;
  }
  const isMelodic = sound.length > 1;
  return createSonoritySound(response.choice as Sonority, getItem(sound.flat(), 0), isMelodic);
}

function isValidResponse(value: unknown, { choices }: Question): boolean {
  if (value === null) {
    return true;
  }
  const { choice, source, midiNumbers, centsOffset = 0 } = value as Record<string, unknown>;
  if (midiNumbers === undefined) {
    return choices.some((other) => other === choice);
  }
  return (
    NOTE_SOURCES.some((other) => other === source) &&
    typeof centsOffset === "number" &&
    Array.isArray(midiNumbers) &&
    midiNumbers.length > 0 &&
    midiNumbers.length <= MAX_MIDI_NUMBER &&
    midiNumbers.every((item) => Number.isInteger(item) && item >= 0 && item <= MAX_MIDI_NUMBER)
  );
}
