import { getItem, getLastItem } from "../arrays";
import { type Chord, findChord } from "./chord";
import type { Interval } from "./interval";
import { formatKey, type Key, parseKey, transposeKey } from "./key";

/** One analysed chord. At a pivot such as `vi=G:ii` the two readings differ. */
export interface Harmony {
  /** The reading that the previous chord moves to. */
  readonly arrival: Chord;
  /** The reading that moves on to the next chord. */
  readonly departure: Chord;
}

/** One side of a pivot, as written: `G:ii` has the key name `G` and the numeral `ii`. */
export interface Reading {
  readonly keyName: string | undefined;
  readonly numeral: string;
}

const KEY_NAME_PATTERN = /^[A-Ga-g](#*|b*)$/;

export function isKeyName(text: string): boolean {
  return KEY_NAME_PATTERN.test(text);
}

export function splitReadings(label: string): Reading[] {
  return label.split("=").map((text) => {
    const colonIndex = text.indexOf(":");
    const keyName = colonIndex < 0 ? undefined : text.slice(0, colonIndex);
    return { keyName, numeral: text.slice(colonIndex + 1) };
  });
}

export function joinReadings(readings: readonly Reading[]): string {
  return readings
    .map(({ keyName, numeral }) => (keyName ? `${keyName}:${numeral}` : numeral))
    .join("=");
}

/** Reads a label such as `V7`, `e:V65` or `vi=G:ii`; returns undefined for other text. */
export function findHarmony(label: string, currentKey: Key): Harmony | undefined {
  const chords: Chord[] = [];
  let key = currentKey;
  for (const { keyName, numeral } of splitReadings(label)) {
    if (keyName !== undefined && !isKeyName(keyName)) {
      return undefined;
    }
    key = keyName ? parseKey(keyName) : key;
    const chord = findChord(numeral, key);
    if (!chord) {
      return undefined;
    }
    chords.push(chord);
  }
  return { arrival: getItem(chords, 0), departure: getLastItem(chords) };
}

/** Reads `labels` in order; a key that one label names holds for those after it. */
export function parseProgression(labels: readonly string[], initialKey: Key): Harmony[] {
  let key = initialKey;
  return labels.map((label) => {
    const harmony = findHarmony(label, key);
    if (!harmony) {
      throw new SyntaxError(`label="${label}" is not a Roman numeral`);
    }
    key = harmony.departure.key;
    return harmony;
  });
}

/** Transposes the key names in `label`; numerals are relative and stay as they are. */
export function transposeLabel(label: string, interval: Interval): string {
  return joinReadings(
    splitReadings(label).map((reading) =>
      reading.keyName && isKeyName(reading.keyName)
        ? { ...reading, keyName: formatKey(transposeKey(parseKey(reading.keyName), interval)) }
        : reading,
    ),
  );
}
