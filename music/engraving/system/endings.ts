// Volta brackets.
import { getItem, getLastItem } from "../../arrays";
import { createLabel, getTextGlyphs } from "../labels/label";
import { STEM_THICKNESS, UP } from "../metrics";
import { createRectangle, placeGlyphRun } from "../shapes";
import type { PlacedMeasure } from "./justification";
import { type PlacedLabel, placeOnBaseline, type UnplacedLabel } from "./labelPlacement";
import type { Skyline } from "./skyline";

const FONT_SIZE = 1.6;
const HOOK_LENGTH = 1.8;
const NUMBER_INSET = 0.6;
/** Keeps two adjacent brackets apart. */
const END_GAP = 0.3;

export function placeEndings(measures: readonly PlacedMeasure[], skyline: Skyline): PlacedLabel[] {
  const groups: PlacedMeasure[][] = [];
  for (const measure of measures.filter(({ layout }) => layout.measure.endingNumbers)) {
    if (measure.startsEnding || groups.length === 0) {
      groups.push([]);
    }
    getLastItem(groups).push(measure);
  }
  return placeOnBaseline(groups.map(drawBracket), UP, skyline);
}

/** A bracket that continues from the previous system has no number and no left hook. */
function drawBracket(group: readonly PlacedMeasure[]): UnplacedLabel {
  const [first, last] = [getItem(group, 0), getLastItem(group)];
  const width = last.barlineRight - first.left - END_GAP;
  const strokes = [createRectangle(0, -HOOK_LENGTH, width, STEM_THICKNESS)];
  if (first.startsEnding) {
    strokes.push(createRectangle(0, -HOOK_LENGTH, STEM_THICKNESS, HOOK_LENGTH));
  }
  if (last.barline === "repeat") {
    strokes.push(
      createRectangle(width - STEM_THICKNESS, -HOOK_LENGTH, STEM_THICKNESS, HOOK_LENGTH),
    );
  }
  const text = first.startsEnding ? `${first.layout.measure.endingNumbers?.join(", ")}.` : "";
  const number = placeGlyphRun(getTextGlyphs(text, FONT_SIZE), NUMBER_INSET, 0);
  return { x: first.left, label: { ...createLabel(strokes), shapes: number, strokes } };
}
