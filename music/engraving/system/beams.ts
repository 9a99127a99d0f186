import { getItem, getLastItem } from "../../arrays";
import { getFlagCount } from "../../score/duration";
import { MIDDLE_LINE_Y, STEM_THICKNESS, UP } from "../metrics";
import { createBand, type Shape } from "../shapes";
import { getStemX, type PlacedEvent } from "./placedEvent";
import { drawStem, getStemSideNoteY } from "./stems";

const BEAM_THICKNESS = 0.5;
const BEAM_DISTANCE = 0.75;
const BEAMED_STEM_LENGTH = 3.25;
/** Each beam after the first lengthens the stem by less than its own height. */
const LENGTH_PER_EXTRA_BEAM = 0.55;
const MAX_RISE = 1;
const MAX_SLOPE = 0.25;
const HOOK_LENGTH = 1.1;

/** Draws the stems of `group` and returns its beams. */
export function drawBeamGroup(group: readonly PlacedEvent[]): Shape[] {
  const { direction } = getItem(group, 0).layout;
  const getBeamY = fitBeamLine(group);
  group.forEach((placed) => drawStem(placed, getBeamY(getStemX(placed))));

  const beamCounts = group.map(countBeams);
  const levels = Array.from({ length: Math.max(...beamCounts) }, (_, level) => level);
  return levels.flatMap((level) => {
    const topOffset = -direction * level * BEAM_DISTANCE - (direction === UP ? 0 : BEAM_THICKNESS);
    return listBeamSpans(group, beamCounts, level).map(([left, right]) =>
      createBand(
        { x: left, y: getBeamY(left) + topOffset },
        { x: right, y: getBeamY(right) + topOffset },
        BEAM_THICKNESS,
      ),
    );
  });
}

function countBeams({ layout }: PlacedEvent): number {
  return getFlagCount(layout.event.duration.value);
}

/** Returns the outer edge of the primary beam as a function of x. */
function fitBeamLine(group: readonly PlacedEvent[]): (x: number) => number {
  const { direction } = getItem(group, 0).layout;
  const slope = computeSlope(group);
  // Measured along `direction`, each stem sets a lower bound on the line's intercept.
  const intercepts = group.map((placed) => {
    const length = BEAMED_STEM_LENGTH + (countBeams(placed) - 1) * LENGTH_PER_EXTRA_BEAM;
    const stemEnd = direction * getStemSideNoteY(placed.layout) + length;
    return Math.max(stemEnd, direction * MIDDLE_LINE_Y) - direction * slope * getStemX(placed);
  });
  const intercept = direction * Math.max(...intercepts);
  return (x) => intercept + slope * x;
}

/** The beam follows the outer notes gently, and is level if an inner note is nearer to it. */
function computeSlope(group: readonly PlacedEvent[]): number {
  const [first, last] = [getItem(group, 0), getLastItem(group)];
  const { direction } = first.layout;
  const [firstY, lastY] = [getStemSideNoteY(first.layout), getStemSideNoteY(last.layout)];
  const outerReach = Math.max(direction * firstY, direction * lastY);
  if (group.some(({ layout }) => direction * getStemSideNoteY(layout) > outerReach)) {
    return 0;
  }
  const width = getStemX(last) - getStemX(first);
  const rise = Math.min(Math.abs(lastY - firstY) / 2, MAX_RISE, width * MAX_SLOPE);
  return (Math.sign(lastY - firstY) * rise) / width;
}

/** Returns the horizontal spans of the beams at `level`; a lone note gets a hook. */
function listBeamSpans(
  group: readonly PlacedEvent[],
  beamCounts: readonly number[],
  level: number,
): [left: number, right: number][] {
  const hasBeam = (index: number): boolean => (beamCounts[index] ?? 0) > level;
  const spans: [number, number][] = [];
  let startIndex = 0;
  group.forEach((placed, index) => {
    if (!hasBeam(index - 1)) {
      startIndex = index;
    }
    if (!hasBeam(index) || hasBeam(index + 1)) {
      return;
    }
    const [left, right] = [getStemX(getItem(group, startIndex)), getStemX(placed) + STEM_THICKNESS];
    if (startIndex < index) {
      spans.push([left, right]);
    } else {
      spans.push(index === 0 ? [left, right + HOOK_LENGTH] : [left - HOOK_LENGTH, right]);
    }
  });
  return spans;
}
