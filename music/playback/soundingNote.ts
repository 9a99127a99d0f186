export const DEFAULT_VELOCITY = 80;

export interface SoundingNote {
  readonly midiNumber: number;
  readonly startSec: number;
  readonly durationSec: number;
  /** As in MIDI, from 1 to 127. */
  readonly velocity: number;
}

/** Returns `chords` played one after another; an empty chord is a rest. */
export function sequenceChords(
  chords: readonly (readonly number[])[],
  durationSec: number,
): SoundingNote[] {
  return chords.flatMap((midiNumbers, index) =>
    midiNumbers.map((midiNumber) => ({
      midiNumber,
      startSec: index * durationSec,
      durationSec,
      velocity: DEFAULT_VELOCITY,
    })),
  );
}

export function getEndSec(notes: readonly SoundingNote[]): number {
  return notes.reduce((endSec, note) => Math.max(endSec, note.startSec + note.durationSec), 0);
}
