export const settings = {
  title: "Settings",
  summary: "Account, language, appearance",
  general: "General",
  language: "Language",
  languages: {
    system: "System",
    en: "English",
    fr: "Français",
  },
  appearance: "Appearance",
  appearances: {
    system: "System",
    light: "Light",
    dark: "Dark",
  },
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutHint: "You will need your password to sign in again.",
  signOutUnsent_one:
    "{{count}} item has not reached the school. It stays on this phone and is sent when you sign in again.",
  signOutUnsent_other:
    "{{count}} items have not reached the school. They stay on this phone and are sent when you sign in again.",
  version: "Tierce {{version}}",
} as const;
