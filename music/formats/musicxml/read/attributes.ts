// Reads `<attributes>`: divisions, keys, time signatures, clefs and transposition.
import type { DraftMeasure, PartState } from "./types";
import { getChildText, listChildren, parseInteger, readNumber, type XmlElement } from "./xmlTree";
import { getItem, sumBy } from "../../../arrays";
import { type Clef, CLEFS } from "../../../score/clef";
import { type Ticks, TICKS_PER_QUARTER } from "../../../score/duration";
import type { TimeSignature } from "../../../score/timeSignature";
import { isSameInterval, PERFECT_UNISON } from "../../../theory/interval";
import { createKey, type Key } from "../../../theory/key";
import { SEMITONES_PER_OCTAVE, STEPS_PER_OCTAVE } from "../../../theory/pitch";

const MIN_DIVISIONS = 0.001;
const MAX_FIFTHS = 14;
const MAX_TIME_NUMBER = 128;
const MAX_OCTAVE_CHANGE = 3;
const MAX_TRANSPOSITION = 48;
const STAFF_LINE_COUNT = 5;
const DEFAULT_CLEFS = [CLEFS.treble, CLEFS.bass, CLEFS.alto];

export const DEFAULT_KEY = createKey(0, "major");
export const DEFAULT_TIME_SIGNATURE: TimeSignature = { numerator: 4, denominator: 4 };

/** A key or time signature inside a measure takes effect at the next barline. */
export function readAttributes(
  element: XmlElement,
  offset: Ticks,
  measure: DraftMeasure,
  state: PartState,
): void {
  for (const child of element.children) {
    const staffNumber = parseInteger(child.attributes.number, 1, state.staffCount);
    if (child.name === "divisions") {
      state.ticksPerDivision =
        TICKS_PER_QUARTER / readNumber(child, MIN_DIVISIONS, TICKS_PER_QUARTER);
    } else if (child.name === "key") {
      const newKey = readKey(child, state);
      const replaceKey = (key: Key, staffIndex: number): Key =>
        !staffNumber || staffNumber === staffIndex + 1 ? newKey : key;
      state.keys = state.keys.map(replaceKey);
      measure.keys = offset === 0 ? measure.keys.map(replaceKey) : measure.keys;
    } else if (child.name === "time") {
      state.timeSignature = readTimeSignature(child, state);
      measure.timeSignature = offset === 0 ? state.timeSignature : measure.timeSignature;
    } else if (child.name === "clef") {
      const clef = readClef(child, state);
      getItem(measure.clefChanges, (staffNumber ?? 1) - 1).push({ offset, clef });
    } else if (child.name === "transpose") {
      readTransposition(child, state);
    }
  }
}

function readKey(element: XmlElement, state: PartState): Key {
  const fifths = readSignedInteger(element, "fifths", MAX_FIFTHS);
  if (fifths === undefined) {
    state.omissions.add("keySignatures");
    return DEFAULT_KEY;
  }
  const isMinor = ["minor", "aeolian"].includes(getChildText(element, "mode").toLowerCase());
  return createKey(fifths, isMinor ? "minor" : "major");
}

/** A composite signature such as 3+2/8 becomes its sum. */
function readTimeSignature(element: XmlElement, state: PartState): TimeSignature {
  const beatTypes = listChildren(element, "beat-type");
  const terms = listChildren(element, "beats").flatMap(({ text }, index) =>
    text.split("+").map((beats) => ({
      numerator: parseInteger(beats, 1, MAX_TIME_NUMBER) ?? NaN,
      denominator: parseInteger(beatTypes[index]?.text, 1, MAX_TIME_NUMBER) ?? NaN,
    })),
  );
  const denominator = terms.reduce((largest, term) => Math.max(largest, term.denominator), 1);
  const numerator = sumBy(terms, (term) => (term.numerator * denominator) / term.denominator);
  const isValid = Number.isInteger(numerator) && numerator > 0;
  if (!isValid || terms.length > 1) {
    state.omissions.add("timeSignatures");
  }
  if (!isValid) {
    return state.timeSignature;
  }
  const { symbol } = element.attributes;
  return symbol === "common" || symbol === "cut"
    ? { numerator, denominator, symbol }
    : { numerator, denominator };
}

function readClef(element: XmlElement, state: PartState): Clef {
  const defaultClef = DEFAULT_CLEFS.find(({ sign }) => sign === getChildText(element, "sign"));
  // There is a glyph for one octave only, and none on a C clef.
  const maxOctaveChange = defaultClef?.sign === "C" ? 0 : 1;
  const octaveChange = readSignedInteger(element, "clef-octave-change", Infinity) ?? 0;
  if (!defaultClef || Math.abs(octaveChange) > maxOctaveChange) {
    state.omissions.add("clefs");
    return defaultClef ?? CLEFS.treble;
  }
  const line = parseInteger(getChildText(element, "line"), 1, STAFF_LINE_COUNT) ?? defaultClef.line;
  return { sign: defaultClef.sign, line, octaveChange };
}

function readTransposition(element: XmlElement, state: PartState): void {
  const octaves = readSignedInteger(element, "octave-change", MAX_OCTAVE_CHANGE) ?? 0;
  const semitones = readSignedInteger(element, "chromatic", MAX_TRANSPOSITION) ?? 0;
  const steps =
    readSignedInteger(element, "diatonic", MAX_TRANSPOSITION) ??
    Math.round((semitones * STEPS_PER_OCTAVE) / SEMITONES_PER_OCTAVE);
  const interval = {
    steps: steps + octaves * STEPS_PER_OCTAVE,
    semitones: semitones + octaves * SEMITONES_PER_OCTAVE,
  };
  if (isSameInterval(interval, state.transposition ?? PERFECT_UNISON)) {
    return;
  }
  if (state.hasNotes) {
    state.omissions.add("transpositionChanges");
  } else {
    state.transposition = interval;
  }
}

function readSignedInteger(element: XmlElement, name: string, limit: number): number | undefined {
  return parseInteger(getChildText(element, name), -limit, limit);
}
