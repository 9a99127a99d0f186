import type * as en from "../en";
import type { Translation } from "../translation";

export const settings: Translation<typeof en.settings> = {
  title: "Réglages",
  summary: "Compte, langue, apparence",
  general: "Général",
  language: "Langue",
  languages: {
    system: "Système",
    en: "English",
    fr: "Français",
  },
  appearance: "Apparence",
  appearances: {
    system: "Système",
    light: "Claire",
    dark: "Sombre",
  },
  signOut: "Se déconnecter",
  signOutTitle: "Se déconnecter ?",
  signOutHint: "Votre mot de passe sera demandé à la prochaine connexion.",
  signOutUnsent_one:
    "{{count}} élément n’est pas parvenu à l’école. Il reste sur ce téléphone et partira à votre prochaine connexion.",
  signOutUnsent_other:
    "{{count}} éléments ne sont pas parvenus à l’école. Ils restent sur ce téléphone et partiront à votre prochaine connexion.",
  version: "Tierce {{version}}",
};
