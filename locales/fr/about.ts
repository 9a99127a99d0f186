import type * as en from "../en";
import type { Translation } from "../translation";

export const about: Translation<typeof en.about> = {
  privacy: {
    title: "Confidentialité",
    summary: "Données hébergées dans l’UE",
    storage: {
      title: "Ce que l’école conserve",
      text: "Vos nom, adresse e-mail et classe, vos partitions, tentatives d’exercices, devoirs, notes, classement annuel et messages, et les chapitres marqués comme lus. Tout se trouve sur le serveur de l’école, dans l’Union européenne.",
    },
    teachers: {
      title: "Ce que voient les professeurs",
      text: "Les professeurs d’un élève peuvent lire ses partitions et ses tentatives d’exercices, même non rendues, ainsi que ses devoirs et sa progression. L’administration de l’école gère les comptes et examine les messages signalés.",
    },
    classmates: {
      title: "Ce que voit votre classe",
      text: "Votre nom et les messages que vous écrivez dans ses discussions. Jamais vos partitions, vos notes ni votre rang.",
    },
    microphone: {
      title: "Le microphone",
      text: "Il n’écoute que lorsque vous l’activez pour chanter ou jouer. Le son est analysé sur ce téléphone, sans jamais être enregistré ni envoyé.",
    },
    tracking: {
      title: "Ni publicité ni traceur",
      text: "Personne ne mesure votre usage de Tierce. En cas de plantage, l’application indique au serveur de l’école sa version, le système du téléphone, le type d’erreur et l’endroit du code concerné. Ce rapport ne contient rien sur vous ni sur votre travail.",
    },
    phone: {
      title: "Sur ce téléphone",
      text: "Tierce garde une copie de votre travail pour l’usage hors ligne. La déconnexion l’efface, sauf ce qui n’est pas encore parvenu à l’école. Cela attend votre retour, et aucun autre compte n’y a accès.",
    },
    rights: {
      title: "Vos droits",
      text: "Contactez l’école pour obtenir une copie de vos données, les faire corriger ou les faire supprimer.",
    },
  },
  credits: {
    title: "Crédits",
    piano: {
      title: "Son du piano",
      text: "Salamander Grand Piano V3, d’Alexander Holm. Tierce en utilise une seule nuance, en mono, raccourcie et réaccordée au tempérament égal.",
    },
    notation: {
      title: "Signes musicaux",
      text: "Bravura, © 2019 Steinberg Media Technologies GmbH.",
    },
    typefaces: {
      title: "Polices de caractères",
      text: "Inter, © 2020 The Inter Project Authors. Source Serif 4, © 2014 The Source Serif 4 Project Authors.",
    },
    software: {
      title: "Logiciels libres",
      text: "Tierce repose sur React Native, Expo, React Navigation, Redux, Tonal, Ionicons et d’autres logiciels libres. Merci à leurs auteurs.",
    },
  },
};
