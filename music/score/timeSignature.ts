import { type Ticks, TICKS_PER_WHOLE } from "./duration";

export interface TimeSignature {
  readonly numerator: number;
  readonly denominator: number;
  /** Draws 4/4 or 2/2 as a C. */
  readonly symbol?: "common" | "cut";
}

/** Parses a metre such as `3/4`. */
export function parseTimeSignature(text: string): TimeSignature {
  const [, numerator, denominator] = /^([1-9]\d*)\/([1-9]\d*)$/.exec(text) ?? [];
  if (!numerator) {
    throw new SyntaxError(`text="${text}" is not a time signature`);
  }
  return { numerator: Number(numerator), denominator: Number(denominator) };
}

export function isSameTimeSignature(first: TimeSignature, second: TimeSignature): boolean {
  return (
    first.numerator === second.numerator &&
    first.denominator === second.denominator &&
    first.symbol === second.symbol
  );
}

export function getFullMeasureTicks({ numerator, denominator }: TimeSignature): Ticks {
  return (numerator * TICKS_PER_WHOLE) / denominator;
}

/** Returns the number of felt beats: 3 in 3/4, 2 in 6/8. */
export function getBeatCount({ numerator }: TimeSignature): number {
  const isCompound = numerator > 3 && numerator % 3 === 0;
  return isCompound ? numerator / 3 : numerator;
}

export function getBeatTicks(timeSignature: TimeSignature): Ticks {
  return getFullMeasureTicks(timeSignature) / getBeatCount(timeSignature);
}
