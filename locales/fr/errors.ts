import type * as en from "../en";
import type { Translation } from "../translation";

export const errors: Translation<typeof en.errors> = {
  accountInactive: "Compte inactif – contactez l’école",
  emptyFile: "Ce fichier est vide.",
  forbidden: "Votre compte ne permet pas cette action.",
  homeworkHasSubmissions: "Un élève a déjà rendu ce devoir : il ne peut plus être supprimé.",
  idConflict: "L’école a déjà un autre élément portant cette référence.",
  identifierTaken: "Cet identifiant est déjà utilisé.",
  invalidCode: "Ce code est erroné ou a expiré. Vérifiez-le ou demandez-en un autre.",
  invalidCredentials: "Identifiant ou mot de passe incorrect",
  invalidRequest: "L’école n’a pas pu l’accepter. Vérifiez votre saisie.",
  invalidToken: "Votre session est terminée. Reconnectez-vous.",
  network: "L’école est injoignable. Vérifiez votre connexion et réessayez.",
  notAMember: "Vous ne faites plus partie de la classe de cette discussion.",
  notFound: "Cet élément n’est plus disponible.",
  rateLimited: "Trop de tentatives. Patientez quelques minutes et réessayez.",
  storageFull: "L’espace de stockage de l’école est plein. Prévenez le secrétariat.",
  submissionChanged: "L’élève a rendu une nouvelle version. Votre brouillon est conservé.",
  submissionLocked: "Ce devoir est corrigé et ne peut plus être modifié.",
  timeout: "L’école met trop de temps à répondre. Réessayez.",
  tooLarge: "C’est trop volumineux pour être envoyé.",
  unexpected: "Une erreur est survenue. Réessayez dans un instant.",
  wrongPassword: "Votre mot de passe actuel est incorrect.",
};
