import { createChord } from "./chord";
import { formatFigures } from "./figuredBass";
import { getKeyFifths, parseKey } from "./key";

it.each([
  ["standard", "I", "C", ""],
  ["standard", "V", "a", "#"],
  ["standard", "V7", "c", "7 n"],
  ["standard", "viio6", "a", "#6"],
  ["standard", "V43", "a", "#6 4 3"],
  ["standard", "Ger65", "C", "#6 b5"],
  ["french", "I", "C", "5"],
  ["french", "V7", "a", "7 +"],
  ["french", "V65", "C", "6 5/"],
  ["french", "V42", "a", "+4"],
  ["french", "viio6", "a", "+6 3"],
  ["french", "viio7", "a", "7/"],
])("writes the %s figures of %s in %s as %p", (convention, label, keyName, expectedFigures) => {
  const key = parseKey(keyName);

  expect(formatFigures(createChord(label, key), getKeyFifths(key), convention)).toBe(
    expectedFigures,
  );
});
