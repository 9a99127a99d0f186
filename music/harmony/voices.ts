import { getMidiNumber, parsePitch, type Pitch } from "../theory/pitch";

/** Highest first. */
export const VOICES = ["soprano", "alto", "tenor", "bass"] as const;

export type Voice = (typeof VOICES)[number];
export type VoicePair = readonly [upper: Voice, lower: Voice];

/** The notes of one chord; a voice without a note is absent. */
export type Voicing = Readonly<Partial<Record<Voice, Pitch>>>;

export const VOICE_PAIRS: readonly VoicePair[] = VOICES.flatMap((upper, index) =>
  VOICES.slice(index + 1).map((lower) => [upper, lower] as const),
);

/** Inclusive. */
export const VOICE_RANGES: Record<Voice, { readonly lowest: Pitch; readonly highest: Pitch }> = {
  soprano: { lowest: parsePitch("C4"), highest: parsePitch("A5") },
  alto: { lowest: parsePitch("F3"), highest: parsePitch("D5") },
  tenor: { lowest: parsePitch("C3"), highest: parsePitch("A4") },
  bass: { lowest: parsePitch("E2"), highest: parsePitch("D4") },
};

/** The octaves that the four ranges touch. */
export const VOCAL_OCTAVES = [2, 3, 4, 5];

export function isInVoiceRange(voice: Voice, midiNumber: number): boolean {
  const { lowest, highest } = VOICE_RANGES[voice];
  return midiNumber >= getMidiNumber(lowest) && midiNumber <= getMidiNumber(highest);
}

export function getRangeCenterMidiNumber(voice: Voice): number {
  const { lowest, highest } = VOICE_RANGES[voice];
  return Math.round((getMidiNumber(lowest) + getMidiNumber(highest)) / 2);
}

export function isInnerVoice(voice: Voice): boolean {
  return voice === "alto" || voice === "tenor";
}

export function isOuterPair([upper, lower]: VoicePair): boolean {
  return upper === "soprano" && lower === "bass";
}

export function isAdjacentPair([upper, lower]: VoicePair): boolean {
  return VOICES.indexOf(lower) - VOICES.indexOf(upper) === 1;
}

export function isInnerVoiceOverBass([upper, lower]: VoicePair): boolean {
  return isInnerVoice(upper) && lower === "bass";
}
