// How an export records what MusicXML has no element for. Other programs ignore all of it.

/** A file whose only `<software>` is this one is native, and is read without clean-up. */
export const SOFTWARE_NAME = "Tierce";

/** The name of a `<miscellaneous-field>`. */
export const FIGURE_CONVENTION_FIELD = "tierce-figure-convention";

/** Targets of processing instructions. */
export const INSTRUCTIONS = {
  /** In an annotation's element: its index in the measure, and its kind. */
  annotation: "tierce-annotation",
  /** In a `<measure>`: the number of voices of each staff, empty ones included. */
  voiceCounts: "tierce-voice-counts",
  /** In a `<measure>`: the `reversedVoiceIndices` of each staff, as in `0,1;`. */
  reversedVoices: "tierce-reversed-voices",
  /** In the last `<barline>`: the final barline was chosen, and is not just the default. */
  explicitBarline: "tierce-explicit-barline",
} as const;

/** An export numbers the voices of a part 1 to 4 on its first staff, 5 to 8 on its second. */
export const VOICES_PER_STAFF = 4;
