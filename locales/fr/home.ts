import type * as en from "../en";
import type { Translation } from "../translation";

export const home: Translation<typeof en.home> = {
  greetings: {
    morning: "Bonjour, {{firstName}}",
    afternoon: "Bonjour, {{firstName}}",
    evening: "Bonsoir, {{firstName}}",
  },
  currentGrade: "Grade actuel",
  gradeUnavailable: "Non chargé",
  yourTeacher: "Professeur",
  seeAll: "Tout voir",
  startCorrecting: "Corriger",
  assignHomework: "Donner un devoir",
  links: { editor: "Éditeur", book: "Livre", chat: "Messages" },
  sessions: {
    empty: "Aucun cours aujourd’hui",
    emptyHint: "Le planning montre les jours suivants.",
  },
  homework: {
    title: "Devoirs à rendre",
    loadFailed: "Devoirs non chargés",
    empty: "Aucun devoir à rendre",
    emptyHint: "C’est le moment de faire un exercice.",
  },
  feedback: {
    title: "Dernière correction",
    empty: "Pas encore de correction",
    emptyHint: "Les notes et commentaires de votre professeur apparaîtront ici.",
  },
  pending: {
    title: "À corriger",
    empty: "Rien à corriger",
    emptyHint: "Les copies apparaissent ici dès qu’elles sont rendues.",
  },
  classes: {
    title: "Classes",
    empty: "Pas encore de classe",
    emptyHint: "Demandez à l’école de vous attribuer une classe.",
    handedIn: "Copies : {{submittedCount}} sur {{studentCount}}",
    noHomework: "Aucun devoir",
  },
};
