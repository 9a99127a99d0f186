type RefusalReason =
  | "insideTuplet"
  | "irregularRhythm"
  | "lastMeasure"
  | "lastStaff"
  | "noNextNote"
  | "noNote"
  | "pickupHasNotes"
  | "pitchOutOfRange"
  | "tooManyMeasures"
  | "tooManyStaves"
  | "tupletCrossesBarline";

/** An edit that cannot be applied. The score stays as it was. */
export class EditRefusedError extends Error {
  constructor(readonly reason: RefusalReason) {
    super(`edit refused with reason=${reason}`);
  }
}
