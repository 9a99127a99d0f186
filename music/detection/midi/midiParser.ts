const FIRST_STATUS_BYTE = 0x80;
const FIRST_REAL_TIME_BYTE = 0xf8;
const MESSAGE_TYPE_MASK = 0xf0;
const NOTE_ON = 0x90;

/** Reads the key presses of a MIDI 1.0 byte stream, in packets split at any point. */
export class MidiParser {
  /** Stays in force for the following messages ("running status"). */
  private status = 0;
  private pendingMidiNumber: number | undefined;

  /** Returns the MIDI numbers of the note-on messages that `bytes` completes. */
  parseBytes(bytes: readonly number[]): number[] {
    const midiNumbers: number[] = [];
    // A real-time byte, such as the clock, can interrupt any message.
    for (const byte of bytes.filter((value) => value < FIRST_REAL_TIME_BYTE)) {
      if (byte >= FIRST_STATUS_BYTE) {
        this.status = byte;
        this.pendingMidiNumber = undefined;
      } else if ((this.status & MESSAGE_TYPE_MASK) !== NOTE_ON) {
        continue;
      } else if (this.pendingMidiNumber === undefined) {
        this.pendingMidiNumber = byte;
      } else {
        // Velocity 0 is a release.
        if (byte > 0) {
          midiNumbers.push(this.pendingMidiNumber);
        }
        this.pendingMidiNumber = undefined;
      }
    }
    return midiNumbers;
  }
}
