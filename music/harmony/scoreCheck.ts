import { getItem } from "../arrays";
import { checkPartWriting } from "./checker";
import { listScoreChords, type ScoreChord } from "./scoreChords";
import type { Slot } from "./slot";
import { createRequiredCandidate } from "./task";
import type { RuleId, Violation } from "./violation";
import { VOICES, type Voicing } from "./voices";
import { getBeatIndex } from "../score/beats";
import { findChoralVoices } from "../score/choralVoices";
import type { Score, ScorePosition, ScoreTime } from "../score/model";
import { getBeatCount } from "../score/timeSignature";
import { formatKey, type Key } from "../theory/key";
import { findHarmony, type Harmony } from "../theory/progression";

/** The rules that apply without a Roman numeral. */
const GENERAL_RULES: readonly RuleId[] = [
  "parallelFifths",
  "parallelOctaves",
  "voiceCrossing",
  "voiceRange",
  "voiceSpacing",
];

export interface HarmonyFinding {
  readonly violation: Violation;
  /** For a rule about two chords, the time of the second. */
  readonly time: ScoreTime;
  /** The events to mark, in time order. */
  readonly positions: readonly ScorePosition[];
}

/** Returns the findings of a four-part score in time order, or undefined for any other score. */
export function checkScoreHarmony(score: Score): HarmonyFinding[] | undefined {
  const chords = listScoreChords(score);
  if (!chords) {
    return undefined;
  }
  const slots = createSlots(score, chords);
  const { errors, advice } = checkPartWriting({ slots, isOpen: false }, chords.map(getVoicing));
  // A rest is no error in a free score, and the vocal ranges do not bind an ensemble of instruments.
  const isEnsemble = score.parts.length > 2 && !findChoralVoices(score);
  const ignoredRules: RuleId[] = isEnsemble ? ["missingNote", "voiceRange"] : ["missingNote"];

  const findingsByKey = new Map<string, HarmonyFinding>();
  for (const violation of [...errors, ...advice]) {
    const hasNumeral = getItem(slots, violation.position).candidates.length > 0;
    const isApplicable = hasNumeral || GENERAL_RULES.includes(violation.rule);
    if (isApplicable && !ignoredRules.includes(violation.rule)) {
      const finding = locateViolation(violation, chords);
      // A held note belongs to several chords, and is reported in the first.
      const key = JSON.stringify([violation.rule, violation.reason, finding.positions]);
      findingsByKey.set(key, findingsByKey.get(key) ?? finding);
    }
  }
  return [...findingsByKey.values()].sort(
    (first, second) => first.violation.position - second.violation.position,
  );
}

function getVoicing({ notes }: ScoreChord): Voicing {
  return Object.fromEntries(VOICES.map((voice) => [voice, notes[voice]?.pitch]));
}

/** A key that a numeral names holds until the next one, or until the key signature changes. */
function readHarmonies(score: Score, chords: readonly ScoreChord[]): (Harmony | undefined)[] {
  let signatureName = "";
  let key: Key;
  return chords.map(({ time }) => {
    const { staves, annotations } = getItem(score.measures, time.measureIndex);
    const signatureKey = getItem(staves, 0).key;
    if (formatKey(signatureKey) !== signatureName) {
      signatureName = formatKey(signatureKey);
      key = signatureKey;
    }
    const label = annotations.find(
      ({ kind, offset }) => kind === "romanNumeral" && offset === time.offset,
    );
    const harmony = label && findHarmony(label.text, key);
    key = harmony?.departure.key ?? key;
    return harmony;
  });
}

function createSlots(score: Score, chords: readonly ScoreChord[]): Slot[] {
  const harmonies = readHarmonies(score, chords);
  return chords.map(({ time }, position) => {
    const harmony = harmonies[position];
    return {
      position,
      beatIndex: getBeatIndex(score, time),
      beatCount: getBeatCount(getItem(score.measures, time.measureIndex).timeSignature),
      givenNote: undefined,
      candidates: harmony ? [createRequiredCandidate(harmony, harmonies[position + 1])] : [],
    };
  });
}

function locateViolation(violation: Violation, chords: readonly ScoreChord[]): HarmonyFinding {
  const notes =
    violation.notes.length > 0
      ? violation.notes
      : VOICES.map((voice) => ({ voice, position: violation.position }));
  return {
    violation,
    time: getItem(chords, violation.position).time,
    positions: notes.flatMap(
      ({ voice, position }) => chords[position]?.notes[voice]?.position ?? [],
    ),
  };
}
