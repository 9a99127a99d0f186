import { getItem } from "../../arrays";
import type { Bounds, Glyph } from "../glyphs";
import { LEDGER_LINE_EXTENSION } from "../metrics";
import { placeGlyph, type Shape } from "../shapes";
import { needsLedgerLine } from "../staffPosition";
import { getLeftEdge } from "./noteheads";
import type { EventLayout } from "./types";

const NOTEHEAD_GAP = 0.22;
const ACCIDENTAL_GAP = 0.14;

/**
 * Adds the accidentals of `chords` to their marks, left of all their noteheads: the highest
 * nearest, then the lowest, and so on inward, each as far right as it fits.
 */
export function stackAccidentals(chords: readonly EventLayout[]): void {
  const accidentals = chords
    .flatMap((chord) =>
      chord.noteheads.flatMap(({ accidental, y }) =>
        accidental ? { chord, glyph: accidental, y } : [],
      ),
    )
    .sort((first, second) => first.y - second.y)
    // Two voices in unison share one accidental.
    .filter(
      ({ glyph, y }, index, all) => all[index - 1]?.y !== y || all[index - 1]?.glyph !== glyph,
    );
  if (accidentals.length === 0) {
    return;
  }

  const noteheadsLeft = Math.min(...chords.map(getLeftEdge));
  const placedShapes: Shape[] = [];
  accidentals.forEach((_, rank) => {
    const index = rank % 2 === 0 ? rank / 2 : accidentals.length - (rank + 1) / 2;
    const { chord, glyph, y } = getItem(accidentals, index);
    const ledgerWidth = needsLedgerLine(y) ? LEDGER_LINE_EXTENSION : 0;
    const shape = placeLeftOf(glyph, y, noteheadsLeft - ledgerWidth - NOTEHEAD_GAP, placedShapes);
    placedShapes.push(shape);
    chord.marks.push(shape);
  });
}

function placeLeftOf(glyph: Glyph, y: number, right: number, obstacles: readonly Bounds[]): Shape {
  const shape = placeGlyph(glyph, right - glyph.right, y);
  const obstacle = obstacles.find(
    (other) =>
      shape.top < other.bottom &&
      other.top < shape.bottom &&
      shape.left < other.right &&
      other.left < shape.right,
  );
  return obstacle ? placeLeftOf(glyph, y, obstacle.left - ACCIDENTAL_GAP, obstacles) : shape;
}
