import type { i18n } from "i18next";

import { getItem } from "@/music/arrays";
import type { GradedAttempt } from "@/music/exercises/regradeAttempt";
import type { NoteNaming } from "@/music/theory/noteNames";
import type { AttemptCreate } from "@/types/resources";

import { createQuizText } from "./quizText";
import { describeViolation } from "./violationText";

/** Returns the errors of `graded` as the server stores them, in the language of `translator`. */
export function listAttemptErrors(
  graded: GradedAttempt,
  translator: i18n,
  naming: NoteNaming,
): AttemptCreate["errors"] {
  if (graded.kind === "partWriting") {
    const t = translator.getFixedT(null, "harmony");
    return graded.errors.map((violation) => ({
      position: violation.position,
      rule: violation.rule,
      message: describeViolation(violation, t, naming),
    }));
  }
  const t = translator.getFixedT(null, "quiz");
  const text = createQuizText(t, naming);
  return graded.errors.map(({ position, rule }) => {
    const answer = text.formatExpected(getItem(graded.questions, position));
    return { position, rule, message: t("expectedMessage", { answer }) };
  });
}
