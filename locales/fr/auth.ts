import type * as en from "../en";
import type { Translation } from "../translation";

export const auth: Translation<typeof en.auth> = {
  tagline: "Harmonie et composition",
  privacy: "Sans publicité ni traceur. Données hébergées dans l’UE.",
  identifier: "Identifiant",
  identifierRequired: "Saisissez votre identifiant.",
  password: "Mot de passe",
  passwordRequired: "Saisissez votre mot de passe.",
  signIn: {
    title: "Connexion",
    hint: "Utilisez les identifiants remis par votre école.",
    submit: "Se connecter",
    haveCode: "J’ai un code",
  },
  forgot: {
    title: "Mot de passe oublié",
    hint: "Nous enverrons un code à l’adresse e-mail connue de l’école.",
    submit: "Envoyer un code",
  },
  reset: {
    title: "Choisir un mot de passe",
    hint: "Saisissez le code reçu par e-mail ou sur votre fiche d’activation.",
    codeSent: "Si ce compte existe, un code vient d’être envoyé. Il est valable 30 minutes.",
    code: "Code",
    codeRequired: "Saisissez votre code.",
    newPassword: "Nouveau mot de passe",
    passwordLength: "Utilisez au moins {{count}} caractères.",
    submit: "Enregistrer et se connecter",
  },
  admin: {
    title: "Utilisez la console web",
    hint: "L’administration de l’école se fait dans un navigateur, à l’adresse {{url}}",
    open: "Ouvrir la console",
  },
};
