// Reads `<harmony>` and `<figured-bass>` as the text that the keypad would produce.
import type { AnnotationContent } from "./directions";
import type { ImportContext } from "./types";
import { findChild, getChildText, listChildren, parseInteger, type XmlElement } from "./xmlTree";
import { formatAlter } from "../../../theory/pitch";
import { DEGREE_SYMBOLS } from "../../../theory/romanNumeral";
import { CHORD_SUFFIXES, FIGURE_SIGNS } from "../vocabulary";

const MAX_ALTER = 2;
const TRIAD_FIGURES = ["", "6", "64"];
const SEVENTH_FIGURES = ["7", "65", "43", "42"];
const SLASH_SUFFIXES = ["slash", "back-slash", "backslash", "vertical"];
const QUALITY_SIGNS = new Map([
  ["augmented", "+"],
  ["diminished", "o"],
  ["diminished-seventh", "o"],
  ["half-diminished", "ø"],
]);

export function readHarmony(element: XmlElement, context: ImportContext): AnnotationContent[] {
  if (findChild(element, "frame")) {
    context.omissions.add("fingerings");
  }
  if (findChild(element, "root")) {
    return [{ kind: "chordSymbol", text: readChordSymbol(element) }];
  }
  const text = readNumeral(element);
  return text ? [{ kind: "romanNumeral", text }] : [];
}

/** Returns "" for a placeholder that only takes time. */
export function readFigures(element: XmlElement): string {
  return listChildren(element, "figure")
    .map((figure) => {
      const suffix = getChildText(figure, "suffix");
      const sign = FIGURE_SIGNS.get(getChildText(figure, "prefix")) ?? FIGURE_SIGNS.get(suffix);
      const slash = SLASH_SUFFIXES.includes(suffix) ? "/" : "";
      return (sign ?? "") + getChildText(figure, "figure-number") + slash;
    })
    .filter((row) => row !== "")
    .join(" ");
}

function readChordSymbol(element: XmlElement): string {
  const kind = getChildText(element, "kind");
  const kindText = findChild(element, "kind")?.attributes.text;
  if (kind === "none") {
    return kindText || "N.C.";
  }
  const suffix = kindText || (CHORD_SUFFIXES.get(kind)?.[0] ?? "");
  const degrees = listChildren(element, "degree")
    .filter((degree) => degree.attributes["print-object"] !== "no")
    .map(readDegree)
    .filter((degree) => !suffix.includes(degree));
  const bass = readNoteName(element, "bass");
  return readNoteName(element, "root") + suffix + degrees.join("") + (bass && `/${bass}`);
}

function readNoteName(harmony: XmlElement, name: "root" | "bass"): string {
  const element = findChild(harmony, name);
  return getChildText(element, `${name}-step`) + readAccidental(element, `${name}-alter`);
}

function readDegree(element: XmlElement): string {
  const isOmitted = getChildText(element, "degree-type") === "subtract";
  const prefix = isOmitted ? "no" : readAccidental(element, "degree-alter") || "add";
  return prefix + getChildText(element, "degree-value");
}

function readNumeral(element: XmlElement): string {
  const numeral = findChild(element, "numeral");
  const root = findChild(numeral, "numeral-root");
  if (!root) {
    return getChildText(element, "function");
  }
  const kind = getChildText(element, "kind");
  const upperCaseSymbol = DEGREE_SYMBOLS[Number(root.text) - 1] ?? "";
  const symbol = /^minor|diminished/.test(kind) ? upperCaseSymbol.toLowerCase() : upperCaseSymbol;
  const figures = /seventh|dominant|half/.test(kind) ? SEVENTH_FIGURES : TRIAD_FIGURES;
  const figure = figures[Number(getChildText(element, "inversion"))] ?? "";
  const suffix =
    findChild(element, "kind")?.attributes.text ?? (QUALITY_SIGNS.get(kind) ?? "") + figure;
  return readAccidental(numeral, "numeral-alter") + (root.attributes.text ?? symbol) + suffix;
}

function readAccidental(parent: XmlElement | undefined, name: string): string {
  return formatAlter(parseInteger(getChildText(parent, name), -MAX_ALTER, MAX_ALTER) ?? 0);
}
