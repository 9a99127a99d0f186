import type { ReactNode } from "react";

import type { Glyph } from "@/music/engraving/glyphs";
import { placeGlyphRun } from "@/music/engraving/shapes";

import ShapeIcon, { type ShapeIconProps } from "./ShapeIcon";

type GlyphIconProps = Omit<ShapeIconProps, "shapes"> & { glyphs: readonly Glyph[] };

/** A run of music glyphs as an icon. */
export default function GlyphIcon({ glyphs, ...iconProps }: GlyphIconProps): ReactNode {
  return <ShapeIcon {...iconProps} shapes={placeGlyphRun(glyphs, 0, 0)} />;
}
