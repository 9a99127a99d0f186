import { useLocales } from "expo-localization";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";

import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import { I18N_BY_LANGUAGE } from "@/locales/i18n";
import type { Preferences } from "@/store/preferences.slice";

import { ThemeContext } from "./ThemeContext";

type PreferencesProviderProps = Pick<Preferences, "language" | "appearance"> & {
  children: ReactNode;
};

/** Provides the theme and the translations, resolving "system" from the phone's settings. */
export default function PreferencesProvider({
  language,
  appearance,
  children,
}: PreferencesProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const systemLanguage = useLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === "en" || code === "fr");
  const scheme = appearance === "system" ? systemScheme : appearance;
  const i18n = I18N_BY_LANGUAGE[language === "system" ? (systemLanguage ?? "en") : language];
  return (
    <ThemeContext value={scheme === "dark" ? DARK_THEME : LIGHT_THEME}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ThemeContext>
  );
}
