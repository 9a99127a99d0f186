export interface MidiDevice {
  readonly id: string;
  readonly name: string;
}

export interface MidiPacket {
  /** MIDI 1.0 bytes, which can start or end in the middle of a message. */
  readonly bytes: readonly number[];
  /** On a monotonic clock. */
  readonly timestampMs: number;
}

export interface MidiInput {
  listDevices(): readonly MidiDevice[];
  /** Calls `listener` whenever a device is connected or disconnected. */
  subscribeToDevices(listener: () => void): () => void;
  /** Forwards the packets of one device until the returned function is called. */
  openDevice(
    deviceId: string,
    listener: { onPacket(packet: MidiPacket): void; onError(): void },
  ): () => void;
}
