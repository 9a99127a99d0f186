import * as Note from "@tonaljs/note";

import { createSampleAnswer } from "@/dev/sampleAnswers";
import { I18N_BY_LANGUAGE } from "@/locales/i18n";
import { listWritableVoices } from "@/music/exercises/partWriting/entry";
import { regradeAttempt } from "@/music/exercises/regradeAttempt";
import { formatPitchName } from "@/music/theory/noteNames";
import { getMidiNumber, parsePitch } from "@/music/theory/pitch";
import { getExercise } from "@/test/factories/exercises";
import { createQuizText } from "@/utils/quizText";

export async function openExercise(app, exerciseId) {
  const { family, title } = getExercise(exerciseId);
  await app.openTab("exercises");
  await app.getControl("tab", `exercises:families.${family}.short`).click();
  await app.pressRow(title[app.language]);
}

export function getPianoKey(app, pitchName) {
  const name = formatPitchName(parsePitch(pitchName), getNoteNaming(app));
  return app.page.getByLabel(name, { exact: true });
}

/** Taps the on-screen piano once for each note of `chords`, such as `["C5 E4 G3"]`. */
export async function playChords(app, chords) {
  for (const pitchName of chords.join(" ").split(" ")) {
    await getPianoKey(app, pitchName).click();
  }
}

/** Enters a sample answer to the first variant of the open exercise, without submitting it. */
export async function enterAnswer(app, exerciseId, faultCount = 0) {
  const { prompt } = getExercise(exerciseId);
  const graded = regradeAttempt(prompt, {
    seed: 0,
    answer: createSampleAnswer(prompt, 0, faultCount),
  });
  if (graded.kind === "partWriting") {
    const voices = listWritableVoices(graded.task);
    const pitches = graded.voicings.flatMap((voicing) => voices.map((voice) => voicing[voice]));
    await pressKeys(app, pitches.map(getMidiNumber));
    return;
  }
  const t = I18N_BY_LANGUAGE[app.language].getFixedT(null, "quiz");
  for (const [index, { choice, midiNumbers }] of graded.responses.entries()) {
    if (index > 0) {
      await app.pressButton("quiz:next");
    }
    if (choice) {
      const name = createQuizText(t, getNoteNaming(app)).formatChoice(
        graded.questions[index],
        choice,
      );
      await app.page.getByRole("radio", { name, exact: true }).click();
    } else {
      await pressKeys(app, midiNumbers);
    }
  }
}

export async function openProgress(app) {
  await app.openTab("school");
  await app.pressRow(app.t("progress:title"));
}

/** The on-screen piano names each black key as a sharp. */
async function pressKeys(app, midiNumbers) {
  await playChords(app, midiNumbers.map(Note.fromMidiSharps));
}

function getNoteNaming(app) {
  return app.language === "fr" ? "solfege" : "letters";
}
