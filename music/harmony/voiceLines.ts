// The two-voice predicates over voices with independent rhythms.
import {
  analyzePairMotion,
  isConsecutive,
  isCrossing,
  isDirect,
  isUnequalFifths,
  type PairMotion,
} from "./pairMotion";
import { type Voice, VOICE_PAIRS, type VoicePair } from "./voices";
import { PERFECT_FIFTH, PERFECT_UNISON } from "../theory/interval";
import type { Pitch } from "../theory/pitch";

/** A note with its ties merged. `onset` and `duration` share any exact unit. */
export interface TimedNote {
  readonly onset: number;
  readonly duration: number;
  readonly pitch: Pitch;
}

/** Each voice's notes in time order; a gap is a rest. */
export type VoiceLines = Readonly<Record<Voice, readonly TimedNote[]>>;

export type PairFindingKind =
  | "parallelFifths"
  | "parallelOctaves"
  | "directFifths"
  | "directOctaves"
  | "unequalFifths"
  | "voiceOverlap"
  | "voiceCrossing";

interface PairFinding {
  readonly kind: PairFindingKind;
  /** For a motion, the onset of its second chord. */
  readonly onset: number;
  readonly voices: VoicePair;
}

/** Returns what the two-voice predicates find in all six pairs, before any stylistic exception. */
export function scanVoicePairs(lines: VoiceLines): PairFinding[] {
  return VOICE_PAIRS.flatMap((voices) => scanVoicePair(lines, voices));
}

function scanVoicePair(lines: VoiceLines, voices: VoicePair): PairFinding[] {
  const upperLine = lines[voices[0]];
  const lowerLine = lines[voices[1]];
  const findings: PairFinding[] = [];
  let upperIndex = 0;
  let lowerIndex = 0;
  let upper = upperLine[0];
  let lower = lowerLine[0];

  while (upper && lower) {
    const onset = Math.max(upper.onset, lower.onset);
    const upperEnd = upper.onset + upper.duration;
    const lowerEnd = lower.onset + lower.duration;
    if (onset < Math.min(upperEnd, lowerEnd) && isCrossing(upper.pitch, lower.pitch)) {
      findings.push({ kind: "voiceCrossing", onset, voices });
    }

    const previousUpper = upperLine[upperIndex - 1];
    const previousLower = lowerLine[lowerIndex - 1];
    if (
      upper.onset === lower.onset &&
      endsAt(previousUpper, onset) &&
      endsAt(previousLower, onset)
    ) {
      const motion = analyzePairMotion(
        previousUpper.pitch,
        previousLower.pitch,
        upper.pitch,
        lower.pitch,
      );
      classifyMotion(motion).forEach((kind) => findings.push({ kind, onset, voices }));
    }

    if (upperEnd <= lowerEnd) {
      upper = upperLine[++upperIndex];
    }
    if (lowerEnd <= upperEnd) {
      lower = lowerLine[++lowerIndex];
    }
  }
  return findings;
}

function endsAt(note: TimedNote | undefined, time: number): note is TimedNote {
  return note !== undefined && note.onset + note.duration === time;
}

const MOTION_PREDICATES: readonly { kind: PairFindingKind; test(motion: PairMotion): boolean }[] = [
  { kind: "parallelFifths", test: (motion) => isConsecutive(motion, PERFECT_FIFTH) },
  { kind: "parallelOctaves", test: (motion) => isConsecutive(motion, PERFECT_UNISON) },
  { kind: "directFifths", test: (motion) => isDirect(motion, PERFECT_FIFTH) },
  { kind: "directOctaves", test: (motion) => isDirect(motion, PERFECT_UNISON) },
  { kind: "unequalFifths", test: isUnequalFifths },
  { kind: "voiceOverlap", test: (motion) => motion.isOverlapping },
];

function classifyMotion(motion: PairMotion): PairFindingKind[] {
  return MOTION_PREDICATES.filter(({ test }) => test(motion)).map(({ kind }) => kind);
}
