// How an export records what MusicXML has no element for. Other programs ignore all of it.

/** A `<miscellaneous-field>`. Its presence marks a native file, which is read without clean-up. */
export const FIGURE_CONVENTION_FIELD = "tierce-figure-convention";

/** Targets of processing instructions. */
export const INSTRUCTIONS = {
  /** In an annotation's element: its index in the measure, and its kind. */
  annotation: "tierce-annotation",
  /** In a `<measure>`: the number of voices of each staff, empty ones included. */
  voiceCounts: "tierce-voice-counts",
  /** In the last `<barline>`: the final barline was chosen, and is not just the default. */
  explicitBarline: "tierce-explicit-barline",
} as const;

export const VOICES_PER_STAFF = 4;

/** Numbers the voices of a part 1 to 4, 5 to 8 and so on by staff; further voices follow those. */
export function getVoiceNumber(voiceIndex: number, staffIndex: number, staffCount: number): number {
  const blockIndex = Math.floor(voiceIndex / VOICES_PER_STAFF) * staffCount + staffIndex;
  return blockIndex * VOICES_PER_STAFF + (voiceIndex % VOICES_PER_STAFF) + 1;
}

/** The inverse of `getVoiceNumber`. */
export function getVoiceIndex(voiceNumber: number, staffCount: number): number {
  const blockIndex = Math.floor((voiceNumber - 1) / (VOICES_PER_STAFF * staffCount));
  return blockIndex * VOICES_PER_STAFF + ((voiceNumber - 1) % VOICES_PER_STAFF);
}
