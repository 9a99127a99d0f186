// The engraved symbols of the editor's keys. Dimensions are in staff spaces.
import { type Glyph, GLYPHS } from "@/music/engraving/glyphs";
import { layoutAnnotation } from "@/music/engraving/labels/annotationLabel";
import { createCurve, createRectangle, placeGlyph, type Shape } from "@/music/engraving/shapes";
import type { AnnotationKind } from "@/music/score/model";

const STEM = { width: 0.14, height: 3.3 };
const BARLINE_HEIGHT = 4;

export interface KeyDrawing {
  readonly shapes: readonly Shape[];
  /** In points. */
  readonly staffSpace: number;
}

export function drawGlyph(glyph: Glyph, staffSpace = 11): KeyDrawing {
  return { shapes: [placeGlyph(glyph, 0, 0)], staffSpace };
}

export function drawLabel(kind: AnnotationKind, text: string, staffSpace = 10): KeyDrawing {
  return { shapes: layoutAnnotation({ kind, text }).shapes, staffSpace };
}

function drawNote(notehead: Glyph, flag?: Glyph): KeyDrawing {
  const stemX = notehead.right - STEM.width;
  const shapes = [
    placeGlyph(notehead, 0, 0),
    createRectangle(stemX, -STEM.height, STEM.width, STEM.height - STEM.width),
    ...(flag ? [placeGlyph(flag, stemX, -STEM.height)] : []),
  ];
  return { shapes, staffSpace: 7 };
}

function drawBarline(x: number, width = 0.2): Shape {
  return createRectangle(x, 0, width, BARLINE_HEIGHT);
}

function drawRepeat(thickX: number, thinX: number, dotX: number): KeyDrawing {
  const dots = [1.5, 2.5].map((y) => placeGlyph(GLYPHS.repeatDot, dotX, y));
  return { shapes: [drawBarline(thickX, 0.5), drawBarline(thinX), ...dots], staffSpace: 6 };
}

export const VALUE_DRAWINGS = {
  whole: drawGlyph(GLYPHS.noteheadWhole, 8),
  half: drawNote(GLYPHS.noteheadHalf),
  quarter: drawNote(GLYPHS.noteheadBlack),
  eighth: drawNote(GLYPHS.noteheadBlack, GLYPHS.flag8thUp),
  "16th": drawNote(GLYPHS.noteheadBlack, GLYPHS.flag16thUp),
  "32nd": drawNote(GLYPHS.noteheadBlack, GLYPHS.flag32ndUp),
};

export const KEY_DRAWINGS = {
  analysis: drawLabel("romanNumeral", "V7"),
  chord: { shapes: [0, 1, 2].map((y) => placeGlyph(GLYPHS.noteheadBlack, 0, y)), staffSpace: 6 },
  dot: drawGlyph(GLYPHS.augmentationDot, 12),
  doubleBarline: { shapes: [drawBarline(0), drawBarline(0.7)], staffSpace: 6 },
  doubleDot: {
    shapes: [0, 0.7].map((x) => placeGlyph(GLYPHS.augmentationDot, x, 0)),
    staffSpace: 12,
  },
  repeatEnd: drawRepeat(1.4, 0.8, 0),
  repeatStart: drawRepeat(0, 0.9, 1.5),
  rest: drawGlyph(GLYPHS.restQuarter, 6.5),
  slur: { shapes: [createCurve({ x: 0, y: 0.5 }, { x: 2.4, y: 0 }, -0.7)], staffSpace: 10 },
  tie: { shapes: [createCurve({ x: 0, y: 0 }, { x: 2, y: 0 }, 0.5)], staffSpace: 10 },
} satisfies Record<string, KeyDrawing>;
