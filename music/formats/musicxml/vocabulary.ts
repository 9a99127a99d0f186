// MusicXML's names for what the model writes as text, shared by import and export.

/** The values of `<kind>` with their chord-symbol suffixes, the usual one first. */
export const CHORD_SUFFIXES = new Map<string, readonly string[]>([
  ["major", ["", "M", "maj"]],
  ["minor", ["m", "min", "-"]],
  ["augmented", ["+", "aug"]],
  ["diminished", ["dim", "o", "°"]],
  ["dominant", ["7"]],
  ["major-seventh", ["maj7", "M7"]],
  ["minor-seventh", ["m7", "min7", "-7"]],
  ["diminished-seventh", ["dim7", "o7", "°7"]],
  ["augmented-seventh", ["+7", "aug7"]],
  ["half-diminished", ["m7b5", "ø7", "ø"]],
  ["major-minor", ["m(maj7)", "mmaj7", "mM7"]],
  ["major-sixth", ["6"]],
  ["minor-sixth", ["m6"]],
  ["dominant-ninth", ["9"]],
  ["major-ninth", ["maj9", "M9"]],
  ["minor-ninth", ["m9"]],
  ["dominant-11th", ["11"]],
  ["major-11th", ["maj11"]],
  ["minor-11th", ["m11"]],
  ["dominant-13th", ["13"]],
  ["major-13th", ["maj13"]],
  ["minor-13th", ["m13"]],
  ["suspended-second", ["sus2"]],
  ["suspended-fourth", ["sus4", "sus", "7sus4"]],
  ["power", ["5"]],
]);

/** The values of a figure's `<prefix>` or `<suffix>` with their signs. */
export const FIGURE_SIGNS = new Map([
  ["sharp", "#"],
  ["flat", "b"],
  ["natural", "n"],
  ["plus", "+"],
  ["double-sharp", "##"],
  ["flat-flat", "bb"],
  ["sharp-sharp", "##"],
  ["cross", "+"],
]);
