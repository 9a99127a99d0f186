export const harmony = {
  advice: "Advice, not counted",
  voicePair: "{{first}} and {{second}}",
  voices: {
    soprano: "the soprano",
    alto: "the alto",
    tenor: "the tenor",
    bass: "the bass",
  },
  rules: {
    missingNote: {
      title: "Missing note",
      message: "{{voices}} has no note in this chord.",
    },
    alteredGivenVoice: {
      title: "Given note changed",
      message: "{{voices}} must keep its given note, {{firstPitch}}.",
    },
    wrongSpelling: {
      title: "Wrong spelling",
      message: "{{voices}} has {{firstNote}}. In this chord that sound is written {{expected}}.",
    },
    wrongChordTone: {
      title: "Note outside the chord",
      message: "{{voices}} has {{firstPitch}}, which does not belong to this chord.",
    },
    wrongInversion: {
      title: "Wrong inversion",
      message: "The bass has {{firstNote}}, but this inversion stands on {{expected}}.",
    },
    missingChordTone: {
      title: "Incomplete chord",
      message: "No voice has {{expected}}, which this chord needs.",
    },
    wrongProgression: {
      title: "Weak progression",
      message: "The chord {{chord}} does not fit here.",
    },
    parallelFifths: {
      title: "Parallel fifths",
      message:
        "{{voices}} move from one perfect fifth ({{firstChord}}) to another ({{chord}}), so the two lines merge.",
    },
    parallelOctaves: {
      title: "Parallel octaves",
      message:
        "{{voices}} both move from {{firstNote}} to {{lastNote}}, so four voices sound like three.",
    },
    wrongDoubling: {
      title: "Wrong doubling",
      message: "{{voices}} double {{firstNote}}.",
    },
    voiceRange: {
      title: "Out of range",
      message: "{{voices}} has {{firstPitch}}, outside its range of {{lowest}} to {{highest}}.",
    },
    voiceCrossing: {
      title: "Crossed voices",
      message: "{{firstVoice}} ({{firstPitch}}) sounds below {{lastVoice}} ({{lastPitch}}).",
    },
    voiceSpacing: {
      title: "Voices too far apart",
      message:
        "{{firstVoice}} ({{firstPitch}}) and {{lastVoice}} ({{lastPitch}}) leave a gap in the chord.",
    },
    directFifths: {
      title: "Direct fifth",
      message:
        "{{voices}} reach a perfect fifth ({{chord}}) in the same direction. Approach it in contrary motion.",
    },
    directOctaves: {
      title: "Direct octave",
      message:
        "{{voices}} reach an octave on {{lastNote}} in the same direction, and the soprano leaps.",
    },
    unresolvedLeadingTone: {
      title: "Unresolved leading note",
      message:
        "{{voices}} takes the leading note {{firstPitch}} to {{lastPitch}}. It should rise a semitone to {{expected}}.",
    },
    unresolvedSeventh: {
      title: "Unresolved seventh",
      message:
        "{{voices}} takes the seventh {{firstPitch}} to {{lastPitch}}. It should fall by step.",
    },
    augmentedSixthResolution: {
      title: "Unresolved augmented sixth",
      message:
        "{{voices}} takes {{firstPitch}} to {{lastPitch}}. It should move a semitone to {{expected}}.",
    },
    augmentedInterval: {
      title: "Augmented interval",
      message:
        "{{voices}} moves from {{firstPitch}} to {{lastPitch}}, an augmented interval that is hard to sing.",
    },
    excessiveLeap: {
      title: "Leap too wide",
      message:
        "{{voices}} leaps from {{firstPitch}} to {{lastPitch}}. Avoid sevenths and anything beyond an octave.",
    },
    falseRelation: {
      title: "False relation",
      message:
        "{{firstVoice}} has {{firstNote}}, then {{lastVoice}} has {{lastNote}}. Keep the chromatic step in one voice.",
    },
    cadentialSixFour: {
      title: "Cadential six-four",
      message: "The cadential six-four is not handled correctly.",
    },
    voiceOverlap: {
      title: "Overlapping voices",
      message:
        "{{voices}} overlap between {{firstChord}} and {{chord}}: one passes the other’s previous note.",
    },
    unequalFifths: {
      title: "Unequal fifths",
      message:
        "{{voices}} move from a diminished fifth ({{firstChord}}) to a perfect one ({{chord}}).",
    },
    unusualDoubling: {
      title: "Unusual doubling",
      message: "{{voices}} double {{firstNote}}. Another doubling would sound steadier.",
    },
  },
  reasons: {
    leadingTone: "It is the leading note, which only one voice can resolve.",
    seventh: "It is the seventh, which only one voice can resolve.",
    augmentedSixth: "It belongs to the augmented sixth, whose notes are never doubled.",
    fourth: "It is the fourth of the six-four, which only one voice can resolve.",
    unresolvedFourth:
      "{{firstVoice}} takes its fourth, {{firstPitch}}, to {{lastPitch}} instead of down a step.",
    unresolvedSixth:
      "{{firstVoice}} takes its sixth, {{firstPitch}}, to {{lastPitch}} instead of moving by step.",
    weakBeat: "The chord {{chord}} belongs on a strong beat.",
    noDominant: "V or V7 must follow the chord {{chord}}.",
    retrogression: "A dominant chord does not go back to ii or to root-position IV.",
    repetition: "It is the third time in a row: change the harmony.",
    ending: "End with V or V7, then I, both in root position.",
    sixFour: "This six-four needs a bass that passes by step or stays still.",
  },
} as const;
