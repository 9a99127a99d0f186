import type { Locale as DateLocale } from "date-fns";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import { useTranslation } from "react-i18next";

import type { FigureConvention } from "@/music/theory/figuredBass";
import type { NoteNaming } from "@/music/theory/noteNames";
import { useAppSelector } from "@/store/hooks";
import type { Language } from "@/types/resources";

interface Locale {
  readonly language: Language;
  readonly noteNaming: NoteNaming;
  readonly figureConvention: FigureConvention;
  readonly dateLocale: DateLocale;
}

const LOCALES: Record<Language, Locale> = {
  en: { language: "en", noteNaming: "letters", figureConvention: "standard", dateLocale: enGB },
  fr: { language: "fr", noteNaming: "solfege", figureConvention: "french", dateLocale: fr },
};

/** Returns the current language and its conventions for music and dates. */
export function useLocale(): Locale {
  const locale = LOCALES[useTranslation().i18n.language as Language];
  const noteNaming = useAppSelector((state) => state.preferences.noteNaming);
  return noteNaming ? { ...locale, noteNaming } : locale;
}
