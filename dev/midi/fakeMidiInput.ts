import type { MidiDevice, MidiInput, MidiPacket } from "@/services/device/midi/types";

const DEVICE: MidiDevice = { id: "preview", name: "Preview keyboard" };
const NOTE_ON = 0x90;
const VELOCITY = 80;

/** A keyboard that code can plug in, play and unplug. */
export class FakeMidiInput implements MidiInput {
  private isPlugged = false;
  private readonly deviceListeners = new Set<() => void>();
  private readonly packetListeners = new Set<(packet: MidiPacket) => void>();

  listDevices(): readonly MidiDevice[] {
    return this.isPlugged ? [DEVICE] : [];
  }

  subscribeToDevices(listener: () => void): () => void {
    this.deviceListeners.add(listener);
    return () => this.deviceListeners.delete(listener);
  }

  openDevice(_: string, { onPacket }: { onPacket(packet: MidiPacket): void }): () => void {
    this.packetListeners.add(onPacket);
    return () => this.packetListeners.delete(onPacket);
  }

  setPlugged(isPlugged: boolean): void {
    this.isPlugged = isPlugged;
    this.deviceListeners.forEach((listener) => listener());
  }

  /** Strikes `midiNumbers` together and releases them, with running status. */
  playChord(midiNumbers: readonly number[]): void {
    const encodeNotes = (velocity: number): number[] =>
      midiNumbers.flatMap((midiNumber) => [midiNumber, velocity]);
    const packet = {
      bytes: [NOTE_ON, ...encodeNotes(VELOCITY), ...encodeNotes(0)],
      timestampMs: performance.now(),
    };
    if (this.isPlugged) {
      this.packetListeners.forEach((listener) => listener(packet));
    }
  }
}
