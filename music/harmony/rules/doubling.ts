import { type Chord, isCadentialSixFour } from "../../theory/chord";
import { isInKeySignature } from "../../theory/key";
import { getChroma, isSamePitchClass, type PitchClass } from "../../theory/pitch";
import type { Harmony } from "../../theory/progression";
import type { CheckedSlot } from "../slot";
import { createViolation, type Violation, type ViolationReason } from "../violation";

/** Returns one `wrongDoubling` or `unusualDoubling` for each tone that should not be doubled. */
export function findDoublings({ harmony, notes }: CheckedSlot): Violation[] {
  if (!harmony) {
    return [];
  }
  return harmony.arrival.tones.flatMap((tone) => {
    const doubledNotes = notes.filter((note) => isEnharmonic(tone, note.pitch));
    if (doubledNotes.length < 2) {
      return [];
    }
    const reason = findTendency(tone, harmony.arrival) ?? findTendency(tone, harmony.departure);
    if (reason) {
      return createViolation("wrongDoubling", doubledNotes, { reason });
    }
    return isUnusualDoubling(tone, harmony) ? createViolation("unusualDoubling", doubledNotes) : [];
  });
}

/** Returns the role that obliges `tone` to resolve, if it has one in `chord`. */
function findTendency(tone: PitchClass, chord: Chord): ViolationReason | undefined {
  if (isEnharmonic(tone, chord.leadingTone)) {
    return "leadingTone";
  }
  if (isEnharmonic(tone, chord.seventh)) {
    return "seventh";
  }
  if (
    chord.loweredSixth &&
    [chord.loweredSixth, chord.root].some((end) => isEnharmonic(tone, end))
  ) {
    return "augmentedSixth";
  }
  const [tonic] = chord.tones;
  return isCadentialSixFour(chord) && isEnharmonic(tone, tonic) ? "fourth" : undefined;
}

function isUnusualDoubling(tone: PitchClass, { arrival, departure }: Harmony): boolean {
  const isNeapolitanSixth = departure.numeral.name === "N" && departure.numeral.inversion === 1;
  if (isCadentialSixFour(departure) || isNeapolitanSixth) {
    return !isEnharmonic(tone, departure.bass);
  }
  const isDiatonic = isInKeySignature(tone, arrival.key) || isInKeySignature(tone, departure.key);
  return !isDiatonic && !isSamePitchClass(tone, arrival.root);
}

function isEnharmonic(first: PitchClass, second: PitchClass | undefined): boolean {
  return second !== undefined && getChroma(first) === getChroma(second);
}
