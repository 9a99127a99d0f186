// Writes the outlines that the engraver uses: Bravura for music, Source Serif 4 for labels.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { type Font, parse, type PathCommand } from "opentype.js";

import { ROOT_DIRECTORY } from "./commands";
import { SMUFL_CODE_POINTS } from "./smuflCodePoints";

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, "music/engraving/glyphs.generated.json");
const PATH_UNITS_PER_SPACE = 100;
/** SMuFL defines the em as four staff spaces; text outlines use the same size. */
const EM_PATH_UNITS = 4 * PATH_UNITS_PER_SPACE;
const LABEL_CHARACTERS =
  "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789 ()+,-./:=°øé";

interface GlyphData {
  outline: string;
  advance: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function loadFont(moduleName: string): Font {
  return parse(new Uint8Array(readFileSync(require.resolve(moduleName))).buffer);
}

function listPoints(command: PathCommand): [number, number][] {
  switch (command.type) {
    case "Z":
      return [];
    case "Q":
      return [
        [command.x1, command.y1],
        [command.x, command.y],
      ];
    case "C":
      return [
        [command.x1, command.y1],
        [command.x2, command.y2],
        [command.x, command.y],
      ];
    default:
      return [[command.x, command.y]];
  }
}

/** Uses relative commands only, so that a leading `M x y` positions the whole outline. */
function formatRelativeOutline(commands: PathCommand[]): string {
  let outline = "";
  let [currentX, currentY] = [0, 0];
  // A filled subpath closes implicitly; omitting `z` keeps the current point at the last vertex.
  for (const command of commands.filter((item) => item.type !== "Z")) {
    const deltas = listPoints(command).flatMap(([x, y]) => [
      Math.round(x) - currentX,
      Math.round(y) - currentY,
    ]);
    outline += command.type.toLowerCase() + deltas.join(" ");
    [currentX, currentY] = [Math.round(command.x), Math.round(command.y)];
  }
  return outline.replace(/l0 0(?!\d)/g, "");
}

function extractGlyph(font: Font, character: string): GlyphData {
  if (font.charToGlyphIndex(character) === 0) {
    throw new Error(`font has no glyph for U+${character.codePointAt(0)?.toString(16)}`);
  }
  const glyph = font.charToGlyph(character);
  const glyphPath = glyph.getPath(0, 0, EM_PATH_UNITS);
  const bounds = glyphPath.getBoundingBox();
  const toSpaces = (pathUnits: number): number => Math.round(pathUnits) / PATH_UNITS_PER_SPACE;
  return {
    outline: formatRelativeOutline(glyphPath.commands),
    advance: toSpaces(((glyph.advanceWidth ?? 0) * EM_PATH_UNITS) / font.unitsPerEm),
    left: toSpaces(bounds.x1),
    right: toSpaces(bounds.x2),
    top: toSpaces(bounds.y1),
    bottom: toSpaces(bounds.y2),
  };
}

const musicFont = loadFont("@vexflow-fonts/bravura/bravura.otf");
const textFont = loadFont(
  "@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf",
);
const music = Object.entries(SMUFL_CODE_POINTS).map(([name, codePoint]) => [
  name,
  extractGlyph(musicFont, String.fromCodePoint(codePoint)),
]);
const text = [...LABEL_CHARACTERS].map((character) => [
  character,
  extractGlyph(textFont, character),
]);
const content = {
  pathUnitsPerSpace: PATH_UNITS_PER_SPACE,
  music: Object.fromEntries(music),
  text: Object.fromEntries(text),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(content, null, 1)}\n`);
