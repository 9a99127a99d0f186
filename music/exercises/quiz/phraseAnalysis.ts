import type { Schemas } from "@/types/resources";

import { createTransposedScore, getScoreKey, hasPickup, transposeKeyName } from "./notation";
import type { Passage, Question } from "./question";
import { createRandom, type Random } from "./random";
import { getItem, sumBy } from "../../arrays";
import type { Score } from "../../score/model";
import { type Interval, parseInterval } from "../../theory/interval";
import { formatKey, getScaleDegree, type Key, type Mode } from "../../theory/key";

type PhraseAnalysisPrompt = Schemas["PhraseAnalysisPrompt"];

/** The mode of the closely related key on each degree; a diminished triad has none. */
const RELATED_KEY_MODES: Record<Mode, readonly (Mode | undefined)[]> = {
  major: ["major", "minor", "minor", "major", "major", "minor", undefined],
  minor: ["minor", undefined, "major", "minor", "minor", "major", "major"],
};
const PHRASE_END_BARS = ["2", "3", "4", "5", "6"];

/** Successive seeds go through the phrases in turn, and through the transpositions in turn. */
export function createPhraseQuestions(prompt: PhraseAnalysisPrompt, seed: number): Question[] {
  const { phrases, phraseCount, transpositions } = prompt;
  const random = createRandom(seed);
  const interval = parseInterval(getItem(transpositions, seed % transpositions.length));
  const selectedPhrases = Array.from({ length: phraseCount }, (_, index) =>
    getItem(phrases, (seed * phraseCount + index) % phrases.length),
  );
  return random
    .shuffleItems(selectedPhrases)
    .flatMap((phrase) => listPhraseQuestions(prompt, phrase, interval, random));
}

function listPhraseQuestions(
  { termsByTopic }: PhraseAnalysisPrompt,
  { notation, credit, questions }: Schemas["Phrase"],
  interval: Interval,
  random: Random,
): Question[] {
  const score = createTransposedScore(notation, interval);
  const homeKey = getScoreKey(score);
  return questions.map(({ topic, answer, bars }): Question => {
    const terms = topic === "key" ? listRelatedKeyNames(homeKey) : (termsByTopic[topic] ?? []);
    return {
      topic,
      score,
      credit: credit ?? undefined,
      ...(bars && { bars, passage: getBarPassage(score, bars) }),
      choices: topic === "phraseEnd" ? PHRASE_END_BARS : random.shuffleItems(terms),
      expectedChoice: topic === "key" ? transposeKeyName(answer, interval) : answer,
      expectedPitches: [],
    };
  });
}

function listRelatedKeyNames(key: Key): string[] {
  return RELATED_KEY_MODES[key.mode].flatMap((mode, index) =>
    mode ? formatKey({ tonic: getScaleDegree(key, index + 1), mode }) : [],
  );
}

/** The passage stops at a fermata, before the next phrase's upbeat. */
function getBarPassage(score: Score, { firstBar, lastBar }: Schemas["BarRange"]): Passage {
  const initialBar = hasPickup(score) ? 0 : 1;
  const measureIndex = lastBar - initialBar;
  const events = getItem(getItem(getItem(score.measures, measureIndex).staves, 0).voices, 0);
  const fermataIndex = events.findIndex((event) => event.articulations?.includes("fermata"));
  const includedEvents = fermataIndex < 0 ? events : events.slice(0, fermataIndex + 1);
  return {
    start: { measureIndex: firstBar - initialBar, offset: 0 },
    end: { measureIndex, offset: sumBy(includedEvents, (event) => event.duration.ticks) },
  };
}
