import type * as en from "../en";
import type { Translation } from "../translation";

export const scoreFiles: Translation<typeof en.scoreFiles> = {
  emptyScore: "Ajoutez au moins une note",
  exportFailed: "Le fichier n’a pas pu être exporté. Réessayez.",
  printFailed: "La partition n’a pas pu être imprimée. Réessayez.",
  readFailed: "Le fichier n’a pas pu être lu. Réessayez.",
  refusedTitle: "Fichier non importé",
  chooseAnotherFile: "Choisir un autre fichier",
  omissionsTitle: "Avant d’importer",
  omissionsHint: "Tierce ne reprendra pas les éléments suivants. Votre fichier reste intact.",
  confirmImport: "Importer la partition",
  refusals: {
    fileTooLarge:
      "Ce fichier contient plus de {{maxMegabytes}} Mo de MusicXML. Exportez un mouvement à la fois.",
    invalidArchive:
      "Ce fichier compressé est endommagé ou ne contient aucune partition MusicXML. Exportez-le à nouveau en MusicXML.",
    malformedXml:
      "Ce fichier est endommagé : son XML est incorrect à la ligne {{lineNumber}}. Exportez-le à nouveau.",
    notMusicXml:
      "Ce fichier n’est pas au format MusicXML. Dans votre logiciel de notation, exportez la partition en .musicxml ou .mxl.",
    noMeasures: "Ce fichier ne contient aucune mesure.",
    tooManyMeasures:
      "Cette partition dépasse {{maxMeasureCount, number}} mesures. Exportez un mouvement à la fois.",
    tooManyStaves: "Cette partition dépasse {{maxStaffCount}} portées. Exportez moins de parties.",
    tooManyVoices: "La mesure {{measureNumber}} compte plus de quatre voix sur une même portée.",
    measureTooLong: "La mesure {{measureNumber}} est trop longue. Ajoutez-y des barres de mesure.",
    textTooLong: "La mesure {{measureNumber}} contient un texte trop long. Raccourcissez-le.",
    microtone:
      "La mesure {{measureNumber}} contient un micro-intervalle, que Tierce ne peut pas noter.",
    invalidValue:
      "La mesure {{measureNumber}} est endommagée : « {{elementName}} » est absent ou incorrect.",
  },
  omissions: {
    graceNotes: "Petites notes",
    unpitchedNotes: "Notes de percussion, remplacées par des silences",
    ties: "Liaisons de prolongation qui n’atteignent pas la note suivante de leur voix",
    ornaments: "Ornements, trémolos, arpèges et glissandos",
    lyrics: "Paroles",
    jumps: "Da capo, segno, coda et reprises supplémentaires",
    transpositionChanges: "Changements de transposition d’un instrument",
    clefs: "Clés particulières, remplacées sans changer les hauteurs",
    keySignatures: "Armures particulières, remplacées par des altérations",
    timeSignatures: "Chiffrages de mesure particuliers, remplacés sans changer le rythme",
    octaveLines: "Lignes d’octave, dont les notes sont écrites à leur hauteur réelle",
    slurs: "Liaisons d’expression entre deux voix ou deux portées",
    hairpins: "Soufflets",
    pedalMarks: "Indications de pédale",
    fingerings: "Doigtés, coups d’archet et diagrammes d’accords",
    otherMarks: "Autres signes, comme les respirations ou les têtes de note spéciales",
  },
};
