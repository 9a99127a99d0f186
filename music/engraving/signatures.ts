// Clefs, key signatures and time signatures. Each is drawn from x = 0.
import { getAccidentalGlyph, type Glyph, GLYPHS, listDigitGlyphs, scaleGlyph } from "./glyphs";
import { MIDDLE_LINE_Y, STEP_HEIGHT } from "./metrics";
import { measureGlyphRun, placeGlyph, placeGlyphRun, type Shape } from "./shapes";
import { getClefY, getPitchY } from "./staffPosition";
import type { Clef } from "../score/clef";
import type { TimeSignature } from "../score/timeSignature";
import { getSignatureAlter, STEPS_BY_FIFTHS } from "../theory/key";
import { computeModulo, type Step, STEPS_PER_OCTAVE } from "../theory/pitch";

const CLEF_CHANGE_SCALE = 0.75;
const KEY_ACCIDENTAL_GAP = 0.12;
const OCTAVE_HEIGHT = STEPS_PER_OCTAVE * STEP_HEIGHT;
/** In the treble clef: the y of C5, of the highest sharp (G5) and of the highest flat (E5). */
const TREBLE_Y = { c: 1.5, highestSharp: -0.5, highestFlat: 0.5 };

const CLEF_GLYPHS: Record<Clef["sign"], { plain: Glyph; below?: Glyph; above?: Glyph }> = {
  G: { plain: GLYPHS.gClef, below: GLYPHS.gClef8vb, above: GLYPHS.gClef8va },
  F: { plain: GLYPHS.fClef, below: GLYPHS.fClef8vb, above: GLYPHS.fClef8va },
  C: { plain: GLYPHS.cClef },
};

export function drawClef(clef: Clef): Shape {
  return placeGlyph(getClefGlyph(clef), 0, getClefY(clef));
}

export function drawClefChange(clef: Clef): Shape {
  return placeGlyph(scaleGlyph(getClefGlyph(clef), CLEF_CHANGE_SCALE), 0, getClefY(clef));
}

/** A change to no sharps or flats is drawn as naturals that cancel `previousFifths`. */
export function drawKeySignature(fifths: number, clef: Clef, previousFifths = 0): Shape[] {
  const drawnFifths = fifths || previousFifths;
  const isSharpOrder = drawnFifths > 0;
  const steps = isSharpOrder ? STEPS_BY_FIFTHS : [...STEPS_BY_FIFTHS].reverse();
  const topY = getKeySignatureTopY(clef, isSharpOrder);
  let x = 0;
  return steps.slice(0, Math.abs(drawnFifths)).map((step) => {
    const y = topY + computeModulo(getStepY(step, clef) - topY, OCTAVE_HEIGHT);
    const shape = placeGlyph(getAccidentalGlyph(getSignatureAlter(fifths, step)), x, y);
    x = shape.right + KEY_ACCIDENTAL_GAP;
    return shape;
  });
}

export function drawTimeSignature({ numerator, denominator, symbol }: TimeSignature): Shape[] {
  if (symbol) {
    const glyph = symbol === "cut" ? GLYPHS.timeSigCutCommon : GLYPHS.timeSigCommon;
    return [placeGlyph(glyph, 0, MIDDLE_LINE_Y)];
  }
  const upperDigits = listDigitGlyphs("timeSig", numerator);
  const lowerDigits = listDigitGlyphs("timeSig", denominator);
  const width = Math.max(measureGlyphRun(upperDigits), measureGlyphRun(lowerDigits));
  return [
    ...placeGlyphRun(upperDigits, (width - measureGlyphRun(upperDigits)) / 2, MIDDLE_LINE_Y - 1),
    ...placeGlyphRun(lowerDigits, (width - measureGlyphRun(lowerDigits)) / 2, MIDDLE_LINE_Y + 1),
  ];
}

function getClefGlyph({ sign, octaveChange }: Clef): Glyph {
  const { plain, below = plain, above = plain } = CLEF_GLYPHS[sign];
  if (octaveChange === 0) {
    return plain;
  }
  return octaveChange < 0 ? below : above;
}

function getStepY(step: Step, clef: Clef): number {
  return getPitchY({ step, alter: 0, octave: 4 }, clef);
}

/** Alto and bass clefs shift the treble pattern down; the others keep it inside the staff. */
function getKeySignatureTopY(clef: Clef, isSharpOrder: boolean): number {
  const shift = computeModulo(getStepY("C", clef) - TREBLE_Y.c, OCTAVE_HEIGHT);
  const trebleTopY = isSharpOrder ? TREBLE_Y.highestSharp : TREBLE_Y.highestFlat;
  return shift <= 1 ? trebleTopY + shift : 0;
}
