export const FONT_FAMILIES = {
  sans: "Inter_400Regular",
  sansSemibold: "Inter_600SemiBold",
  serif: "SourceSerif4_400Regular",
  serifItalic: "SourceSerif4_400Regular_Italic",
  serifSemibold: "SourceSerif4_600SemiBold",
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.serifSemibold, fontSize: 44, lineHeight: 52 },
  title1: { fontFamily: FONT_FAMILIES.serifSemibold, fontSize: 28, lineHeight: 36 },
  title2: { fontFamily: FONT_FAMILIES.serifSemibold, fontSize: 20, lineHeight: 26 },
  reading: { fontFamily: FONT_FAMILIES.serif, fontSize: 17, lineHeight: 26 },
  quote: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 16, lineHeight: 22 },
  headline: { fontFamily: FONT_FAMILIES.sansSemibold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILIES.sansSemibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.sansSemibold, fontSize: 14, lineHeight: 20 },
  pill: { fontFamily: FONT_FAMILIES.sansSemibold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: FONT_FAMILIES.sansSemibold, fontSize: 11, lineHeight: 14 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: FONT_FAMILIES.sans, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest system text scale: the 200% that WCAG asks for. */
export const MAX_FONT_SCALE = 2;

/** The largest system text scale for labels inside a control of fixed size. */
export const COMPACT_MAX_FONT_SCALE = 1.2;
