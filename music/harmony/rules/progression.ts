// The choice of chords in an open exercise.
import { type Chord, isDominant, isOnDegree, isRootPosition } from "../../theory/chord";
import { getInterval } from "../../theory/interval";
import { isSamePitchClass, type Pitch } from "../../theory/pitch";
import { type CheckedSlot, findNote } from "../slot";
import { createViolation, type Violation, type ViolationReason } from "../violation";

/** Returns the error, if any, of the otherwise correct slot `current` among `checkedSlots`. */
export function findWrongProgression(
  current: CheckedSlot,
  checkedSlots: readonly CheckedSlot[],
): Violation[] {
  const chord = current.harmony?.arrival;
  const reason = chord && findReason(chord, current, checkedSlots);
  return reason ? [createViolation("wrongProgression", current.notes, { voices: [], reason })] : [];
}

/** Returns whether `chord` is a six-four other than the cadential one. */
export function isLinearSixFour({ numeral }: Chord): boolean {
  return !numeral.name && !numeral.hasSeventh && numeral.inversion === 2;
}

/** Returns whether the bass passes through `current` by step, or stays on its note. */
export function isPassingOrPedalBass(
  previous: Pitch | undefined,
  current: Pitch | undefined,
  next: Pitch | undefined,
): boolean {
  if (!previous || !current || !next) {
    return false;
  }
  const arrivalSteps = getInterval(previous, current).steps;
  const isPassing =
    Math.abs(arrivalSteps) === 1 && getInterval(current, next).steps === arrivalSteps;
  return isPassing || (previous.step === current.step && next.step === current.step);
}

function findReason(
  chord: Chord,
  current: CheckedSlot,
  checkedSlots: readonly CheckedSlot[],
): ViolationReason | undefined {
  const { position } = current.slot;
  const previous = checkedSlots[position - 1];
  if (breaksEnding(chord, checkedSlots.length - 1 - position)) {
    return "ending";
  }
  if (isRetrogression(previous?.harmony?.departure, chord)) {
    return "retrogression";
  }
  if (isThirdRepetition(checkedSlots[position - 2], previous, current)) {
    return "repetition";
  }
  const [previousBass, bass, nextBass] = [previous, current, checkedSlots[position + 1]].map(
    (checked) => findNote(checked, "bass")?.pitch,
  );
  if (isLinearSixFour(chord) && !isPassingOrPedalBass(previousBass, bass, nextBass)) {
    return "sixFour";
  }
  return undefined;
}

function breaksEnding(chord: Chord, remainingSlotCount: number): boolean {
  if (remainingSlotCount > 1) {
    return false;
  }
  const isExpectedChord =
    remainingSlotCount === 1 ? isDominant(chord) : isOnDegree(chord, 1) && !chord.seventh;
  return !isExpectedChord || !isRootPosition(chord);
}

function isRetrogression(from: Chord | undefined, to: Chord): boolean {
  const hasDominantFunction = from?.leadingTone !== undefined && !from.numeral.target;
  return hasDominantFunction && (isOnDegree(to, 2) || (isOnDegree(to, 4) && isRootPosition(to)));
}

function isThirdRepetition(
  first: CheckedSlot | undefined,
  second: CheckedSlot | undefined,
  third: CheckedSlot,
): boolean {
  if (!first || !second) {
    return false;
  }
  const earlierFlags = listRepetitionFlags(first, second);
  return listRepetitionFlags(second, third).some(
    (isRepeated, index) => isRepeated && earlierFlags[index],
  );
}

/** Returns whether `current` repeats the chord of `previous`, and its written pitch classes. */
export function listRepetitionFlags(previous: CheckedSlot, current: CheckedSlot): boolean[] {
  return [
    previous.harmony?.arrival.label === current.harmony?.arrival.label,
    includesWrittenTones(previous, current) && includesWrittenTones(current, previous),
  ];
}

/** Returns whether each pitch class that the student wrote in `other` is written in `checked`. */
function includesWrittenTones(checked: CheckedSlot, other: CheckedSlot): boolean {
  const givenVoice = checked.slot.givenNote?.voice;
  const isWritten = (pitch: Pitch): boolean =>
    checked.notes.some((note) => note.voice !== givenVoice && isSamePitchClass(note.pitch, pitch));
  return other.notes.every(({ voice, pitch }) => voice === givenVoice || isWritten(pitch));
}
