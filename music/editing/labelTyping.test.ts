import {
  appendChordToken,
  appendFigure,
  deleteLastReading,
  setNumeralKey,
  setNumeralParts,
} from "./labelTyping";

it.each([
  ["V7/ii", { figure: "65" }, "V65/ii"],
  ["viio6", { symbol: "V", sign: "" }, "V6"],
  ["vi=G:", { symbol: "ii" }, "vi=G:ii"],
])("changes %s by %j into %s", (label, changes, expectedLabel) => {
  expect(setNumeralParts(label, changes)).toBe(expectedLabel);
});

it.each([
  [false, "G:vi"],
  [true, "vi=G:"],
])("names a key with isPivot=%s", (isPivot, expectedLabel) => {
  expect(setNumeralKey("vi", "G", isPivot)).toBe(expectedLabel);
});

it.each([
  ["vi=G:ii", "vi=G:"],
  ["vi=G:", "vi"],
  ["vi", ""],
])("shortens %s to '%s'", (label, expectedLabel) => {
  expect(deleteLastReading(label)).toBe(expectedLabel);
});

it.each([
  ["+65/", "+6 5/"],
  ["7+", "7 +"],
])("stacks the figure keys %s as %s", (keys, expectedFigures) => {
  expect([...keys].reduce(appendFigure, "")).toBe(expectedFigures);
});

it("reads a note name after a slash as the bass", () => {
  expect(["C", "B", "b", "m", "7", "/", "F"].reduce(appendChordToken, "")).toBe("Bbm7/F");
});
