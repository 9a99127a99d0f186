// The signatures at the start of a system and between two measures, aligned across the staves.
import { getItem } from "../arrays";
import { mergeBounds, type Shape, translateShape } from "./shapes";
import { drawClef, drawClefChange, drawKeySignature, drawTimeSignature } from "./signatures";
import { isSameClef } from "../score/clef";
import { getClefAt } from "../score/events";
import type { Measure } from "../score/model";
import { isSameTimeSignature } from "../score/timeSignature";
import { getKeyFifths } from "../theory/key";

const SIGNATURE_GAP = 0.65;
/** Room after the signatures for a tie or slur from the previous system. */
const INCOMING_TIE_GAP = 0.5;

export interface SignatureBlock {
  readonly width: number;
  readonly shapesByStaff: readonly (readonly Shape[])[];
}

/** A clef change stands before the barline; key and time changes stand after it. */
export interface SignatureChange {
  readonly beforeBarline: SignatureBlock;
  readonly afterBarline: SignatureBlock;
}

const EMPTY_BLOCK: SignatureBlock = { width: 0, shapesByStaff: [] };

export function layoutSystemStart(measure: Measure, previous: Measure | undefined): SignatureBlock {
  const { width, shapesByStaff } = alignSignatures([
    measure.staves.map((staff) => [drawClef(staff.clef)]),
    measure.staves.map((staff) => drawKeySignature(getKeyFifths(staff.key), staff.clef)),
    drawTimeChange(measure, previous),
  ]);
  return { width: previous ? width + INCOMING_TIE_GAP : width, shapesByStaff };
}

/** At the end of a system the result is the cautionary signature for the next one. */
export function layoutSignatureChange(
  measure: Measure,
  next: Measure | undefined,
): SignatureChange {
  if (!next) {
    return { beforeBarline: EMPTY_BLOCK, afterBarline: EMPTY_BLOCK };
  }
  const clefs = next.staves.map(({ clef }, staffIndex) => {
    const previousClef = getClefAt(getItem(measure.staves, staffIndex), measure.ticks);
    return isSameClef(previousClef, clef)
      ? []
      : [translateShape(drawClefChange(clef), -SIGNATURE_GAP, 0)];
  });
  const keys = next.staves.map(({ key, clef }, staffIndex) => {
    const previousFifths = getKeyFifths(getItem(measure.staves, staffIndex).key);
    const fifths = getKeyFifths(key);
    return fifths === previousFifths ? [] : drawKeySignature(fifths, clef, previousFifths);
  });
  return {
    beforeBarline: alignSignatures([clefs]),
    afterBarline: alignSignatures([keys, drawTimeChange(next, measure)]),
  };
}

function drawTimeChange(measure: Measure, previous: Measure | undefined): Shape[][] {
  if (previous && isSameTimeSignature(previous.timeSignature, measure.timeSignature)) {
    return [];
  }
  return measure.staves.map(() => drawTimeSignature(measure.timeSignature));
}

/** Places `columns` side by side; each holds the shapes of one signature for every staff. */
function alignSignatures(columns: readonly Shape[][][]): SignatureBlock {
  let width = 0;
  const shapesByStaff: Shape[][] = [];
  for (const column of columns.filter((staves) => staves.some((shapes) => shapes.length > 0))) {
    const x = width + SIGNATURE_GAP;
    column.forEach((shapes, staffIndex) => {
      (shapesByStaff[staffIndex] ??= []).push(
        ...shapes.map((shape) => translateShape(shape, x, 0)),
      );
    });
    width = x + mergeBounds(column.flat()).right;
  }
  return { width, shapesByStaff };
}
