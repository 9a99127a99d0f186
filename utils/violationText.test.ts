import { I18N_BY_LANGUAGE } from "@/locales/i18n";
import { gradeExample } from "@/test/factories/harmony";
import ruleExamples from "@/test/fixtures/ruleExamples.json";

import { describeViolation } from "./violationText";

function describeFirstError(description, language, naming) {
  const [error] = gradeExample(
    ruleExamples.find((example) => example.description === description),
  ).errors;
  return describeViolation(
    error,
    I18N_BY_LANGUAGE[language].getFixedT(language, "harmony"),
    naming,
  );
}

it.each([
  ["empty voice", "The alto has no note in this chord."],
  ["tenor above alto", "The alto (E4) sounds below the tenor (G4)."],
  ["enharmonic leading tone", "The soprano has A♭. In this chord that sound is written G♯."],
  [
    "doubled leading tone",
    "The soprano and the tenor double B. It is the leading note, which only one voice can resolve.",
  ],
])("names the voices and notes of: %s", (description, expectedMessage) => {
  expect(describeFirstError(description, "en", "letters")).toBe(expectedMessage);
});

it("uses French note names and octave numbers", () => {
  expect(describeFirstError("tenor above alto", "fr", "solfege")).toBe(
    "L’alto (mi3) passe sous le ténor (sol3).",
  );
});
