/** What a file can contain and a score cannot, in the order in which the app lists it. */
export const OMISSIONS = [
  "graceNotes",
  "unpitchedNotes",
  "ties",
  "ornaments",
  "lyrics",
  "jumps",
  "transpositionChanges",
  "clefs",
  "keySignatures",
  "timeSignatures",
  "octaveLines",
  "slurs",
  "hairpins",
  "pedalMarks",
  "fingerings",
  "otherMarks",
] as const;

export type Omission = (typeof OMISSIONS)[number];
