export interface Clef {
  readonly sign: "G" | "F" | "C";
  /** The staff line of the sign's pitch, counted upward from 1. */
  readonly line: number;
  readonly octaveChange: number;
}

export const CLEFS = {
  treble: { sign: "G", line: 2, octaveChange: 0 },
  octaveTreble: { sign: "G", line: 2, octaveChange: -1 },
  soprano: { sign: "C", line: 1, octaveChange: 0 },
  mezzoSoprano: { sign: "C", line: 2, octaveChange: 0 },
  alto: { sign: "C", line: 3, octaveChange: 0 },
  tenor: { sign: "C", line: 4, octaveChange: 0 },
  bass: { sign: "F", line: 4, octaveChange: 0 },
} as const satisfies Record<string, Clef>;

export function isSameClef(first: Clef, second: Clef): boolean {
  return (
    first.sign === second.sign &&
    first.line === second.line &&
    first.octaveChange === second.octaveChange
  );
}
