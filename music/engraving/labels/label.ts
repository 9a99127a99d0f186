import { sumBy } from "../../arrays";
import {
  type Bounds,
  EM_SPACES,
  getAccidentalGlyph,
  type Glyph,
  scaleGlyph,
  TEXT_GLYPHS,
} from "../glyphs";
import { mergeBounds, type Point, type Shape, toPathUnits, translateShape } from "../shapes";

/** Text that the renderer sets in the italic serif font, because it can hold any character. */
export interface TextRun extends Point {
  readonly text: string;
  readonly fontSize: number;
}

/** An engraved annotation. Its origin is on its baseline, at the centre of its note. */
export interface Label extends Bounds {
  readonly shapes: readonly Shape[];
  /** Lines across the text. Text outlines wind the other way, so the two never share a path. */
  readonly strokes: readonly Shape[];
  readonly textRuns: readonly TextRun[];
}

const SIGN_ALTERS: Partial<Record<string, number>> = { "♭": -1, "♮": 0, "♯": 1, "𝄪": 2 };

// Fractions of the font size.
const ACCIDENTAL_SIZE_RATIO = 1.3;
const ACCIDENTAL_MARGIN_RATIO = 0.04;
const CAPITAL_CENTER_RATIO = 0.35;
const ASCENT_RATIO = 0.75;
const DESCENT_RATIO = 0.25;
const FALLBACK_ADVANCE_RATIO = 0.7;

/** Returns the outlines of `text`, or undefined if one of its characters has none. */
export function findTextGlyphs(text: string, fontSize: number): Glyph[] | undefined {
  const glyphs = [...text].map((character) => findCharacterGlyph(character, fontSize));
  return glyphs.every((glyph) => glyph !== undefined) ? glyphs : undefined;
}

export function getTextGlyphs(text: string, fontSize: number): Glyph[] {
  const glyphs = findTextGlyphs(text, fontSize);
  if (!glyphs) {
    throw new RangeError(`text="${text}" has a character without an outline`);
  }
  return glyphs;
}

/** Replaces the typed accidentals `b`, `n`, `#` and `##` with their signs. */
export function replaceAccidentals(accidentals: string): string {
  return accidentals.replace(/##/g, "𝄪").replace(/#/g, "♯").replace(/b/g, "♭").replace(/n/g, "♮");
}

/** An upper estimate: it uses the advances of the semibold font, which is the wider one. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const fallbackAdvance = FALLBACK_ADVANCE_RATIO * EM_SPACES;
  const advance = sumBy(
    [...text],
    (character) => TEXT_GLYPHS[character]?.advance ?? fallbackAdvance,
  );
  return (advance * fontSize) / EM_SPACES;
}

export function createLabel(shapes: readonly Shape[], textRuns: readonly TextRun[] = []): Label {
  const origin = { left: 0, right: 0, top: 0, bottom: 0 };
  const bounds = mergeBounds([origin, ...shapes, ...textRuns.map(getTextBounds)]);
  return { shapes, strokes: [], textRuns, ...bounds };
}

/** Moves `shapes` so that they are centred on x = 0. */
export function centerShapes(shapes: readonly Shape[]): Shape[] {
  const { left, right } = mergeBounds(shapes);
  return shapes.map((shape) => translateShape(shape, -(left + right) / 2, 0));
}

function getTextBounds({ text, fontSize, x, y }: TextRun): Bounds {
  return {
    left: x,
    right: x + estimateTextWidth(text, fontSize),
    top: y - fontSize * ASCENT_RATIO,
    bottom: y + fontSize * DESCENT_RATIO,
  };
}

function findCharacterGlyph(character: string, fontSize: number): Glyph | undefined {
  const alter = SIGN_ALTERS[character];
  if (alter !== undefined) {
    return createInlineAccidental(alter, fontSize);
  }
  const glyph = TEXT_GLYPHS[character];
  return glyph && scaleGlyph(glyph, fontSize / EM_SPACES);
}

/** Returns an accidental that is centred on the capitals of a line of text. */
function createInlineAccidental(alter: number, fontSize: number): Glyph {
  const glyph = scaleGlyph(
    getAccidentalGlyph(alter),
    (fontSize * ACCIDENTAL_SIZE_RATIO) / EM_SPACES,
  );
  const margin = fontSize * ACCIDENTAL_MARGIN_RATIO;
  const shiftY = -fontSize * CAPITAL_CENTER_RATIO - (glyph.top + glyph.bottom) / 2;
  return {
    outline: `m${toPathUnits(margin)} ${toPathUnits(shiftY)}${glyph.outline}`,
    advance: glyph.advance + 2 * margin,
    left: glyph.left + margin,
    right: glyph.right + margin,
    top: glyph.top + shiftY,
    bottom: glyph.bottom + shiftY,
  };
}
