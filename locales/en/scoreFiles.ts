export const scoreFiles = {
  emptyScore: "Add at least one note",
  exportFailed: "The file could not be exported. Try again.",
  printFailed: "The score could not be printed. Try again.",
  readFailed: "The file could not be read. Try again.",
  refusedTitle: "File not imported",
  chooseAnotherFile: "Choose another file",
  omissionsTitle: "Before you import",
  omissionsHint: "Tierce will leave out the following. Your original file is not changed.",
  confirmImport: "Import the score",
  refusals: {
    fileTooLarge:
      "This file holds more than {{maxMegabytes}} MB of MusicXML. Export one movement at a time.",
    invalidArchive:
      "This compressed file is damaged or holds no MusicXML score. Export it again as MusicXML.",
    malformedXml:
      "This file is damaged: its XML is invalid at line {{lineNumber}}. Export it again.",
    notMusicXml:
      "This is not a MusicXML file. In your notation program, export the score as .musicxml or .mxl.",
    noMeasures: "This file has no measures.",
    tooManyMeasures:
      "This score has more than {{maxMeasureCount, number}} measures. Export one movement at a time.",
    tooManyStaves: "This score has more than {{maxStaffCount}} staves. Export fewer parts.",
    tooManyVoices: "Measure {{measureNumber}} has more than four voices on one staff.",
    measureTooLong: "Measure {{measureNumber}} is too long. Split it with barlines.",
    textTooLong: "Measure {{measureNumber}} has a text that is too long. Shorten it.",
    microtone: "Measure {{measureNumber}} has a microtone, which Tierce cannot write.",
    invalidValue: "Measure {{measureNumber}} is damaged: “{{elementName}}” is missing or invalid.",
  },
  omissions: {
    graceNotes: "Grace notes",
    unpitchedNotes: "Percussion notes, which become rests",
    ties: "Ties that do not reach the next note of their voice",
    ornaments: "Ornaments, tremolos, arpeggios and glissandos",
    lyrics: "Lyrics",
    jumps: "Da capo, segno, coda and extra repeats",
    transpositionChanges: "Changes of instrument transposition",
    clefs: "Unusual clefs, replaced with the same pitches",
    keySignatures: "Unusual key signatures, replaced with accidentals",
    timeSignatures: "Unusual time signatures, replaced with the same rhythm",
    octaveLines: "Octave lines, whose notes are written at pitch",
    slurs: "Slurs between voices or staves",
    hairpins: "Hairpins",
    pedalMarks: "Pedal marks",
    fingerings: "Fingerings, bowings and chord diagrams",
    otherMarks: "Other signs, such as breath marks or special noteheads",
  },
} as const;
