/** One rectified linear unit; the classifier's score is the weighted sum of its units. */
export interface HiddenUnit {
  weights: number[];
  bias: number;
  outputWeight: number;
}

export function activateUnit({ weights, bias }: HiddenUnit, features: ArrayLike<number>): number {
  let sum = bias;
  for (let index = 0, count = weights.length; index < count; index++) {
    sum += (weights[index] ?? 0) * (features[index] ?? 0);
  }
  return Math.max(0, sum);
}

/** Returns the log-odds that the candidate with `features` was played. */
export function scoreFeatures(units: readonly HiddenUnit[], features: ArrayLike<number>): number {
  return units.reduce((score, unit) => score + unit.outputWeight * activateUnit(unit, features), 0);
}
