import { useTranslation } from "react-i18next";

import type { FigureConvention } from "@/music/theory/figuredBass";
import type { NoteNaming } from "@/music/theory/noteNames";
import type { Language } from "@/types/resources";

export interface Locale {
  readonly language: Language;
  readonly noteNaming: NoteNaming;
  readonly figureConvention: FigureConvention;
}

const LOCALES: Record<Language, Locale> = {
  en: { language: "en", noteNaming: "letters", figureConvention: "standard" },
  fr: { language: "fr", noteNaming: "solfege", figureConvention: "french" },
};

/** Returns the current language and its musical conventions. */
export function useLocale(): Locale {
  return LOCALES[useTranslation().i18n.language as Language];
}
