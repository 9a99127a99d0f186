import type { ReactNode } from "react";

import Icon, { type IconName } from "@/components/common/Icon";
import GlyphIcon from "@/components/score/GlyphIcon";
import type { ColorName } from "@/constants/colors";
import { type Glyph, GLYPHS } from "@/music/engraving/glyphs";
import { getTextGlyphs } from "@/music/engraving/labels/label";
import type { ExerciseFamily } from "@/types/resources";

const STAFF_SPACE = 6;
const TEXT_FONT_SIZE = 3;

const SYMBOLS: Record<ExerciseFamily, IconName | readonly Glyph[]> = {
  voiceLeading: "layers-outline",
  modulation: "swap-horizontal-outline",
  borrowedChords: getTextGlyphs("♭VI", TEXT_FONT_SIZE),
  augmentedSixth: getTextGlyphs("♯6", TEXT_FONT_SIZE),
  phraseAnalysis: getTextGlyphs("AB", TEXT_FONT_SIZE),
  noteReading: [GLYPHS.fClef],
  earTraining: "ear-outline",
};

type FamilyIconProps = { family: ExerciseFamily; color: ColorName };

export default function FamilyIcon({ family, color }: FamilyIconProps): ReactNode {
  const symbol = SYMBOLS[family];
  return typeof symbol === "string" ? (
    <Icon name={symbol} size={22} color={color} />
  ) : (
    <GlyphIcon glyphs={symbol} staffSpace={STAFF_SPACE} color={color} />
  );
}
