export const settings = {
  title: "Settings",
  summary: "MIDI, microphone, language",
  general: "General",
  language: "Language",
  languages: {
    system: "System",
    en: "English",
    fr: "Français",
  },
  noteNames: "Note names",
  noteNamings: {
    letters: "C-D-E",
    solfege: "do-ré-mi",
  },
  appearance: "Appearance",
  appearances: {
    system: "System",
    light: "Light",
    dark: "Dark",
  },
  account: "Account and app",
  password: {
    title: "Change password",
    hint: "You stay signed in on this phone. Your other devices will be signed out.",
    offlineHint: "Reconnect to change your password.",
    current: "Current password",
    currentRequired: "Enter your current password.",
    submit: "Save password",
    changed: "Password changed",
  },
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutHint:
    "The school has all your work. It will be removed from this phone until you sign in again.",
  signOutUnsent_one:
    "{{count}} item has not reached the school. It stays on this phone, for your account only, until you sign in again.",
  signOutUnsent_other:
    "{{count}} items have not reached the school. They stay on this phone, for your account only, until you sign in again.",
  version: "Tierce {{version}}",
} as const;
