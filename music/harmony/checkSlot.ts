import { findChordToneErrors } from "./rules/chordTones";
import { findAlteredGivenVoice, findMissingNotes } from "./rules/completeness";
import { isLinearSixFour } from "./rules/progression";
import { type Candidate, type CheckedSlot, listNotes, type Slot } from "./slot";
import type { Violation, VoiceNote } from "./violation";
import type { Voicing } from "./voices";

interface Match {
  readonly candidate: Candidate;
  readonly errors: readonly Violation[];
}

/**
 * Reads `voicing` as the candidate of `slot` that gives the fewest slot errors.
 * The tonic six-four and `Cad64` have the same notes; `hasPassingOrPedalBass` selects the first.
 */
export function checkSlot(
  slot: Slot,
  voicing: Voicing,
  hasPassingOrPedalBass = false,
): CheckedSlot {
  const { givenNote, position } = slot;
  const restoredVoicing = givenNote ? { ...voicing, [givenNote.voice]: givenNote.pitch } : voicing;
  const notes = listNotes(restoredVoicing, position);
  const match = findBestMatch(notes, slot.candidates, hasPassingOrPedalBass);
  const slotErrors = [
    ...findMissingNotes(slot, voicing),
    ...findAlteredGivenVoice(slot, voicing),
    ...(match?.errors ?? []),
  ];
  const harmony = slotErrors.length === 0 ? match?.candidate : undefined;
  return { slot, notes, harmony, slotErrors };
}

function findBestMatch(
  notes: readonly VoiceNote[],
  candidates: readonly Candidate[],
  prefersLinearSixFour: boolean,
): Match | undefined {
  const isPreferred = ({ candidate }: Match): boolean =>
    isLinearSixFour(candidate.arrival) === prefersLinearSixFour;
  const matches = candidates.map((candidate) => ({
    candidate,
    errors: findChordToneErrors(notes, candidate),
  }));
  const minErrorCount = Math.min(...matches.map((match) => match.errors.length));
  const bestMatches = matches.filter((match) => match.errors.length === minErrorCount);
  return bestMatches.find(isPreferred) ?? bestMatches[0];
}
