import fc from "fast-check";

import { parseKey } from "./key";
import { formatPitch, getMidiNumber } from "./pitch";
import { spellMidiNumber } from "./spelling";

it.each([
  [68, "a", "G#4"],
  [68, "c", "Ab4"],
  [60, "c#", "B#3"],
  [59, "Gb", "Cb4"],
])("spells MIDI %i in %s as %s", (midiNumber, keyName, expectedName) => {
  expect(formatPitch(spellMidiNumber(midiNumber, parseKey(keyName)))).toBe(expectedName);
});

it("never changes the sounding pitch", () => {
  const keys = fc.constantFrom("C", "F#", "Cb", "d#", "bb", "Eb").map(parseKey);

  fc.assert(
    fc.property(fc.integer({ min: 0, max: 127 }), keys, (midiNumber, key) => {
      expect(getMidiNumber(spellMidiNumber(midiNumber, key))).toBe(midiNumber);
    }),
  );
});
