import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import OptionRow from "@/components/common/OptionRow";
import SectionHeader from "@/components/common/SectionHeader";
import { useLocale } from "@/hooks/useLocale";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { updatePreferences } from "@/store/preferences.slice";

const LANGUAGES = ["system", "en", "fr"] as const;
const NOTE_NAMINGS = ["letters", "solfege"] as const;
const APPEARANCES = ["system", "light", "dark"] as const;

export default function GeneralSettings(): ReactNode {
  const { t } = useTranslation("settings");
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const preferences = useAppSelector((state) => state.preferences);
  return (
    <>
      <SectionHeader title={t("general")} />
      <CardList>
        <OptionRow
          title={t("language")}
          icon="language-outline"
          options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={preferences.language}
          onChange={(language) => dispatch(updatePreferences({ language }))}
        />
        <OptionRow
          title={t("noteNames")}
          icon="musical-note-outline"
          options={NOTE_NAMINGS.map((value) => ({ value, label: t(`noteNamings.${value}`) }))}
          value={locale.noteNaming}
          onChange={(noteNaming) => dispatch(updatePreferences({ noteNaming }))}
        />
        <OptionRow
          title={t("appearance")}
          icon="contrast-outline"
          options={APPEARANCES.map((value) => ({ value, label: t(`appearances.${value}`) }))}
          value={preferences.appearance}
          onChange={(appearance) => dispatch(updatePreferences({ appearance }))}
        />
      </CardList>
    </>
  );
}
