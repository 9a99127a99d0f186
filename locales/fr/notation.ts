import type * as en from "../en";
import type { Translation } from "../translation";

export const notation: Translation<typeof en.notation> = {
  voices: {
    soprano: "Soprano",
    alto: "Alto",
    tenor: "Ténor",
    bass: "Basse",
  },
  shortVoices: {
    soprano: "Sop.",
    alto: "Alto",
    tenor: "Ténor",
    bass: "Basse",
  },
  voiceSelector: "Voix",
  numberedVoice: "Voix {{number}}",
  lockedVoice: "{{voice}}, partie donnée",
  piano: "Clavier de piano",
  barAndBeat: "Mesure {{bar}}, temps {{beat}}",
  flat: "Bémol",
  natural: "Bécarre",
  sharp: "Dièse",
  undo: "Annuler",
  redo: "Rétablir",
  previous: "Note précédente",
  next: "Note suivante",
  delete: "Effacer la note",
};
