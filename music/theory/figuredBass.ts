import { getItem } from "../arrays";
import type { Chord } from "./chord";
import { getSignatureAlter } from "./key";
import { formatAlter, type PitchClass, STEPS, STEPS_PER_OCTAVE } from "./pitch";

/**
 * Figures are written top to bottom, separated by spaces. A row is an optional sign (`#`, `b`,
 * `n` or `+`), an optional number and an optional `/` that slashes it: `6 5/`, `7 +`, `#6`.
 * In the French convention `+` marks the leading tone and a slash a diminished interval; in the
 * standard one both raise the note.
 */
export type FigureConvention = "standard" | "french";

/** Indexed by inversion. A row in parentheses is written only when it needs an accidental. */
type FigureTable = readonly string[];

const STANDARD_TRIAD: FigureTable = ["(5) (3)", "6 (3)", "6 4"];
const STANDARD_SEVENTH: FigureTable = ["7 (5) (3)", "6 5 (3)", "(6) 4 3", "(6) 4 2"];
const FRENCH_TRIAD: FigureTable = ["5 (3)", "6 (3)", "6 4"];
const FRENCH_DIMINISHED_TRIAD: FigureTable = ["5/ (3)", "6 (3)", "6 4"];
const FRENCH_LEADING_TONE_TRIAD: FigureTable = ["5/ (3)", "+6 3", "6 +4"];
const FRENCH_DOMINANT_SEVENTH: FigureTable = ["7 (5) +", "6 5/ (3)", "+6 (4) (3)", "(6) +4 (2)"];
const FRENCH_LEADING_TONE_SEVENTH: FigureTable = ["7 5/ (3)", "+6 5 (3)", "(6) +4 3", "(6) 4 +2"];
const FRENCH_DIMINISHED_SEVENTH: FigureTable = ["7/", "+6 5/", "+4 3", "+2"];
const FRENCH_OTHER_SEVENTH: FigureTable = ["7 (5) (3)", "6 5 (3)", "(6) 4 3", "(6) (4) 2"];

/** Returns the figures of `chord` under a key signature of `fifths`. */
export function formatFigures(chord: Chord, fifths: number, convention: FigureConvention): string {
  const standardTable = chord.tones.length === 4 ? STANDARD_SEVENTH : STANDARD_TRIAD;
  const table = convention === "french" ? selectFrenchTable(chord) : standardTable;
  return getItem(table, chord.numeral.inversion)
    .split(" ")
    .map((row) => formatRow(row, chord, fifths))
    .filter((row) => row !== "")
    .join(" ");
}

function selectFrenchTable({ numeral, tones, leadingTone }: Chord): FigureTable {
  const isDiminished = numeral.quality === "diminished";
  if (tones.length === 3) {
    const diminishedTable = leadingTone ? FRENCH_LEADING_TONE_TRIAD : FRENCH_DIMINISHED_TRIAD;
    return isDiminished ? diminishedTable : FRENCH_TRIAD;
  }
  if (isDiminished) {
    return FRENCH_DIMINISHED_SEVENTH;
  }
  if (!leadingTone) {
    return FRENCH_OTHER_SEVENTH;
  }
  return numeral.degree === 5 ? FRENCH_DOMINANT_SEVENTH : FRENCH_LEADING_TONE_SEVENTH;
}

function formatRow(row: string, chord: Chord, fifths: number): string {
  // A plus or a slash already fixes the size of the interval.
  if (/[+/]/.test(row)) {
    return row;
  }
  const isOptional = row.startsWith("(");
  const intervalNumber = Number(row.replace(/[()]/g, ""));
  const tone = findToneAboveBass(chord, intervalNumber);
  if (!tone || tone.alter === getSignatureAlter(fifths, tone.step)) {
    return isOptional ? "" : row;
  }
  const accidental = formatAlter(tone.alter) || "n";
  // A lone accidental alters the third.
  return isOptional && intervalNumber === 3 ? accidental : `${accidental}${intervalNumber}`;
}

function findToneAboveBass(chord: Chord, intervalNumber: number): PitchClass | undefined {
  const step = STEPS[(STEPS.indexOf(chord.bass.step) + intervalNumber - 1) % STEPS_PER_OCTAVE];
  return chord.tones.find((tone) => tone.step === step);
}
