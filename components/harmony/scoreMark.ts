import { type ColorName, TONES } from "@/constants/colors";
import { isSamePosition } from "@/music/score/events";
import type { ScorePosition } from "@/music/score/model";

/** A numbered finding drawn on the score. Its card carries the same number. */
export interface ScoreMark {
  readonly number: number;
  readonly tone: "danger" | "warning" | "primary";
  /** The events that it concerns, in time order. */
  readonly positions: readonly ScorePosition[];
}

/** Returns the colour of the first of `marks` that concerns the event at `position`. */
export function findMarkColor(
  marks: readonly ScoreMark[],
  position: ScorePosition,
): ColorName | undefined {
  const mark = marks.find(({ positions }) =>
    positions.some((other) => isSamePosition(other, position)),
  );
  return mark && TONES[mark.tone].foreground;
}
