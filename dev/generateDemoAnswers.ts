// Writes the graded answers from which the demo school's attempts are drawn; only the app can grade.
import { writeFileSync } from "node:fs";
import path from "node:path";

import { I18N_BY_LANGUAGE } from "@/locales/i18n";
import { regradeAttempt } from "@/music/exercises/regradeAttempt";
import { GRADER_VERSION } from "@/music/exercises/scoring";
import { CURRICULUM_DIRECTORY, SERVER_DIRECTORY } from "@/scripts/commands";
import { listAttemptErrors } from "@/utils/attemptErrors";

import { createSampleAnswer, readCurriculum } from "./sampleAnswers";

const OUTPUT_PATH = path.join(SERVER_DIRECTORY, "dev/demo/answers.generated.json");
/** By seed. */
const FAULT_COUNTS = [4, 3, 2, 1, 0];

const answers = readCurriculum(CURRICULUM_DIRECTORY).flatMap(({ id, prompt }) =>
  FAULT_COUNTS.map((faultCount, seed) => {
    const answer = createSampleAnswer(prompt, seed, faultCount);
    const graded = regradeAttempt(prompt, { seed, answer });
    return {
      exerciseId: id,
      seed,
      graderVersion: GRADER_VERSION,
      answer,
      score: graded.score,
      errors: listAttemptErrors(graded, I18N_BY_LANGUAGE.en, "letters"),
    };
  }),
);
writeFileSync(
  OUTPUT_PATH,
  `[\n${answers.map((answer) => JSON.stringify(answer)).join(",\n")}\n]\n`,
);
