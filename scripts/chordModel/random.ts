import { getItem } from "@/music/arrays";

// A Lehmer generator with a fixed seed, so that the classifier is reproducible.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
let state = 1;

export function drawUniform(min = 0, max = 1): number {
  state = (state * MULTIPLIER) % MODULUS;
  return min + ((max - min) * state) / MODULUS;
}

/** Both bounds are inclusive. */
export function drawInteger(min: number, max: number): number {
  return Math.floor(drawUniform(min, max + 1));
}

export function drawBoolean(probability: number): boolean {
  return drawUniform() < probability;
}

export function drawNormal(deviation: number): number {
  return (
    deviation * Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform())
  );
}

export function drawItem<Item>(items: readonly Item[]): Item {
  return getItem(items, drawInteger(0, items.length - 1));
}
