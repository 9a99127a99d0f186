// The engraver measures in staff spaces. y grows downward; a staff's lines are at y = 0 to 4.
import glyphData from "./glyphs.generated.json";

export interface Bounds {
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
}

/** The bounds are relative to the glyph's origin. */
export interface Glyph extends Bounds {
  /** Relative SVG path commands, in path units. */
  readonly outline: string;
  readonly advance: number;
}

export type GlyphName = keyof typeof glyphData.music;

/** Path data uses integers of this unit, which keeps it short. */
export const PATH_UNITS_PER_SPACE = glyphData.pathUnitsPerSpace;
/** The font size of the stored outlines. */
export const EM_SPACES = 4;

export const GLYPHS: Record<GlyphName, Glyph> = glyphData.music;
export const TEXT_GLYPHS: Partial<Record<string, Glyph>> = glyphData.text;

const ACCIDENTAL_GLYPHS = new Map([
  [-3, GLYPHS.accidentalTripleFlat],
  [-2, GLYPHS.accidentalDoubleFlat],
  [-1, GLYPHS.accidentalFlat],
  [0, GLYPHS.accidentalNatural],
  [1, GLYPHS.accidentalSharp],
  [2, GLYPHS.accidentalDoubleSharp],
  [3, GLYPHS.accidentalTripleSharp],
]);

export function getAccidentalGlyph(alter: number): Glyph {
  const glyph = ACCIDENTAL_GLYPHS.get(alter);
  if (!glyph) {
    throw new RangeError(`alter=${alter} has no accidental; expected an integer from -3 to 3`);
  }
  return glyph;
}

export function listDigitGlyphs(family: "timeSig" | "tuplet", value: number): Glyph[] {
  return [...String(value)].map((digit) => GLYPHS[`${family}${digit}` as GlyphName]);
}

export function stretchGlyph(glyph: Glyph, scaleX: number, scaleY: number): Glyph {
  // Every command of an outline takes x, y pairs.
  let coordinateIndex = 0;
  const outline = glyph.outline.replace(/-?\d+/g, (coordinate) => {
    const scale = coordinateIndex++ % 2 === 0 ? scaleX : scaleY;
    return String(Math.round(Number(coordinate) * scale * 10) / 10);
  });
  return {
    outline,
    advance: glyph.advance * scaleX,
    left: glyph.left * scaleX,
    right: glyph.right * scaleX,
    top: glyph.top * scaleY,
    bottom: glyph.bottom * scaleY,
  };
}

const scaledGlyphs = new Map<Glyph, Map<number, Glyph>>();

/** Memoised, so `scale` must be one of a few constants. */
export function scaleGlyph(glyph: Glyph, scale: number): Glyph {
  const glyphsByScale = scaledGlyphs.get(glyph) ?? new Map<number, Glyph>();
  const scaledGlyph = glyphsByScale.get(scale) ?? stretchGlyph(glyph, scale, scale);
  scaledGlyphs.set(glyph, glyphsByScale.set(scale, scaledGlyph));
  return scaledGlyph;
}
