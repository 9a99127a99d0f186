import { estimateTextWidth, type TextRun } from "../../engraving/labels/label";
import { toPathUnits } from "../../engraving/shapes";
import type { EngravedSystem } from "../../engraving/system/types";
import { escapeMarkup } from "../markup";

export const PRINT_FONT_FAMILY = "'Times New Roman', serif";
/** An italic serif is about this much of the engraver's upper estimate. */
const TEXT_WIDTH_RATIO = 0.9;

/** Returns `system` as a black SVG image. `layer` is trusted markup, drawn over it in path units. */
export function formatSystemSvg(system: EngravedSystem, layer = ""): string {
  const notesPath = [...system.voices, ...system.events].map(({ path }) => path).join("");
  const paths = [system.staffLinesPath, system.symbolsPath, notesPath, system.labelsPath].map(
    (path) => `<path d="${path}"/>`,
  );
  const viewBox = `0 0 ${toPathUnits(system.width)} ${toPathUnits(system.height)}`;
  const content = paths.join("") + system.textRuns.map(formatTextRun).join("") + layer;
  return `<svg viewBox="${viewBox}" font-family="${PRINT_FONT_FAMILY}">${content}</svg>`;
}

/** The printing font varies by device, so the text is fitted to the width reserved for it. */
function formatTextRun({ x, y, fontSize, text }: TextRun): string {
  const length = toPathUnits(estimateTextWidth(text, fontSize) * TEXT_WIDTH_RATIO);
  return (
    `<text x="${toPathUnits(x)}" y="${toPathUnits(y)}" font-size="${toPathUnits(fontSize)}" ` +
    `font-style="italic" textLength="${length}" lengthAdjust="spacingAndGlyphs">` +
    `${escapeMarkup(text)}</text>`
  );
}
