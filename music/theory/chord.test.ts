import { createChord, findChord } from "./chord";
import { parseKey } from "./key";
import { formatPitchClass } from "./pitch";

it.each([
  ["V7", "a", "E G# B D"],
  ["viio7", "c", "B D F Ab"],
  ["VII7", "c", "Bb D F Ab"],
  ["IV7", "C", "F A C E"],
  ["bVII7", "C", "Bb D F Ab"],
  ["viio7/ii", "Eb", "E G Bb Db"],
  ["V42/IV", "G", "G B D F"],
  ["N6", "e", "F A C"],
  ["Ger65", "d", "G# Bb D F"],
])("spells %s in %s as %s", (label, keyName, expectedTones) => {
  const { tones } = createChord(label, parseKey(keyName));

  expect(tones.map(formatPitchClass).join(" ")).toBe(expectedTones);
});

it.each(["", "VIII", "V9", "Vi", "V/", "It42"])("finds no chord for the label %p", (label) => {
  expect(findChord(label, parseKey("C"))).toBeUndefined();
});
