import type { Schemas } from "@/types/resources";

import { createTransposedScore, listEventPassages, listPitches } from "./notation";
import type { Question, QuestionTopic } from "./question";
import { createRandom, type Random } from "./random";
import { getItem, getLastItem } from "../../arrays";
import { findEvent } from "../../score/events";
import type { Score } from "../../score/model";
import { type NotationText, parseNotationText } from "../../score/notationText";
import { getInterval, parseInterval, PERFECT_FIFTH } from "../../theory/interval";
import { isInKeySignature, parseKey } from "../../theory/key";
import {
  formatPitch,
  formatPitchClass,
  getChroma,
  isSamePitchClass,
  parsePitch,
  type Pitch,
  STEPS,
} from "../../theory/pitch";

const NOTES_PER_MEASURE = 4;
const TRITONE_SEMITONES = 6;
const TUNING_PITCH = parsePitch("A4");

export function createNoteQuestions(
  { lines }: Schemas["NoteReadingPrompt"],
  seed: number,
): Question[] {
  const random = createRandom(seed);
  let previousChroma: number | undefined;
  const lineScores = lines.map(({ clef, range, noteCount, hasAccidentals }) => {
    const pool = listPitches(range).filter(({ alter }) => hasAccidentals || alter === 0);
    const pitches = Array.from({ length: noteCount }, () => {
      const pitch = random.pickItem(pool.filter((other) => getChroma(other) !== previousChroma));
      previousChroma = getChroma(pitch);
      return pitch;
    });
    return createLineScore(pitches, clef, "C");
  });
  const measures = lineScores.flatMap((score) => score.measures);

  return listEventQuestions({ ...getItem(lineScores, 0), measures }, "note").map((question) => {
    const pitch = getItem(question.expectedPitches, 0);
    return {
      ...question,
      referencePitch: TUNING_PITCH,
      choices: STEPS.map((step) => formatPitchClass({ step, alter: pitch.alter })),
      expectedChoice: formatPitchClass(pitch),
    };
  });
}

export function createMelodyQuestions(
  { keys, range, noteCount }: Schemas["SightSingingPrompt"],
  seed: number,
): Question[] {
  const keyName = getItem(keys, seed % keys.length);
  const key = parseKey(keyName);
  const scale = listPitches(range).filter((pitch) => isInKeySignature(pitch, key));
  const tonic = getItem(
    scale.filter((pitch) => isSamePitchClass(pitch, key.tonic)),
    0,
  );
  const melody = generateMelody(scale, tonic, noteCount, createRandom(seed));
  return listEventQuestions(createLineScore(melody, "treble", keyName), "melodyNote").map(
    (question) => ({ ...question, referencePitch: tonic }),
  );
}

export function createOpenScoreQuestions(
  { notation, transpositions }: Schemas["OpenScorePrompt"],
  seed: number,
): Question[] {
  const interval = parseInterval(getItem(transpositions, seed % transpositions.length));
  return listEventQuestions(createTransposedScore(notation, interval), "voicing");
}

/** From tonic to tonic. A step follows each leap, and a step reaches the last note. */
function generateMelody(
  scale: readonly Pitch[],
  tonic: Pitch,
  noteCount: number,
  random: Random,
): Pitch[] {
  const countSteps = (from: Pitch, to: Pitch): number => Math.abs(getInterval(from, to).steps);

  function extendMelody(melody: Pitch[]): Pitch[] | undefined {
    const last = getLastItem(melody);
    if (melody.length === noteCount - 1) {
      return countSteps(last, tonic) === 1 ? [...melody, tonic] : undefined;
    }
    const followsLeap = countSteps(melody.at(-2) ?? last, last) > 1;
    const maxStepCount = followsLeap ? 1 : PERFECT_FIFTH.steps;
    const candidates = scale.filter(
      (pitch) =>
        pitch !== last &&
        countSteps(last, pitch) <= maxStepCount &&
        Math.abs(getInterval(last, pitch).semitones) !== TRITONE_SEMITONES,
    );
    for (const pitch of random.shuffleItems(candidates)) {
      const completedMelody = extendMelody([...melody, pitch]);
      if (completedMelody) {
        return completedMelody;
      }
    }
    return undefined;
  }

  const melody = extendMelody([tonic]);
  if (!melody) {
    throw new RangeError(`no melody of noteCount=${noteCount} ends on ${formatPitch(tonic)}`);
  }
  return melody;
}

function createLineScore(
  pitches: readonly Pitch[],
  clef: NotationText["staves"][number]["clef"],
  key: string,
): Score {
  const tokens = pitches.map((pitch, index) => {
    const startsMeasure = index > 0 && index % NOTES_PER_MEASURE === 0;
    return `${startsMeasure ? "| " : ""}${formatPitch(pitch)}`;
  });
  const metre = `${NOTES_PER_MEASURE}/4`;
  return parseNotationText({ key, metre, staves: [{ clef, voices: [tokens.join(" ")] }] });
}

/** Returns one question per onset of a note-against-note score. */
function listEventQuestions(score: Score, topic: QuestionTopic): Question[] {
  const { staves } = getItem(score.measures, 0);
  return listEventPassages(score).map((passage) => {
    const notes = staves.flatMap(
      (_, staffIndex) =>
        findEvent(score, { ...passage.start, staffIndex, voiceIndex: 0 })?.notes ?? [],
    );
    const expectedPitches = notes.map(({ pitch }) => pitch).reverse();
    return { topic, score, passage, choices: [], expectedPitches };
  });
}
