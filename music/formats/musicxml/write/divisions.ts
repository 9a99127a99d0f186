import { type Ticks, TICKS_PER_QUARTER } from "../../../score/duration";
import type { Measure } from "../../../score/model";
import { mapInSteps, type Steps } from "../../../steps";

const divisorCache = new WeakMap<Measure, Ticks>();

/** Returns the longest unit in which every duration and offset of `measures` is an integer. */
export function* computeTicksPerDivision(measures: readonly Measure[]): Steps<Ticks> {
  const divisors = yield* mapInSteps(measures, getMeasureDivisor);
  return divisors.reduce(computeGcd, TICKS_PER_QUARTER);
}

function getMeasureDivisor(measure: Measure): Ticks {
  const cachedDivisor = divisorCache.get(measure);
  if (cachedDivisor) {
    return cachedDivisor;
  }
  const { staves, annotations, ticks } = measure;
  const divisor = [
    ...staves.flatMap(({ voices }) => voices.flat()).map(({ duration }) => duration.ticks),
    ...staves.flatMap(({ clefChanges = [] }) => clefChanges).map(({ offset }) => offset),
    ...annotations.map(({ offset }) => offset),
  ].reduce(computeGcd, ticks);
  divisorCache.set(measure, divisor);
  return divisor;
}

function computeGcd(first: number, second: number): number {
  return second === 0 ? first : computeGcd(second, first % second);
}
