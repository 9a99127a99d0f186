import type { PlayedMeasure } from "./measureOrder";
import { DEFAULT_VELOCITY } from "./soundingNote";
import type { Ticks } from "../score/duration";
import type { PartStaves } from "../score/parts";

const VELOCITIES = new Map([
  ["ppp", 28],
  ["pp", 40],
  ["p", 54],
  ["mp", 67],
  ["mf", 80],
  ["f", 96],
  ["ff", 110],
  ["fff", 122],
]);

/** Returns a function that gives the velocity of `part` at a time of the performance. */
export function createVelocityLookup(
  playedMeasures: readonly PlayedMeasure[],
  part: PartStaves,
): (ticks: Ticks) => number {
  const changes = playedMeasures
    .flatMap(({ measure, startTicks }) =>
      measure.annotations.flatMap(({ kind, text, staffIndex, offset }) => {
        const velocity = kind === "dynamic" ? VELOCITIES.get(text) : undefined;
        const isInPart = staffIndex >= part.start && staffIndex < part.end;
        return velocity && isInPart ? { startTicks: startTicks + offset, velocity } : [];
      }),
    )
    .sort((first, second) => first.startTicks - second.startTicks);
  return (ticks) =>
    changes.findLast(({ startTicks }) => startTicks <= ticks)?.velocity ?? DEFAULT_VELOCITY;
}
