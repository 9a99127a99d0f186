import type { Score, VoiceAddress } from "./model";

const SHORT_SCORE_VOICES = [0, 1].flatMap((staffIndex) =>
  [0, 1].map((voiceIndex) => ({ staffIndex, voiceIndex })),
);
const OPEN_SCORE_VOICES = [0, 1, 2, 3].map((staffIndex) => ({ staffIndex, voiceIndex: 0 }));
const SOPRANO_NAME_PATTERN = /^s(op|\.|$)/i;

/** Returns whether `score` starts with two voices on each of two staves. */
export function isShortScore(score: Score): boolean {
  const staves = score.measures[0]?.staves ?? [];
  return staves.length === 2 && staves.every((staff) => staff.voices.length === 2);
}

/** Returns the soprano, alto, tenor and bass of a score that is laid out for them. */
export function findChoralVoices(score: Score): readonly VoiceAddress[] | undefined {
  if (isShortScore(score)) {
    return SHORT_SCORE_VOICES;
  }
  const isOpenScore =
    score.measures[0]?.staves.length === OPEN_SCORE_VOICES.length &&
    SOPRANO_NAME_PATTERN.test(score.parts[0]?.name ?? "");
  return isOpenScore ? OPEN_SCORE_VOICES : undefined;
}

/** Orders voices from the top of a system downward. */
export function compareVoices(first: VoiceAddress, second: VoiceAddress): number {
  return first.staffIndex - second.staffIndex || first.voiceIndex - second.voiceIndex;
}
