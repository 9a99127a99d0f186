// The content of `<harmony>` and `<figured-bass>`. Each function returns undefined for text that
// its element cannot express.
import { parseAlter } from "../../../theory/pitch";
import { splitReadings } from "../../../theory/progression";
import { type ChordQuality, parseRomanNumeral } from "../../../theory/romanNumeral";
import { escapeMarkup } from "../../markup";
import { CHORD_SUFFIXES, FIGURE_SIGNS } from "../vocabulary";

const CHORD_SYMBOL_PATTERN = /^([A-G](?:##?|bb?)?)(.*?)(?:\/([A-G](?:##?|bb?)?))?$/;
const DEGREE_PATTERN = /(add|[b#])([1-9]\d?)/g;
const FIGURE_PATTERN = /^(?=.)(##?|bb?|n|\+)?(\d{0,2})(\/?)$/;
const FIFTH = "5";

/** Longest first, so that `m7b5` is not read as `m`. */
const CHORD_KINDS = [...CHORD_SUFFIXES]
  .flatMap(([kind, suffixes]) => suffixes.map((suffix) => ({ kind, suffix })))
  .sort((first, second) => second.suffix.length - first.suffix.length);

const NUMERAL_KINDS: Record<ChordQuality, { triad: string; seventh: string }> = {
  major: { triad: "major", seventh: "major-seventh" },
  minor: { triad: "minor", seventh: "minor-seventh" },
  diminished: { triad: "diminished", seventh: "diminished-seventh" },
  halfDiminished: { triad: "half-diminished", seventh: "half-diminished" },
  augmented: { triad: "augmented", seventh: "augmented-seventh" },
};
/** The degrees on which a major triad takes a minor seventh. */
const DOMINANT_SEVENTH_DEGREES = [2, 5, 7];

export function writeChordSymbol(text: string): string | undefined {
  const [, root, suffix = "", bass] = CHORD_SYMBOL_PATTERN.exec(text) ?? [];
  const match = CHORD_KINDS.find((candidate) => suffix.startsWith(candidate.suffix));
  if (!root || !match) {
    return undefined;
  }
  const degrees = [...suffix.slice(match.suffix.length).matchAll(DEGREE_PATTERN)].map(writeDegree);
  return (
    writeNoteName("root", root) +
    `<kind text="${escapeMarkup(suffix)}">${match.kind}</kind>` +
    (bass ? writeNoteName("bass", bass) : "") +
    degrees.join("")
  );
}

/** The whole label is the displayed text. An applied, altered or named chord has no `<numeral>`. */
export function writeNumeral(text: string): string | undefined {
  const numeral = parseRomanNumeral(splitReadings(text).at(-1)?.numeral ?? "");
  if (!numeral || numeral.name || numeral.target || numeral.rootAlter !== 0) {
    return undefined;
  }
  const { degree, quality, hasSeventh, inversion } = numeral;
  const kind = NUMERAL_KINDS[quality][hasSeventh ? "seventh" : "triad"];
  const isDominant = kind === "major-seventh" && DOMINANT_SEVENTH_DEGREES.includes(degree);
  return (
    `<numeral><numeral-root text="${escapeMarkup(text)}">${degree}</numeral-root></numeral>` +
    `<kind text="">${isDominant ? "dominant" : kind}</kind>` +
    `<inversion text="">${inversion}</inversion>`
  );
}

export function writeFigures(text: string): string | undefined {
  const rows = text.split(" ").map((row) => FIGURE_PATTERN.exec(row));
  return rows.every((row) => row !== null) ? rows.map(writeFigure).join("") : undefined;
}

function writeFigure([, sign, digits, slash]: RegExpExecArray): string {
  const [prefix] = [...FIGURE_SIGNS].find(([, candidate]) => candidate === sign) ?? [];
  const content = [
    prefix ? `<prefix>${prefix}</prefix>` : "",
    digits ? `<figure-number>${digits}</figure-number>` : "",
    slash ? "<suffix>slash</suffix>" : "",
  ];
  return `<figure>${content.join("")}</figure>`;
}

function writeNoteName(name: "root" | "bass", noteName: string): string {
  const alter = parseAlter(noteName.slice(1));
  const alteration = alter === 0 ? "" : `<${name}-alter>${alter}</${name}-alter>`;
  return `<${name}><${name}-step>${noteName.charAt(0)}</${name}-step>${alteration}</${name}>`;
}

/** The text of `<kind>` already shows the degree, so it is not printed again. */
function writeDegree([, prefix = "", value]: RegExpMatchArray): string {
  return (
    `<degree print-object="no"><degree-value>${value}</degree-value>` +
    `<degree-alter>${prefix === "add" ? 0 : parseAlter(prefix)}</degree-alter>` +
    `<degree-type>${value === FIFTH ? "alter" : "add"}</degree-type></degree>`
  );
}
