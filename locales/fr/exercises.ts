import type * as en from "../en";
import type { Translation } from "../translation";

export const exercises: Translation<typeof en.exercises> = {
  loadFailed: "Exercices non chargés",
  empty: "Pas encore d’exercices ici",
  emptyHint: "Ils apparaîtront quand votre école aura installé le programme.",
  families: {
    voiceLeading: {
      title: "Écriture à quatre voix",
      short: "Voix",
    },
    modulation: {
      title: "Modulations",
      short: "Tons",
    },
    borrowedChords: {
      title: "Emprunts",
      short: "Emprunts",
    },
    augmentedSixth: {
      title: "Sixtes augmentées",
      short: "Sixtes",
    },
    phraseAnalysis: {
      title: "Analyse de phrases",
      short: "Phrases",
    },
    noteReading: {
      title: "Lecture de notes",
      short: "Lecture",
    },
    earTraining: {
      title: "Formation de l’oreille",
      short: "Oreille",
    },
  },
  attemptedCount: "{{count}} sur {{total}} abordés",
  level: "Niveau {{level}}",
  attempts_zero: "Aucun essai",
  attempts_one: "{{count}} essai",
  attempts_other: "{{count}} essais",
  new: "Nouveau",
  bestScore: "Meilleur score : {{score}}",
  inProgress: "En cours · accords : {{count}} sur {{total}}",
  continue: "Continuer",
  tasks: {
    figuredBass: "Réalisez la basse donnée à quatre voix.",
    unfiguredBass: "Harmonisez la basse à quatre voix.",
    soprano: "Harmonisez le chant donné à quatre voix.",
    numerals: "Écrivez les quatre voix d’après les degrés.",
  },
  runner: {
    submit: "Valider",
    chordPosition: "Accord {{number}} sur {{total}}",
    entryOrder: "Ordre de saisie",
    byChord: "Par accord",
    byVoice: "Par voix",
    incompleteTitle_one: "{{count}} accord est incomplet",
    incompleteTitle_other: "{{count}} accords sont incomplets",
    incompleteHint: "Chaque note manquante compte comme une faute.",
    submitAnyway: "Valider quand même",
  },
  result: {
    subtitle: "Essai {{number}} · {{minutes}} min {{seconds}} s",
    score: "Score : {{score}} sur 100",
    errors_zero: "Aucune faute",
    errors_one: "Une faute à revoir",
    errors_other: "{{count}} fautes à revoir",
    correctChords: "Accords justes : {{count}} sur {{total}}",
    newBest: "Nouveau record (avant : {{score}})",
    queued: "En attente",
    next: "Suivant",
    done: "Terminé",
    passed: {
      parallelFifths: "Pas de quintes",
      parallelOctaves: "Pas d’octaves",
      wrongDoubling: "Doublures justes",
      voiceRange: "Tessitures respectées",
      voiceCrossing: "Pas de croisement",
    },
  },
};
