import type * as en from "../en";
import type { Translation } from "../translation";

export const outbox: Translation<typeof en.outbox> = {
  failedTitle: "Envois en échec",
  discardTitle: "Abandonner cet envoi ?",
  discardHint: "Il ne parviendra jamais à l’école.",
  kinds: {
    message: "Message",
    messageReport: "Signalement",
    chapterRead: "Lecture d’un chapitre",
    threadRead: "Marque de lecture",
    attempt: "Tentative d’exercice",
    score: "Partition",
    scoreDeletion: "Suppression d’une partition",
  },
};
