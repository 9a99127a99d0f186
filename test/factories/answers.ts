// Soprano, alto and tenor for each chord of `voiceLeading-1` in C major.

export const FLAWLESS_CHORDS =
  "G4 E4 C4, A4 E4 C4, A4 F4 C4, G4 D4 B3, G4 E4 C4, A4 F4 C4, A4 F4 D4, B4 G4 D4, C5 G4 E4".split(
    ", ",
  );

/** Soprano C5–D5 over bass F2–G2 is its only error. */
export const PARALLEL_FIFTHS_CHORDS =
  "C5 E4 G3, C5 E4 A3, C5 F4 A3, D5 D4 B3, C5 E4 C4, A4 F4 C4, A4 F4 D4, B4 G4 D4, C5 G4 E4".split(
    ", ",
  );
