// Decides which notes of a staff show an accidental.
import type { StaffMeasure } from "../../score/model";
import { getKeyFifths, getSignatureAlter } from "../../theory/key";
import { getDiatonicIndex, type Step } from "../../theory/pitch";
import { getAccidentalGlyph } from "../glyphs";
import type { EventLayout } from "./types";

/**
 * Sets `accidental` on the noteheads of `onsets`, which are in time order. Besides the required
 * ones it adds a cautionary accidental where the same letter was altered in the previous measure,
 * in another octave, or in another voice at the same time.
 */
export function chooseAccidentals(
  onsets: readonly (readonly EventLayout[])[],
  staff: StaffMeasure,
  previousStaff: StaffMeasure | undefined,
): void {
  const fifths = getKeyFifths(staff.key);
  const alterByPosition = new Map<number, number>();
  const stepsToRestate = findAlteredSteps(previousStaff);

  onsets.forEach((events) => {
    const noteheads = events.flatMap((layout) => layout.noteheads);
    // A tied note shows no accidental, and does not alter later notes of the measure.
    const struckNoteheads = noteheads.filter((notehead) => !notehead.isTieEnd);
    const restatedSteps: Step[] = [];
    const alteredSteps: Step[] = [];

    struckNoteheads.forEach((notehead) => {
      const { pitch } = notehead.note;
      const position = getDiatonicIndex(pitch);
      const signatureAlter = getSignatureAlter(fifths, pitch.step);
      const isContradicted = noteheads.some(
        ({ note }) => note.pitch.step === pitch.step && note.pitch.alter !== pitch.alter,
      );
      const isRequired = pitch.alter !== (alterByPosition.get(position) ?? signatureAlter);
      const isCautionary = pitch.alter === signatureAlter && stepsToRestate.has(pitch.step);
      if (isRequired || isCautionary || isContradicted) {
        notehead.accidental = getAccidentalGlyph(pitch.alter);
      }
      // After a contradiction the position is ambiguous; NaN makes its next note show a sign.
      alterByPosition.set(position, isContradicted ? NaN : pitch.alter);
      (pitch.alter === signatureAlter ? restatedSteps : alteredSteps).push(pitch.step);
    });

    restatedSteps.forEach((step) => stepsToRestate.delete(step));
    alteredSteps.forEach((step) => stepsToRestate.add(step));
  });
}

/** Returns the letters whose last note, in any voice of `staff`, differs from the key signature. */
function findAlteredSteps(staff: StaffMeasure | undefined): Set<Step> {
  const alteredSteps = new Set<Step>();
  staff?.voices.forEach((events) => {
    const fifths = getKeyFifths(staff.key);
    const lastAlters = new Map<Step, number>();
    events.forEach(({ notes }) =>
      notes.forEach(({ pitch }) => lastAlters.set(pitch.step, pitch.alter)),
    );
    lastAlters.forEach((alter, step) => {
      if (alter !== getSignatureAlter(fifths, step)) {
        alteredSteps.add(step);
      }
    });
  });
  return alteredSteps;
}
