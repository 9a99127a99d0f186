import { MidiParser } from "./midiParser";

/** The fingers of a chord land within this time; the notes of a fast scale are farther apart. */
const CHORD_WINDOW_MS = 70;

/** Groups the keys that are struck together. How long they are held does not matter. */
export class ChordCollector {
  private readonly parser = new MidiParser();
  private readonly midiNumbers = new Set<number>();
  private firstTimestampMs = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onChord: (midiNumbers: number[]) => void) {}

  /** `timestampMs` is the time of arrival on the native side; a busy app receives packets late. */
  processPacket(bytes: readonly number[], timestampMs: number): void {
    for (const midiNumber of this.parser.parseBytes(bytes)) {
      if (timestampMs - this.firstTimestampMs > CHORD_WINDOW_MS) {
        this.emitChord();
      }
      if (this.midiNumbers.size === 0) {
        this.firstTimestampMs = timestampMs;
        this.timer = setTimeout(() => this.emitChord(), CHORD_WINDOW_MS);
      }
      this.midiNumbers.add(midiNumber);
    }
  }

  discardChord(): void {
    clearTimeout(this.timer);
    this.midiNumbers.clear();
  }

  private emitChord(): void {
    const chord = [...this.midiNumbers].sort((first, second) => first - second);
    this.discardChord();
    if (chord.length > 0) {
      this.onChord(chord);
    }
  }
}
