import type * as en from "../en";
import type { Translation } from "../translation";

export const quiz: Translation<typeof en.quiz> = {
  position: "Question {{number}} sur {{total}}",
  previous: "Question précédente",
  next: "Suivante",
  replay: "Réécouter",
  answerWith: "Façon de répondre",
  byName: "Nommer",
  byNotes: "Jouer",
  byNotesOrVoice: "Jouer ou chanter",
  reference: "Réf. {{note}}",
  hearResponse: "Écouter ma réponse",
  clearResponse: "Effacer ma réponse",
  noAnswer: "Pas de réponse",
  sharpBy_one: "{{notes}}, +{{count}} cent",
  sharpBy_other: "{{notes}}, +{{count}} cents",
  flatBy_one: "{{notes}}, −{{count}} cent",
  flatBy_other: "{{notes}}, −{{count}} cents",
  expected: "Bonne réponse",
  answered: "Réponse donnée",
  expectedMessage: "Bonne réponse : {{answer}}",
  hearBoth: "Écouter les deux",
  bar: "Mesure {{number}}",
  keys: {
    major: "{{note}} majeur",
    minor: "{{note}} mineur",
  },
  keyHint: "Cherchez l’accord de dominante : sa tierce, {{note}}, est la sensible du ton.",
  phraseEndHint: "Une phrase finit à sa cadence, là où le chant et la basse se posent.",
  outOfTuneHint: "La bonne note, mais à plus de 25 cents de sa hauteur.",
  questions: {
    cadence: "Quelle cadence s’achève mesure {{lastBar}} ?",
    firstCadence: "Quelle cadence termine la première phrase ?",
    key: "Dans quel ton est la cadence de la mesure {{lastBar}} ?",
    phraseEnd: "À quelle mesure finit la première phrase ?",
    phraseFunction: "Quel est le rôle des mesures {{firstBar}} à {{lastBar}} ?",
    form: "Quelle est la forme du thème entier ?",
    note: "Quelle est la note surlignée ?",
    melodyNote: "Chantez ou jouez la note surlignée.",
    voicing: "Jouez l’accord surligné à sa hauteur réelle.",
    interval: "Quel intervalle entendez-vous ?",
    chord: "Quel accord entendez-vous ?",
    secondNote: "Chantez ou jouez la seconde note.",
  },
  rules: {
    wrongCadence: "Cadence mal nommée",
    wrongKey: "Ton mal reconnu",
    wrongForm: "Forme mal analysée",
    wrongNote: "Note mal lue",
    wrongInterval: "Intervalle mal reconnu",
    wrongChord: "Accord mal reconnu",
    outOfTune: "Justesse",
    unanswered: "Question sans réponse",
  },
  terms: {
    perfectAuthentic: {
      name: "Cadence parfaite",
      hint: "V va sur I, tous deux à l’état fondamental.",
    },
    imperfectAuthentic: {
      name: "Cadence imparfaite",
      hint: "V va sur I, mais un renversement allège la conclusion.",
    },
    authentic: {
      name: "Cadence parfaite",
      hint: "La basse va de la dominante à la tonique : V–I.",
    },
    half: {
      name: "Demi-cadence",
      hint: "La phrase s’arrête sur V et attend une réponse.",
    },
    deceptive: {
      name: "Cadence rompue",
      hint: "V annonce la tonique, mais la basse monte au sixième degré.",
    },
    plagal: {
      name: "Cadence plagale",
      hint: "IV va sur I, sans sensible.",
    },
    parallelPeriod: {
      name: "Période parallèle",
      hint: "Les deux phrases commencent de même, et la seconde conclut plus fermement.",
    },
    contrastingPeriod: {
      name: "Période contrastée",
      hint: "La seconde phrase commence par une idée nouvelle et conclut plus fermement.",
    },
    repeatedPhrase: {
      name: "Phrase répétée",
      hint: "La même phrase revient, avec la même cadence.",
    },
    sentence: {
      name: "Phrase à développement",
      hint: "Une idée est exposée, répétée, puis fragmentée jusqu’à une seule cadence.",
    },
    basicIdea: {
      name: "Idée de base",
      hint: "Les premières mesures exposent le matériau du thème.",
    },
    repetition: {
      name: "Répétition",
      hint: "L’idée de base revient aussitôt, telle quelle ou adaptée à un autre accord.",
    },
    contrastingIdea: {
      name: "Idée contrastante",
      hint: "Un matériau nouveau suit l’idée de base et mène à une cadence suspensive.",
    },
    continuation: {
      name: "Continuation",
      hint: "L’idée est développée et l’harmonie s’accélère vers la cadence.",
    },
    consequent: {
      name: "Conséquent",
      hint: "Après une cadence suspensive, le début revient et conclut cette fois.",
    },
    minorSecond: {
      name: "Seconde mineure",
      hint: "Un demi-ton : de la sensible à la tonique.",
    },
    majorSecond: {
      name: "Seconde majeure",
      hint: "Un ton : le premier pas de la gamme.",
    },
    minorThird: {
      name: "Tierce mineure",
      hint: "Un ton et demi : la première tierce de l’accord mineur.",
    },
    majorThird: {
      name: "Tierce majeure",
      hint: "Deux tons : la première tierce de l’accord majeur.",
    },
    perfectFourth: {
      name: "Quarte juste",
      hint: "Deux tons et demi : de la dominante à la tonique supérieure.",
    },
    tritone: {
      name: "Triton",
      hint: "Trois tons : instable, un demi-ton sous la quinte.",
    },
    perfectFifth: {
      name: "Quinte juste",
      hint: "Trois tons et demi : le cadre de l’accord parfait.",
    },
    minorSixth: {
      name: "Sixte mineure",
      hint: "Un demi-ton de plus que la quinte, vers laquelle elle penche.",
    },
    majorSixth: {
      name: "Sixte majeure",
      hint: "Un ton de plus que la quinte.",
    },
    minorSeventh: {
      name: "Septième mineure",
      hint: "Un ton de moins que l’octave : le cadre de la septième de dominante.",
    },
    majorSeventh: {
      name: "Septième majeure",
      hint: "Un demi-ton de moins que l’octave, qui l’attire.",
    },
    octave: {
      name: "Octave",
      hint: "La même note dans deux registres.",
    },
    majorTriad: {
      name: "Majeur",
      hint: "Tierce majeure et quinte juste sur la basse.",
    },
    majorTriad6: {
      name: "Majeur, 1er renversement",
      hint: "Tierce et sixte mineures sur la basse ; la fondamentale est en haut.",
    },
    majorTriad64: {
      name: "Majeur, 2e renversement",
      hint: "Quarte et sixte majeure sur la basse ; la fondamentale est au milieu.",
    },
    minorTriad: {
      name: "Mineur",
      hint: "Tierce mineure et quinte juste sur la basse.",
    },
    minorTriad6: {
      name: "Mineur, 1er renversement",
      hint: "Tierce et sixte majeures sur la basse ; la fondamentale est en haut.",
    },
    minorTriad64: {
      name: "Mineur, 2e renversement",
      hint: "Quarte et sixte mineure sur la basse ; la fondamentale est au milieu.",
    },
    diminishedTriad: {
      name: "Diminué",
      hint: "Deux tierces mineures dans une quinte diminuée.",
    },
    augmentedTriad: {
      name: "Augmenté",
      hint: "Deux tierces majeures, sans l’appui d’une quinte juste.",
    },
    dominant7: {
      name: "7e de dominante",
      hint: "Un accord majeur avec une septième mineure.",
    },
    dominant65: {
      name: "Quinte diminuée et sixte",
      hint: "La sensible est à la basse, et la seconde en haut.",
    },
    dominant43: {
      name: "Sixte sensible",
      hint: "La quinte est à la basse, et la seconde au milieu.",
    },
    dominant42: {
      name: "Accord de triton",
      hint: "La septième est à la basse, un ton sous la fondamentale.",
    },
    major7: {
      name: "7e majeure",
      hint: "Un accord majeur avec une septième majeure, sans triton.",
    },
    minor7: {
      name: "7e mineure",
      hint: "Un accord mineur avec une septième mineure, sans triton.",
    },
    halfDiminished7: {
      name: "7e demi-diminuée",
      hint: "Un accord diminué surmonté d’une tierce majeure.",
    },
    diminished7: {
      name: "7e diminuée",
      hint: "Trois tierces mineures, qui forment deux quintes diminuées.",
    },
  },
};
