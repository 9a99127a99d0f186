import { formatSystemSvg, PRINT_FONT_FAMILY } from "./systemSvg";
import { getItem } from "../../arrays";
import { layoutScore } from "../../engraving/scoreLayout";
import { engraveSystem } from "../../engraving/system/engraveSystem";
import type { EngravedSystem } from "../../engraving/system/types";
import type { Score } from "../../score/model";
import { escapeMarkup } from "../markup";

/** In staff spaces. Across the 180 mm between A4's margins it gives a staff of 7 mm. */
const SYSTEM_WIDTH = 103;
/** Many staves need a smaller staff, and so more spaces to a line, for a system to fit a page. */
const SYSTEM_WIDTH_PER_STAFF = 10;
/** Lines break at this share of the width, which spaces notes more widely than on a phone. */
const FILL_RATIO = 0.92;

// An inline SVG is never split. The height limits scale an outsize system down to one page, and
// keep the first one on the page of the title.
const STYLE = `
@page { size: A4; margin: 15mm; }
body { margin: 0; color: #000; font: 11pt/1.4 ${PRINT_FONT_FAMILY}; overflow-wrap: anywhere; }
h1 { margin: 0 0 4mm; font-size: 20pt; font-weight: normal; line-height: 1.2; text-align: center; }
svg { display: block; width: 100%; max-height: 230mm; margin-top: 2mm; break-inside: avoid; }
svg:first-of-type { max-height: 205mm; }
p { margin: 3mm 0 0; white-space: pre-wrap; }
.composer { margin: 0; text-align: right; }
`;

export interface PrintOptions {
  /** Returns SVG markup to draw over a system, in path units. Its text needs `escapeMarkup`. */
  readonly renderLayer?: (system: EngravedSystem) => string;
  /** Plain text to print after the music. */
  readonly paragraphs?: readonly string[];
}

/** Returns a self-contained HTML document of `score` for A4 paper. */
export function createPrintDocument(
  score: Score,
  { renderLayer, paragraphs = [] }: PrintOptions = {},
): string {
  const staffCount = getItem(score.measures, 0).staves.length;
  const width = Math.max(SYSTEM_WIDTH, staffCount * SYSTEM_WIDTH_PER_STAFF);
  const systems = layoutScore(score, width * FILL_RATIO).systems.map((plan) =>
    engraveSystem({ ...plan, targetWidth: width }),
  );
  const title = escapeMarkup(score.title);
  return [
    "<!DOCTYPE html>",
    `<html><head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head><body>`,
    `<h1>${title}</h1>`,
    score.composer ? `<p class="composer">${escapeMarkup(score.composer)}</p>` : "",
    ...systems.map((system) => formatSystemSvg(system, renderLayer?.(system))),
    ...paragraphs.map((text) => `<p>${escapeMarkup(text)}</p>`),
    "</body></html>",
  ].join("\n");
}
