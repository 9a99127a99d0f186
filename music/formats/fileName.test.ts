import { createFileName } from "./fileName";

it.each([
  ['<b>Chœur & "fa♯"', "b Chœur & fa♯.mid"],
  ["../../Prelude [draft]", "Prelude draft.mid"],
  ["???", "Tierce.mid"],
  ["𝄞".repeat(200), `${"𝄞".repeat(60)}.mid`],
])("derives a safe file name from title %#", (title, expectedName) => {
  expect(createFileName(title, "mid")).toBe(expectedName);
});
