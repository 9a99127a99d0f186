// What each key of the analysis keypad does to the text of a label.
import { getLastItem } from "../arrays";
import { joinReadings, splitReadings } from "../theory/progression";

const NUMERAL_PATTERN = /^([b#]*)([A-Za-z]*?)([oø+]?)(\d*)(?:\/(.*))?$/;
const DEGREE_PATTERN = /^[IV]+$/i;
const MAX_FIGURE_ROW_COUNT = 4;

/** The parts of a numeral, any of which can be empty while it is typed: `b`, `VI`, `+`, `6`, `V`. */
export interface NumeralParts {
  readonly prefix: string;
  readonly symbol: string;
  readonly sign: string;
  readonly figure: string;
  readonly target: string;
}

/** Returns the parts of the last reading of `label`: `ii6` in `vi6=G:ii6`. */
export function parseNumeralParts(label: string): NumeralParts {
  const [, prefix = "", symbol = "", sign = "", figure = "", target = ""] =
    NUMERAL_PATTERN.exec(getLastItem(splitReadings(label)).numeral) ?? [];
  return { prefix, symbol, sign, figure, target };
}

export function setNumeralParts(label: string, changes: Partial<NumeralParts>): string {
  const { prefix, symbol, sign, figure, target } = { ...parseNumeralParts(label), ...changes };
  const readings = splitReadings(label);
  const numeral = prefix + symbol + sign + figure + (target && `/${target}`);
  return joinReadings([...readings.slice(0, -1), { ...getLastItem(readings), numeral }]);
}

/** Switches a degree between major (upper case) and minor (lower case). */
export function toggleNumeralCase(label: string): string {
  const { symbol } = parseNumeralParts(label);
  if (!DEGREE_PATTERN.test(symbol)) {
    return label;
  }
  const isMajor = symbol === symbol.toUpperCase();
  return setNumeralParts(label, {
    symbol: isMajor ? symbol.toLowerCase() : symbol.toUpperCase(),
    sign: "",
  });
}

/** Names the key of the last reading or, for a pivot, starts a second reading in that key. */
export function setNumeralKey(label: string, keyName: string, isPivot: boolean): string {
  const readings = splitReadings(label);
  return isPivot
    ? joinReadings([...readings.slice(0, 1), { keyName, numeral: readings[1]?.numeral ?? "" }])
    : joinReadings([...readings.slice(0, -1), { ...getLastItem(readings), keyName }]);
}

/** Removes the last numeral of `label` or, if it is already empty, its key. */
export function deleteLastReading(label: string): string {
  const readings = splitReadings(label);
  const { keyName, numeral } = getLastItem(readings);
  const keptKey = keyName && numeral ? [{ keyName, numeral: "" }] : [];
  return joinReadings([...readings.slice(0, -1), ...keptKey]);
}

/** Adds a sign, a number or a slash. A number joins the sign before it; a slash, the number. */
export function appendFigure(figures: string, character: string): string {
  if (character === "/") {
    return /\d$/.test(figures) ? `${figures}/` : figures;
  }
  if (figures === "" || (/\d/.test(character) && /[b#n+]$/.test(figures))) {
    return figures + character;
  }
  return figures.split(" ").length < MAX_FIGURE_ROW_COUNT ? `${figures} ${character}` : figures;
}

/** A note name starts a new symbol, unless it is the bass after a slash. */
export function appendChordToken(symbol: string, token: string): string {
  if (/^[A-G]$/.test(token)) {
    return symbol.endsWith("/") ? symbol + token : token;
  }
  return symbol === "" ? symbol : symbol + token;
}

/** Removes the last figure, sign or word of a figured bass or a chord symbol. */
export function deleteLastToken(text: string): string {
  return text.replace(/ ?(maj7|dim|aug|sus|add|.)$/u, "");
}
