import type * as en from "../en";
import type { Translation } from "../translation";

export const harmony: Translation<typeof en.harmony> = {
  advice: "Conseil, non compté",
  voicePair: "{{first}} et {{second}}",
  voices: {
    soprano: "le soprano",
    alto: "l’alto",
    tenor: "le ténor",
    bass: "la basse",
  },
  rules: {
    missingNote: {
      title: "Note manquante",
      message: "{{voices}} n’a pas de note dans cet accord.",
    },
    alteredGivenVoice: {
      title: "Note donnée modifiée",
      message: "{{voices}} doit garder la note donnée, {{firstPitch}}.",
    },
    wrongSpelling: {
      title: "Mauvaise enharmonie",
      message: "{{voices}} a un {{firstNote}}. Dans cet accord, ce son s’écrit {{expected}}.",
    },
    wrongChordTone: {
      title: "Note étrangère à l’accord",
      message: "{{voices}} a un {{firstPitch}}, qui n’appartient pas à cet accord.",
    },
    wrongInversion: {
      title: "Mauvais renversement",
      message: "La basse a un {{firstNote}}, mais ce renversement repose sur {{expected}}.",
    },
    missingChordTone: {
      title: "Accord incomplet",
      message: "Aucune voix n’a le {{expected}}, nécessaire à cet accord.",
    },
    wrongProgression: {
      title: "Enchaînement fautif",
      message: "L’accord {{chord}} ne convient pas ici.",
    },
    parallelFifths: {
      title: "Quintes consécutives",
      message:
        "{{voices}} vont d’une quinte juste ({{firstChord}}) à une autre ({{chord}}) : les deux lignes se confondent.",
    },
    parallelOctaves: {
      title: "Octaves consécutives",
      message:
        "{{voices}} vont ensemble de {{firstNote}} à {{lastNote}} : on n’entend plus que trois voix.",
    },
    wrongDoubling: {
      title: "Mauvaise doublure",
      message: "{{voices}} doublent le {{firstNote}}.",
    },
    voiceRange: {
      title: "Hors tessiture",
      message: "{{voices}} a un {{firstPitch}}, hors de sa tessiture ({{lowest}} à {{highest}}).",
    },
    voiceCrossing: {
      title: "Croisement",
      message: "{{firstVoice}} ({{firstPitch}}) passe sous {{lastVoice}} ({{lastPitch}}).",
    },
    voiceSpacing: {
      title: "Écart trop grand",
      message:
        "{{firstVoice}} ({{firstPitch}}) et {{lastVoice}} ({{lastPitch}}) laissent un vide dans l’accord.",
    },
    directFifths: {
      title: "Quinte directe",
      message:
        "{{voices}} arrivent sur une quinte juste ({{chord}}) par mouvement direct. Amenez-la par mouvement contraire.",
    },
    directOctaves: {
      title: "Octave directe",
      message:
        "{{voices}} arrivent sur l’octave de {{lastNote}} par mouvement direct, avec un saut au soprano.",
    },
    unresolvedLeadingTone: {
      title: "Sensible non résolue",
      message:
        "{{voices}} mène la sensible {{firstPitch}} à {{lastPitch}}. Elle doit monter d’un demi-ton sur {{expected}}.",
    },
    unresolvedSeventh: {
      title: "Septième non résolue",
      message:
        "{{voices}} mène la septième {{firstPitch}} à {{lastPitch}}. Elle doit descendre par mouvement conjoint.",
    },
    augmentedSixthResolution: {
      title: "Sixte augmentée non résolue",
      message:
        "{{voices}} mène {{firstPitch}} à {{lastPitch}}. Cette note doit rejoindre {{expected}} par demi-ton.",
    },
    augmentedInterval: {
      title: "Intervalle augmenté",
      message:
        "{{voices}} va de {{firstPitch}} à {{lastPitch}}, un intervalle augmenté difficile à chanter.",
    },
    excessiveLeap: {
      title: "Saut trop grand",
      message:
        "{{voices}} saute de {{firstPitch}} à {{lastPitch}}. Évitez la septième et tout saut supérieur à l’octave.",
    },
    falseRelation: {
      title: "Fausse relation",
      message:
        "{{firstVoice}} a un {{firstNote}}, puis {{lastVoice}} un {{lastNote}}. Gardez le chromatisme dans la même voix.",
    },
    cadentialSixFour: {
      title: "Quarte et sixte de cadence",
      message: "La quarte et sixte de cadence est mal employée.",
    },
    voiceOverlap: {
      title: "Chevauchement",
      message:
        "{{voices}} se chevauchent entre {{firstChord}} et {{chord}} : une voix dépasse la note précédente de l’autre.",
    },
    unequalFifths: {
      title: "Quintes inégales",
      message:
        "{{voices}} vont d’une quinte diminuée ({{firstChord}}) à une quinte juste ({{chord}}).",
    },
    unusualDoubling: {
      title: "Doublure inhabituelle",
      message: "{{voices}} doublent le {{firstNote}}. Une autre doublure serait plus stable.",
    },
  },
  reasons: {
    leadingTone: "C’est la sensible, qu’une seule voix peut résoudre.",
    seventh: "C’est la septième, qu’une seule voix peut résoudre.",
    augmentedSixth: "Il appartient à la sixte augmentée, dont on ne double pas les notes.",
    fourth: "C’est la quarte de l’accord, qu’une seule voix peut résoudre.",
    unresolvedFourth:
      "{{firstVoice}} mène la quarte, {{firstPitch}}, à {{lastPitch}} au lieu de descendre d’un degré.",
    unresolvedSixth:
      "{{firstVoice}} mène la sixte, {{firstPitch}}, à {{lastPitch}} au lieu d’un mouvement conjoint.",
    weakBeat: "L’accord {{chord}} doit tomber sur un temps fort.",
    noDominant: "L’accord {{chord}} doit être suivi de la dominante.",
    retrogression: "La dominante ne revient ni sur II, ni sur IV à l’état fondamental.",
    repetition: "C’est la troisième fois de suite : changez d’harmonie.",
    ending: "Terminez par V puis I, tous deux à l’état fondamental.",
    sixFour: "Cette quarte et sixte demande une basse de passage ou tenue.",
  },
};
