// Hermes has no Intl.PluralRules; the polyfill installs itself only where it is missing.
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";

import { createInstance, type i18n } from "i18next";

import type { Language } from "@/types/resources";

import * as en from "./en";
import * as fr from "./fr";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: false,
    defaultNS: "common",
    resources: { en: { ...en }, fr: { ...fr } satisfies Record<keyof typeof en, object> },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}

export const I18N_BY_LANGUAGE: Record<Language, i18n> = {
  en: createI18n("en"),
  fr: createI18n("fr"),
};
