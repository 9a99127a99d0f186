import { placeMarks } from "@/components/harmony/markLayout";
import { LIGHT_COLORS } from "@/constants/colors";
import { formatInkPath, INK_THICKNESS } from "@/music/annotations/geometry";
import { toPathUnits } from "@/music/engraving/shapes";
import type { EngravedSystem } from "@/music/engraving/system/types";

import type { AnnotationLayer } from "./annotationLayer";

const INK_COLOR = LIGHT_COLORS.danger;
const NUMBER_FONT_SIZE = 2;

/** Returns `layer` as SVG markup for paper: outlines only, so that it prints in black and white. */
export function formatPrintLayer(
  system: EngravedSystem,
  { marks, annotations }: AnnotationLayer,
): string {
  const outlines = [`<path d="${formatInkPath(system, annotations)}"/>`];
  const numbers: string[] = [];
  for (const { mark, bounds, badgeCenter } of placeMarks(system, marks)) {
    const [left, top, right, bottom] = [bounds.left, bounds.top, bounds.right, bounds.bottom].map(
      toPathUnits,
    );
    outlines.push(`<path d="M${left} ${top}H${right}V${bottom}H${left}Z"/>`);
    numbers.push(
      `<text x="${toPathUnits(badgeCenter.x)}" y="${toPathUnits(badgeCenter.y)}" dy="0.35em">${mark.number}</text>`,
    );
  }
  return (
    `<g fill="none" stroke="${INK_COLOR}" stroke-width="${toPathUnits(INK_THICKNESS)}" ` +
    `stroke-linecap="round" stroke-linejoin="round">${outlines.join("")}</g>` +
    `<g fill="${INK_COLOR}" font-size="${toPathUnits(NUMBER_FONT_SIZE)}" font-weight="bold" ` +
    `text-anchor="middle">${numbers.join("")}</g>`
  );
}
