// Chord symbols, dynamics, tempo marks and free text.
import { type Glyph, GLYPHS, scaleGlyph } from "../glyphs";
import { measureGlyphRun, placeGlyph, placeGlyphRun } from "../shapes";
import {
  centerShapes,
  createLabel,
  estimateTextWidth,
  findTextGlyphs,
  getTextGlyphs,
  type Label,
  replaceAccidentals,
} from "./label";

const CHORD_FONT_SIZE = 1.8;
const TEXT_FONT_SIZE = 1.6;
const TEXT_LINE_HEIGHT = 1.9;
const MAX_TEXT_WIDTH = 30;
/** Left-aligned text starts at the left edge of its notehead. */
const TEXT_X = -GLYPHS.noteheadBlack.advance / 2;
const METRONOME_NOTE = { scale: 0.6, y: -0.3, gap: 0.6 };
/** The italic f overhangs the letter after it. */
const FORTE_KERNING = 0.42;

const DYNAMIC_GLYPHS: Partial<Record<string, Glyph>> = {
  p: GLYPHS.dynamicPiano,
  m: GLYPHS.dynamicMezzo,
  f: { ...GLYPHS.dynamicForte, advance: GLYPHS.dynamicForte.advance - FORTE_KERNING },
  r: GLYPHS.dynamicRinforzando,
  s: GLYPHS.dynamicSforzando,
  z: GLYPHS.dynamicZ,
  n: GLYPHS.dynamicNiente,
};

/** Engraves a symbol such as `Bbm7b5/F`, where `b` is a flat after a note name or before a number. */
export function layoutChordSymbol(text: string): Label | undefined {
  const displayText = text.replace(/[A-G][b#]+|[b#]\d/g, replaceAccidentals);
  const glyphs = findTextGlyphs(displayText, CHORD_FONT_SIZE);
  return glyphs && createLabel(placeGlyphRun(glyphs, TEXT_X, 0));
}

export function layoutDynamic(text: string): Label | undefined {
  const glyphs = [...text].map((letter) => DYNAMIC_GLYPHS[letter]);
  return glyphs.every((glyph) => glyph !== undefined)
    ? createLabel(centerShapes(placeGlyphRun(glyphs, 0, 0)))
    : undefined;
}

export function layoutTempo(text: string, quartersPerMinute: number | undefined): Label {
  const words = layoutFreeText(text);
  if (quartersPerMinute === undefined) {
    return words;
  }
  const noteX = text ? words.right + METRONOME_NOTE.gap : TEXT_X;
  const note = scaleGlyph(GLYPHS.metNoteQuarterUp, METRONOME_NOTE.scale);
  const number = getTextGlyphs(` = ${Math.round(quartersPerMinute)}`, TEXT_FONT_SIZE);
  const shapes = [
    placeGlyph(note, noteX, METRONOME_NOTE.y),
    ...placeGlyphRun(number, noteX + measureGlyphRun([note]), 0),
  ];
  return createLabel(shapes, words.textRuns);
}

/** Wraps `text` at spaces; its last line is on the baseline. */
export function layoutFreeText(text: string): Label {
  const textRuns = wrapText(text).map((line, index, lines) => ({
    text: line,
    fontSize: TEXT_FONT_SIZE,
    x: TEXT_X,
    y: (index + 1 - lines.length) * TEXT_LINE_HEIGHT,
  }));
  return createLabel([], textRuns);
}

function wrapText(text: string): string[] {
  const lines: string[] = [];
  for (const word of text.match(/\S+/g) ?? []) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateTextWidth(extendedLine, TEXT_FONT_SIZE) <= MAX_TEXT_WIDTH) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}
