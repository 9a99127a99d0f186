import fc from "fast-check";

import { ChordCollector } from "./chordCollector";

jest.useFakeTimers();

/** Delivers all `packets` at once, stamped `spacingMs` apart. */
function collectChords(packets, spacingMs = 1) {
  const chords = [];
  const collector = new ChordCollector((chord) => chords.push(chord));
  packets.forEach((bytes, index) => collector.processPacket(bytes, index * spacingMs));
  jest.runAllTimers();
  return chords;
}

it.each([
  ["running status", [[0x90, 64, 90, 60, 90]]],
  ["a release sent as velocity 0", [[0x90, 60, 90, 62, 0, 64, 90]]],
  ["clock bytes inside a message", [[0x93, 0xf8, 60, 0xfe, 90, 64, 0xf8, 90]]],
  ["a system exclusive message", [[0x90, 60, 90, 0xf0, 1, 2, 3, 0xf7, 0x90, 64, 90]]],
  ["a pedal and a program change", [[0x90, 60, 90, 0xb0, 64, 127, 0xc0, 5, 0x90, 64, 90]]],
  ["messages split across packets", [[0x90], [60], [90, 64], [90]]],
])("reads the same two keys despite %s", (_, packets) => {
  expect(collectChords(packets)).toEqual([[60, 64]]);
});

it.each([
  [25, [[60, 62, 64]]],
  [100, [[60], [62], [64]]],
])("groups held keys struck %i ms apart as %j", (spacingMs, expectedChords) => {
  const packets = [60, 62, 64].map((midiNumber) => [0x90, midiNumber, 90]);

  expect(collectChords(packets, spacingMs)).toEqual(expectedChords);
});

it("reads only valid MIDI numbers from random bytes", () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(255), { size: "medium" })), (packets) => {
      expect(
        collectChords(packets)
          .flat()
          .filter((midiNumber) => midiNumber > 127),
      ).toEqual([]);
    }),
  );
});
