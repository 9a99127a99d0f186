import { type Voice, VOICES } from "./voices";
import type { Pitch, PitchClass } from "../theory/pitch";

/** A slot error makes its slot incorrect; a penalty also counts as an error; advice never does. */
type Severity = "slotError" | "penalty" | "advice";

export const RULE_SEVERITIES = {
  missingNote: "slotError",
  alteredGivenVoice: "slotError",
  wrongSpelling: "slotError",
  wrongChordTone: "slotError",
  wrongInversion: "slotError",
  missingChordTone: "slotError",
  wrongProgression: "slotError",
  parallelFifths: "penalty",
  parallelOctaves: "penalty",
  wrongDoubling: "penalty",
  voiceRange: "penalty",
  voiceCrossing: "penalty",
  voiceSpacing: "penalty",
  directFifths: "penalty",
  directOctaves: "penalty",
  unresolvedLeadingTone: "penalty",
  unresolvedSeventh: "penalty",
  augmentedSixthResolution: "penalty",
  augmentedInterval: "penalty",
  excessiveLeap: "penalty",
  falseRelation: "penalty",
  cadentialSixFour: "penalty",
  voiceOverlap: "advice",
  unequalFifths: "advice",
  unusualDoubling: "advice",
} as const satisfies Record<string, Severity>;

export type RuleId = keyof typeof RULE_SEVERITIES;

/** Which clause of a rule was broken, for the rules that have several. */
export type ViolationReason =
  | "leadingTone"
  | "seventh"
  | "augmentedSixth"
  | "fourth"
  | "unresolvedFourth"
  | "unresolvedSixth"
  | "weakBeat"
  | "noDominant"
  | "retrogression"
  | "repetition"
  | "ending"
  | "sixFour";

/** A written note; `position` is the index of its slot. */
export interface VoiceNote {
  readonly position: number;
  readonly voice: Voice;
  readonly pitch: Pitch;
}

export interface Violation {
  readonly rule: RuleId;
  /** The slot index; for a rule about two slots, that of the second. */
  readonly position: number;
  /** Highest first; empty when the chord as a whole is at fault. */
  readonly voices: readonly Voice[];
  /** The notes to mark and to name, in time order and then highest first. */
  readonly notes: readonly VoiceNote[];
  readonly reason?: ViolationReason;
  /** The note that should have been written, where the rule implies one. */
  readonly expectedTone?: PitchClass;
}

/** Builds a violation whose position and voices are those of `notes`, unless `details` differ. */
export function createViolation(
  rule: RuleId,
  notes: readonly VoiceNote[],
  details?: Partial<Omit<Violation, "rule" | "notes">>,
): Violation {
  return {
    rule,
    position: Math.max(...notes.map((note) => note.position)),
    voices: VOICES.filter((voice) => notes.some((note) => note.voice === voice)),
    notes,
    ...details,
  };
}

export function isAdvice(violation: Violation): boolean {
  return RULE_SEVERITIES[violation.rule] === "advice";
}
