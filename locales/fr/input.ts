import type * as en from "../en";
import type { Translation } from "../translation";

export const input: Translation<typeof en.input> = {
  modeSwitch: "Mode de saisie",
  modes: {
    keys: "Clavier",
    midi: "MIDI",
    voice: "Voix",
    piano: "Piano",
  },
  useKeys: "Clavier",
  useMidi: "MIDI",
  cents: "{{cents}} cents",
  hertz: "{{frequency, number}} Hz",
  voiceHint: "Tenez une note pour la saisir. Le son reste ici.",
  piano: {
    hint: "Jouez un accord au piano. Le son reste sur ce téléphone.",
    hear: "Écouter ces notes",
    correct: "Corriger",
    confirm: "Confirmer",
    correctTitle: "Corriger les notes",
    correctHint: "Touchez une touche pour ajouter ou retirer sa note.",
    remove: "Retirer {{note}}",
  },
  midi: {
    title: "Clavier MIDI",
    connect: "Branchez un clavier MIDI",
    connectHint: "Reliez-le par un câble USB : il apparaîtra ici.",
    connected: "Branché",
    hint: "Les notes jouées ensemble forment un accord.",
    disconnected: "Clavier MIDI débranché. La saisie est en pause et vos notes sont conservées.",
    test: "Jouez une note pour l’essayer",
    lastPlayed: "Dernières notes : {{notes}}",
  },
  microphone: {
    title: "Microphone",
    access: "Accès au micro",
    privacy: "Le son reste sur ce téléphone",
    denied: "L’accès au micro est désactivé – activez-le dans Réglages",
    openSettings: "Réglages",
    pause: "Arrêter l’écoute",
    resume: "Écouter",
    statuses: {
      requesting: "En attente",
      paused: "En pause",
      listening: "À l’écoute",
    },
    permissions: {
      undetermined: "À régler",
      granted: "Autorisé",
      denied: "Refusé",
    },
  },
  reference: {
    title: "Diapason",
    lower: "Baisser de 1 Hz",
    raise: "Monter de 1 Hz",
    calibrate: "Régler en jouant un la",
    listening: "Jouez un la sur votre instrument et tenez-le.",
    notAnA: "Ce n’était pas un la entre 415 et 446 Hz. Réessayez.",
  },
};
