import { toPathUnits } from "../../engraving/shapes";
import type { EngravedSystem } from "../../engraving/system/types";
import { escapeMarkup } from "../markup";

export const PRINT_FONT_FAMILY = "Georgia, serif";

/** Returns `system` as a black SVG image. `layer` is trusted markup, drawn over it in path units. */
export function formatSystemSvg(system: EngravedSystem, layer = ""): string {
  const notesPath = [...system.voices, ...system.events].map(({ path }) => path).join("");
  const paths = [system.staffLinesPath, system.symbolsPath, notesPath, system.labelsPath].map(
    (path) => `<path d="${path}"/>`,
  );
  const texts = system.textRuns.map(
    ({ x, y, fontSize, text }) =>
      `<text x="${toPathUnits(x)}" y="${toPathUnits(y)}" font-size="${toPathUnits(fontSize)}" ` +
      `font-style="italic">${escapeMarkup(text)}</text>`,
  );
  const viewBox = `0 0 ${toPathUnits(system.width)} ${toPathUnits(system.height)}`;
  const content = paths.join("") + texts.join("") + layer;
  return `<svg viewBox="${viewBox}" font-family="${PRINT_FONT_FAMILY}">${content}</svg>`;
}
