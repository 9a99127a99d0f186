import { parseAlter } from "./pitch";

export const DEGREE_SYMBOLS = ["I", "II", "III", "IV", "V", "VI", "VII"];
const CHORD_NAMES = ["N", "It", "Fr", "Ger", "Sw", "Cad"] as const;
const NUMERAL_PATTERN = /^(b*|#*)(N|It|Fr|Ger|Sw|Cad|[IV]+|[iv]+)([oø+]?)(\d*)(?:\/(.+))?$/;

const FIGURES: Partial<Record<string, { inversion: number; hasSeventh: boolean }>> = {
  "": { inversion: 0, hasSeventh: false },
  "53": { inversion: 0, hasSeventh: false },
  "6": { inversion: 1, hasSeventh: false },
  "64": { inversion: 2, hasSeventh: false },
  "7": { inversion: 0, hasSeventh: true },
  "65": { inversion: 1, hasSeventh: true },
  "43": { inversion: 2, hasSeventh: true },
  "42": { inversion: 3, hasSeventh: true },
  "2": { inversion: 3, hasSeventh: true },
};

export type ChordName = (typeof CHORD_NAMES)[number];
export type ChordQuality = "major" | "minor" | "diminished" | "halfDiminished" | "augmented";

const QUALITY_SIGNS: Partial<Record<string, ChordQuality>> = {
  o: "diminished",
  ø: "halfDiminished",
  "+": "augmented",
};

export interface RomanNumeral {
  /** Set for a chord written by name, such as `Ger65`, whose `degree` is then 0. */
  readonly name: ChordName | undefined;
  readonly degree: number;
  /** The semitones of the prefix: -1 in `bVI`. */
  readonly rootAlter: number;
  readonly quality: ChordQuality;
  readonly inversion: number;
  readonly hasSeventh: boolean;
  /** The tonicised chord: `ii` in `V7/ii`. */
  readonly target: RomanNumeral | undefined;
}

/** Parses a numeral such as `V65`, `bVI`, `viio7/V` or `Ger65`; returns undefined for other text. */
export function parseRomanNumeral(text: string): RomanNumeral | undefined {
  const [, prefix = "", symbol = "", sign = "", digits = "", targetText] =
    NUMERAL_PATTERN.exec(text) ?? [];
  const name = CHORD_NAMES.find((chordName) => chordName === symbol);
  const degree = DEGREE_SYMBOLS.indexOf(symbol.toUpperCase()) + 1;
  const figure = FIGURES[digits];
  const target = targetText ? parseRomanNumeral(targetText) : undefined;
  if (!figure || (!name && degree === 0) || (targetText && !target)) {
    return undefined;
  }
  const quality = QUALITY_SIGNS[sign] ?? (symbol === symbol.toLowerCase() ? "minor" : "major");
  return { name, degree, rootAlter: parseAlter(prefix), quality, ...figure, target };
}
