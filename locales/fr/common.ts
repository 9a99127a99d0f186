import type * as en from "../en";
import type { Translation } from "../translation";

export const common: Translation<typeof en.common> = {
  appName: "Tierce",
  back: "Retour",
  cancel: "Annuler",
  close: "Fermer",
  discard: "Abandonner",
  discardChanges: "Abandonner vos modifications ?",
  done: "Terminé",
  loading: "Chargement",
  retry: "Réessayer",
  today: "Aujourd’hui",
  yesterday: "Hier",
  offline: "Vous êtes hors ligne",
  offlineHint: "Votre travail partira à la reconnexion.",
  unreachable: "L’école ne répond pas",
  unreachableHint: "Voici la dernière copie gardée sur ce téléphone.",
  showPassword: "Afficher le mot de passe",
  hidePassword: "Masquer le mot de passe",
  tabs: {
    exercises: "Exercices",
    home: "Accueil",
    homework: "Devoirs",
    school: "École",
    scores: "Partitions",
    students: "Élèves",
  },
  roles: {
    admin: "Administration",
    student: "Élève",
    teacher: "Professeur",
  },
  recovery: {
    title: "Tierce a rencontré un problème",
    hint: "Votre travail enregistré est intact sur ce téléphone.",
    restart: "Rouvrir Tierce",
    signOutHint: "Si cela se reproduit, déconnectez-vous puis reconnectez-vous.",
  },
  storage: {
    readFailedTitle: "Impossible d’ouvrir votre travail enregistré",
    readFailedHint: "Rien n’a été modifié. Réessayez ou redémarrez le téléphone.",
  },
  notices: {
    midiFailed: "Impossible d’ouvrir le clavier MIDI. Rebranchez-le.",
    playbackFailed: "Impossible de jouer le son. Réessayez.",
    scoreConflict:
      "Une partition a été modifiée sur deux appareils. Les deux versions sont dans Partitions.",
    writeFailed: "Enregistrement impossible sur ce téléphone. Libérez de l’espace.",
    itemRefused: "Envoi refusé.",
    itemFailed: "Échec de l’envoi. Vous pouvez réessayer dans Réglages.",
  },
};
