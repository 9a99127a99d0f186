import type * as en from "../en";
import type { Translation } from "../translation";

export const students: Translation<typeof en.students> = {
  loadFailed: "Élèves non chargés",
  empty: "Pas encore d’élèves",
  emptyHint: "Ils apparaîtront ici dès que l’école les inscrira dans vos classes.",
  class: "Classe",
  noClass: "Sans classe",
  count_one: "{{count}} élève",
  count_other: "{{count}} élèves",
  byName: "Par nom",
  byGrade: "Par grade",
  upToDate: "À jour",
  toCorrect: "{{count}} à corriger",
  overdue: "{{count}} en retard",
  search: {
    open: "Rechercher",
    close: "Fermer la recherche",
    label: "Rechercher parmi tous vos élèves",
    empty: "Aucun élève ne porte ce nom",
    emptyHint: "Essayez avec les premières lettres seulement.",
  },
  overview: {
    title: "Vue de la classe",
    summary: "{{name}} : fautes, grades",
    loadFailed: "Fautes de la classe non chargées",
    errorsHint: "Comptées sur les 10 derniers essais de chaque élève cette année.",
    noErrors: "Aucune faute relevée",
    noErrorsHint: "Les plus fréquentes apparaîtront ici au fil des exercices.",
    grades: "Élèves par grade",
  },
  sections: { progress: "Progression", submissions: "Devoirs", scores: "Partitions" },
  submissions: {
    loadFailed: "Copies non chargées",
    empty: "Aucun devoir rendu",
    emptyHint: "Les copies de cet élève apparaîtront ici.",
  },
  scores: {
    loadFailed: "Partitions non chargées",
    empty: "Pas encore de partition",
    emptyHint: "Les partitions de cet élève apparaîtront ici.",
    staves_one: "{{count}} portée",
    staves_other: "{{count}} portées",
    readOnly: "Lecture seule",
    openFailed: "Impossible d’ouvrir cette partition",
  },
};
