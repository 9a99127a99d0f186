// What the review of a part-writing answer lists, marks and plays.
import { getScorePosition, getVoice, type SlotAddress } from "./taskScore";
import { getLastItem } from "../../arrays";
import type { HarmonyReport } from "../../harmony/checker";
import { listNotes } from "../../harmony/slot";
import type { PartWritingTask } from "../../harmony/task";
import { RULE_SEVERITIES, type Violation, type VoiceNote } from "../../harmony/violation";
import type { Voicing } from "../../harmony/voices";
import type { ExcerptOptions } from "../../playback/excerpt";
import { isSamePitch } from "../../theory/pitch";

/** One violation, or the missing notes of consecutive chords together. */
export interface Finding {
  readonly violation: Violation;
  /** In time order. A missing note has the address where it should have been. */
  readonly addresses: SlotAddress[];
}

/** Returns the errors, then the advice. */
export function listFindings({ errors, advice }: HarmonyReport): Finding[] {
  const findings: Finding[] = [];
  for (const violation of [...errors, ...advice]) {
    const { rule, notes, voices, position } = violation;
    if (rule !== "missingNote") {
      findings.push({ violation, addresses: [...notes] });
      continue;
    }
    const addresses = voices.map((voice) => ({ position, voice }));
    const gap = findings.findLast((finding) => finding.violation.rule === rule);
    if (gap && getLastItem(gap.addresses).position >= position - 1) {
      gap.addresses.push(...addresses);
    } else {
      findings.push({ violation, addresses });
    }
  }
  return findings;
}

/** Selects the voices at fault or, for a wrong chord, all four. `violation` must have notes. */
export function getViolationExcerpt(task: PartWritingTask, violation: Violation): ExcerptOptions {
  const { rule, notes, voices } = violation;
  const firstPosition = Math.min(...notes.map(({ position }) => position));
  const isAboutChord = voices.length === 0 || RULE_SEVERITIES[rule] === "slotError";
  return {
    start: getScorePosition(task, { position: firstPosition, voice: "bass" }),
    end: getScorePosition(task, { position: violation.position + 1, voice: "bass" }),
    isVoiceAudible: (address) => isAboutChord || voices.includes(getVoice(address)),
  };
}

/** Returns the notes of `fix` that `answer` lacks or has differently. */
export function listChangedNotes(answer: readonly Voicing[], fix: readonly Voicing[]): VoiceNote[] {
  return fix.flatMap(listNotes).filter(({ position, voice, pitch }) => {
    const writtenPitch = answer[position]?.[voice];
    return !writtenPitch || !isSamePitch(writtenPitch, pitch);
  });
}
