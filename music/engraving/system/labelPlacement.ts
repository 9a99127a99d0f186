// Places the annotations of one staff above and below its ink.
import type { Annotation, AnnotationKind } from "../../score/model";
import type { Bounds } from "../glyphs";
import type { Label } from "../labels/label";
import { ALIGNED_KINDS, LABEL_ANCHOR_X } from "../measure/layoutMeasure";
import { type Direction, DOWN, STAFF_HEIGHT, UP } from "../metrics";
import type { Point } from "../shapes";
import { getOffsetX, type PlacedMeasure } from "./justification";
import type { Skyline } from "./skyline";

const INK_GAP = 0.6;
const STAFF_GAP = 1.2;

/** From the staff outward on each side. */
const PLACEMENT_ORDER: readonly (readonly [AnnotationKind, Direction])[] = [
  ["dynamic", DOWN],
  ["figuredBass", DOWN],
  ["romanNumeral", DOWN],
  ["chordSymbol", UP],
  ["text", UP],
  ["tempo", UP],
];

/** A label with its origin in the coordinates of its staff. */
export interface PlacedLabel extends Point {
  readonly label: Label;
  readonly source?: { readonly measureIndex: number; readonly annotation: Annotation };
}

export type UnplacedLabel = Omit<PlacedLabel, "y">;

export function placeAnnotations(
  measures: readonly PlacedMeasure[],
  staffIndex: number,
  skyline: Skyline,
  systemWidth: number,
): PlacedLabel[] {
  const items = measures.flatMap((measure) =>
    measure.layout.annotations
      .filter(({ annotation }) => annotation.staffIndex === staffIndex)
      .map(({ annotation, label }) => {
        const anchorX = getOffsetX(measure, annotation.offset) + LABEL_ANCHOR_X;
        const x = Math.max(-label.left, Math.min(anchorX, systemWidth - label.right));
        return { label, x, source: { measureIndex: measure.measureIndex, annotation } };
      }),
  );
  if (items.length === 0) {
    return [];
  }
  return PLACEMENT_ORDER.flatMap(([kind, side]) => {
    const row = items.filter(({ source }) => source.annotation.kind === kind);
    return ALIGNED_KINDS.includes(kind)
      ? placeOnBaseline(row, side, skyline)
      : row.flatMap((item) => placeOnBaseline([item], side, skyline));
  });
}

/** Places `items` on the nearest common baseline that clears `skyline`, and adds them to it. */
export function placeOnBaseline(
  items: readonly UnplacedLabel[],
  side: Direction,
  skyline: Skyline,
): PlacedLabel[] {
  const baselines = items.map((item) => findNearestBaseline(item, side, skyline));
  const y = side === UP ? Math.min(...baselines) : Math.max(...baselines);
  const placedLabels = items.map((item) => ({ ...item, y }));
  placedLabels.forEach((placed) => skyline.addBounds(getLabelBounds(placed)));
  return placedLabels;
}

export function getLabelBounds({ label, x, y }: PlacedLabel): Bounds {
  return {
    left: x + label.left,
    right: x + label.right,
    top: y + label.top,
    bottom: y + label.bottom,
  };
}

function findNearestBaseline(
  { label, x }: UnplacedLabel,
  side: Direction,
  skyline: Skyline,
): number {
  const [left, right] = [x + label.left, x + label.right];
  return side === UP
    ? Math.min(skyline.getTop(left, right) - INK_GAP, -STAFF_GAP) - label.bottom
    : Math.max(skyline.getBottom(left, right) + INK_GAP, STAFF_HEIGHT + STAFF_GAP) - label.top;
}
