import { enterAnswer, openExercise, playChords } from "../browser/exerciseActions";
import { expect, test } from "../browser/fixtures";
import { FLAWLESS_CHORDS, PARALLEL_FIFTHS_CHORDS } from "../factories/answers";

test("part writing @wide", async ({ app, student }) => {
  await app.signIn(student);
  await openExercise(app, "voiceLeading-1");
  await playChords(app, [...PARALLEL_FIFTHS_CHORDS.slice(0, 7), "B4 G4 B3", "G4 E4 C4"]);
  await app.pressButton("exercises:runner.submit");
  await app.captureScreen("result-errors");
  await app.pressButton("exercises:fix.show");
  await app.captureScreen("result-fix");
  await app.pressButton("close");
  await expect(app.page.getByRole("dialog")).toBeHidden();
  await expect(app.getControl("button", "close")).toHaveCount(1);
  await app.pressButton("close");

  await openExercise(app, "voiceLeading-3");
  await playChords(app, ["A4 F4 C4", "A#4 E4 C4", "C5 F4 C4", "D5 F4 A#3", "C5 G4"]);
  await app.captureScreen("runner");
  await app.pressButton("exercises:runner.submit");
  await app.captureScreen("runner-incomplete");
  await app.pressButton("cancel");

  await app.pressButton("close");
  await expect(app.getControl("button", "exercises:continue")).toBeVisible();
  await app.captureScreen("exercises");
});

test("perfect result, queued", async ({ app, student }) => {
  await app.signIn(student);
  await openExercise(app, "voiceLeading-1");
  await playChords(app, FLAWLESS_CHORDS);
  await app.setOffline(true);
  await app.pressButton("exercises:runner.submit");
  await expect(app.getText(app.t("exercises:result.queued"))).toBeVisible();
  await app.captureScreen("result-perfect-queued");
});

test("open exercise, left empty", async ({ app, student }) => {
  await app.signIn(student);
  await openExercise(app, "voiceLeading-4");
  await app.captureScreen("runner-open");
  await app.pressButton("exercises:vocabulary.open");
  await app.captureScreen("runner-vocabulary");
  await app.pressButton("close");
  await app.pressButton("exercises:runner.submit");
  await app.pressButton("exercises:runner.submitAnyway");
  await app.captureScreen("result-empty");
});

for (const exerciseId of [
  "phraseAnalysis-3",
  "phraseAnalysis-5",
  "noteReading-2",
  "noteReading-5",
  "earTraining-2",
  "earTraining-4",
  "earTraining-5",
]) {
  test(`${exerciseId} @wide`, async ({ app, student }) => {
    await app.signIn(student);
    await openExercise(app, exerciseId);
    await enterAnswer(app, exerciseId, 2);
    await app.pressButton("quiz:previous");
    await app.captureScreen(`runner-${exerciseId}`);
    await app.pressButton("exercises:runner.submit");
    await app.captureScreen(`result-${exerciseId}`);
    await app.pressButton("close");
    await app.captureScreen(`exercises-${exerciseId.split("-")[0]}`);
  });
}

test("sight-singing by voice and MIDI", async ({ app, page, student }) => {
  await app.signIn(student);
  await openExercise(app, "noteReading-4");
  await app.getControl("radio", "input:modes.voice").click();
  await app.captureScreen("runner-quiz-microphone-denied");

  await page.evaluate(() => window.midiKeyboard.setPlugged(true));
  await app.getControl("radio", "input:modes.midi").click();
  await page.evaluate(() => window.midiKeyboard.setPlugged(false));
  await app.captureScreen("runner-quiz-midi-disconnected");
});
