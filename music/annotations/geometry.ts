import { findMinIndex, getItem } from "../arrays";
import type { CircleAnnotation, ManualAnnotation } from "./model";
import { computeDistance, placeStroke } from "./strokes";
import { findEngravedEvent, findNearestEvent, getEventPoint } from "../engraving/hitTesting";
import { type Point, toPathUnits } from "../engraving/shapes";
import type { EngravedSystem } from "../engraving/system/types";

/** In staff spaces. */
export const INK_THICKNESS = 0.18;
const CIRCLE_RADIUS = 1.15;
const HIT_DISTANCE = 2.5;

/** Returns a circle around the note or rest that is nearest to `point`. */
export function createCircle(system: EngravedSystem, point: Point): CircleAnnotation | undefined {
  const event = findNearestEvent(system, point);
  if (!event) {
    return undefined;
  }
  const { measureIndex, offset, staffIndex, voiceIndex, notes } = event;
  return {
    kind: "circle",
    position: { measureIndex, offset, staffIndex, voiceIndex },
    noteIndex: Math.max(
      0,
      findMinIndex(notes, (note) => computeDistance(note, point)),
    ),
  };
}

/** Returns the path, to be stroked, of the circles and pen strokes that lie in `system`. */
export function formatInkPath(
  system: EngravedSystem,
  annotations: readonly ManualAnnotation[],
): string {
  return annotations
    .filter(({ kind }) => kind !== "comment")
    .flatMap((annotation) =>
      placeAnnotation(system, annotation).map((points) =>
        annotation.kind === "circle" ? formatCircle(getItem(points, 0)) : formatLine(points),
      ),
    )
    .join("");
}

/** Returns the annotation that a tap at `point` means, if any. */
export function findAnnotationAt<Item extends ManualAnnotation>(
  system: EngravedSystem,
  annotations: readonly Item[],
  point: Point,
): Item | undefined {
  const getDistance = (annotation: Item): number =>
    Math.min(
      ...placeAnnotation(system, annotation)
        .flat()
        .map((other) => computeDistance(other, point)),
    );
  const candidates = annotations.filter((annotation) => getDistance(annotation) <= HIT_DISTANCE);
  return candidates[findMinIndex(candidates, getDistance)];
}

function placeAnnotation(system: EngravedSystem, annotation: ManualAnnotation): Point[][] {
  if (annotation.kind === "stroke") {
    return placeStroke(system, annotation);
  }
  const event = findEngravedEvent(system, annotation.position);
  const noteIndex = annotation.kind === "circle" ? annotation.noteIndex : 0;
  return event ? [[event.notes[noteIndex] ?? getEventPoint(system, event)]] : [];
}

function formatPoint({ x, y }: Point): string {
  return `${toPathUnits(x)} ${toPathUnits(y)}`;
}

/** The first point is repeated, so that a single one draws a dot. */
function formatLine(points: readonly Point[]): string {
  return `M${[getItem(points, 0), ...points].map(formatPoint).join("L")}`;
}

function formatCircle({ x, y }: Point): string {
  const radius = toPathUnits(CIRCLE_RADIUS);
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({ x: x - CIRCLE_RADIUS, y })}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}
