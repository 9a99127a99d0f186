export const NOTE_SOURCES = ["keys", "midi", "piano", "voice"] as const;

/** A note or chord that the student played or sang. */
export interface PlayedResponse {
  readonly source: (typeof NOTE_SOURCES)[number];
  readonly midiNumbers: readonly number[];
  /** For a sung note: its distance from `midiNumbers[0]`; positive is sharp. */
  readonly centsOffset?: number;
}
