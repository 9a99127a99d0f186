export const quiz = {
  position: "Question {{number}} of {{total}}",
  previous: "Previous question",
  next: "Next",
  replay: "Hear it again",
  answerWith: "Way of answering",
  byName: "Name it",
  byNotes: "Play it",
  byNotesOrVoice: "Play or sing it",
  reference: "Ref. {{note}}",
  hearResponse: "Hear my answer",
  clearResponse: "Clear my answer",
  noAnswer: "No answer",
  sharpBy_one: "{{notes}}, {{count}} cent sharp",
  sharpBy_other: "{{notes}}, {{count}} cents sharp",
  flatBy_one: "{{notes}}, {{count}} cent flat",
  flatBy_other: "{{notes}}, {{count}} cents flat",
  expected: "Right answer",
  answered: "Answer given",
  expectedMessage: "Right answer: {{answer}}",
  hearBoth: "Hear both",
  bar: "Bar {{number}}",
  keys: {
    major: "{{note}} major",
    minor: "{{note}} minor",
  },
  keyHint: "Find the dominant chord: its third, {{note}}, is the leading note of the key.",
  phraseEndHint: "A phrase ends at its cadence, where the melody and the bass come to rest.",
  outOfTuneHint: "The right note, but more than 25 cents from its pitch.",
  questions: {
    cadence: "Which cadence ends in bar {{lastBar}}?",
    firstCadence: "Which cadence ends the first phrase?",
    key: "In which key is the cadence in bar {{lastBar}}?",
    phraseEnd: "In which bar does the first phrase end?",
    phraseFunction: "What is the function of bars {{firstBar}}–{{lastBar}}?",
    form: "What is the form of the whole theme?",
    note: "Which note is highlighted?",
    melodyNote: "Sing or play the highlighted note.",
    voicing: "Play the highlighted chord at its written pitch.",
    interval: "Which interval do you hear?",
    chord: "Which chord do you hear?",
    secondNote: "Sing or play the second note.",
  },
  rules: {
    wrongCadence: "Cadence misnamed",
    wrongKey: "Key misnamed",
    wrongForm: "Form misread",
    wrongNote: "Note misread",
    wrongInterval: "Interval misheard",
    wrongChord: "Chord misheard",
    outOfTune: "Out of tune",
    unanswered: "Question left out",
  },
  terms: {
    perfectAuthentic: {
      name: "Perfect authentic",
      hint: "V moves to I, both in root position, and the melody ends on the tonic.",
    },
    imperfectAuthentic: {
      name: "Imperfect authentic",
      hint: "V moves to I, but an inverted chord keeps the close light.",
    },
    authentic: {
      name: "Authentic",
      hint: "The bass goes from the dominant to the tonic: V–I.",
    },
    half: {
      name: "Half cadence",
      hint: "The phrase stops on V and waits for an answer.",
    },
    deceptive: {
      name: "Deceptive",
      hint: "V promises the tonic, but the bass rises a step to the sixth degree.",
    },
    plagal: {
      name: "Plagal",
      hint: "IV moves to I, with no leading note.",
    },
    parallelPeriod: {
      name: "Parallel period",
      hint: "Both phrases begin alike, and the second has the stronger cadence.",
    },
    contrastingPeriod: {
      name: "Contrasting period",
      hint: "The second phrase begins with a new idea, and has the stronger cadence.",
    },
    repeatedPhrase: {
      name: "Repeated phrase",
      hint: "The same phrase comes twice, with the same cadence.",
    },
    sentence: {
      name: "Sentence",
      hint: "An idea is stated and repeated, then broken up on the way to one cadence.",
    },
    basicIdea: {
      name: "Basic idea",
      hint: "The opening bars state the theme’s main material.",
    },
    repetition: {
      name: "Repetition",
      hint: "The basic idea returns at once, unchanged or adapted to another chord.",
    },
    contrastingIdea: {
      name: "Contrasting idea",
      hint: "New material follows the basic idea and leads to a weak cadence.",
    },
    continuation: {
      name: "Continuation",
      hint: "The idea is developed and the harmony moves faster, towards the cadence.",
    },
    consequent: {
      name: "Consequent",
      hint: "After a weak cadence the opening returns, and this time it closes.",
    },
    minorSecond: {
      name: "Minor 2nd",
      hint: "One semitone: the leading note to the tonic.",
    },
    majorSecond: {
      name: "Major 2nd",
      hint: "A whole tone: the first step of a scale.",
    },
    minorThird: {
      name: "Minor 3rd",
      hint: "Three semitones: the lower third of a minor triad.",
    },
    majorThird: {
      name: "Major 3rd",
      hint: "Two whole tones: the lower third of a major triad.",
    },
    perfectFourth: {
      name: "Perfect 4th",
      hint: "Five semitones: from the dominant up to the tonic.",
    },
    tritone: {
      name: "Tritone",
      hint: "Three whole tones: unstable, a semitone short of a fifth.",
    },
    perfectFifth: {
      name: "Perfect 5th",
      hint: "Seven semitones: the open frame of a triad.",
    },
    minorSixth: {
      name: "Minor 6th",
      hint: "A semitone wider than a fifth, and leaning back to it.",
    },
    majorSixth: {
      name: "Major 6th",
      hint: "A whole tone wider than a fifth.",
    },
    minorSeventh: {
      name: "Minor 7th",
      hint: "A whole tone short of an octave: the frame of a dominant seventh.",
    },
    majorSeventh: {
      name: "Major 7th",
      hint: "A semitone short of an octave, and pulling towards it.",
    },
    octave: {
      name: "Octave",
      hint: "The same note in two registers.",
    },
    majorTriad: {
      name: "Major",
      hint: "A major third and a perfect fifth above the bass.",
    },
    majorTriad6: {
      name: "Major, 1st inversion",
      hint: "A minor third and a minor sixth above the bass; the root is on top.",
    },
    majorTriad64: {
      name: "Major, 2nd inversion",
      hint: "A fourth and a major sixth above the bass; the root is in the middle.",
    },
    minorTriad: {
      name: "Minor",
      hint: "A minor third and a perfect fifth above the bass.",
    },
    minorTriad6: {
      name: "Minor, 1st inversion",
      hint: "A major third and a major sixth above the bass; the root is on top.",
    },
    minorTriad64: {
      name: "Minor, 2nd inversion",
      hint: "A fourth and a minor sixth above the bass; the root is in the middle.",
    },
    diminishedTriad: {
      name: "Diminished",
      hint: "Two minor thirds, framed by a tritone.",
    },
    augmentedTriad: {
      name: "Augmented",
      hint: "Two major thirds, with no perfect fifth to rest on.",
    },
    dominant7: {
      name: "Dominant 7th",
      hint: "A major triad with a minor seventh.",
    },
    dominant65: {
      name: "Dominant 6/5",
      hint: "The leading note is in the bass, and the whole tone on top.",
    },
    dominant43: {
      name: "Dominant 4/3",
      hint: "The fifth is in the bass, and the whole tone in the middle.",
    },
    dominant42: {
      name: "Dominant 4/2",
      hint: "The seventh is in the bass, a whole tone under the root.",
    },
    major7: {
      name: "Major 7th",
      hint: "A major triad with a major seventh, and no tritone.",
    },
    minor7: {
      name: "Minor 7th",
      hint: "A minor triad with a minor seventh, and no tritone.",
    },
    halfDiminished7: {
      name: "Half-diminished 7th",
      hint: "A diminished triad with a major third on top.",
    },
    diminished7: {
      name: "Diminished 7th",
      hint: "Three minor thirds, which make two tritones.",
    },
  },
} as const;
