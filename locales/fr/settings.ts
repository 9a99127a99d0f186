import type * as en from "../en";
import type { Translation } from "../translation";

export const settings: Translation<typeof en.settings> = {
  title: "Réglages",
  summary: "MIDI, microphone, langue",
  general: "Général",
  language: "Langue",
  languages: {
    system: "Système",
    en: "English",
    fr: "Français",
  },
  noteNames: "Nom des notes",
  noteNamings: {
    letters: "C-D-E",
    solfege: "do-ré-mi",
  },
  appearance: "Apparence",
  appearances: {
    system: "Système",
    light: "Claire",
    dark: "Sombre",
  },
  account: "Compte et application",
  password: {
    title: "Changer de mot de passe",
    hint: "Votre session reste ouverte sur ce téléphone. Vos autres appareils seront déconnectés.",
    offlineHint: "Changer de mot de passe demande une connexion.",
    current: "Mot de passe actuel",
    currentRequired: "Saisissez votre mot de passe actuel.",
    submit: "Enregistrer",
    changed: "Mot de passe modifié",
  },
  signOut: "Se déconnecter",
  signOutTitle: "Se déconnecter ?",
  signOutHint:
    "L’école a tout votre travail. Il sera retiré de ce téléphone jusqu’à votre prochaine connexion.",
  signOutUnsent_one:
    "{{count}} élément n’est pas parvenu à l’école. Il reste sur ce téléphone, pour votre seul compte, jusqu’à votre prochaine connexion.",
  signOutUnsent_other:
    "{{count}} éléments ne sont pas parvenus à l’école. Ils restent sur ce téléphone, pour votre seul compte, jusqu’à votre prochaine connexion.",
  version: "Tierce {{version}}",
};
