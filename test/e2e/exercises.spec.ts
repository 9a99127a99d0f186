import * as Note from "@tonaljs/note";

import { enterAnswer, getPianoKey, openExercise, playChords } from "../browser/exerciseActions";
import { expect, test } from "../browser/fixtures";
import { FLAWLESS_CHORDS, PARALLEL_FIFTHS_CHORDS } from "../factories/answers";

test.describe("a figured bass", () => {
  test.beforeEach(async ({ app, student }) => {
    await app.signIn(student);
    await openExercise(app, "voiceLeading-1");
  });

  test("acceptance 6: parallel fifths cost points and are marked with their rule", async ({
    app,
    page,
  }) => {
    await playChords(app, PARALLEL_FIFTHS_CHORDS);

    await app.pressButton("exercises:runner.submit");

    await expect(page.getByRole("img", { name: "Score 90 out of 100" })).toBeVisible();
    await expect(page.getByTestId("score-mark-1")).toBeVisible();
    await expect(page.getByRole("heading", { name: "Parallel fifths" })).toBeVisible();
    await expect(app.getText("one perfect fifth (F–C) to another (G–D)")).toBeVisible();
  });

  test("MIDI chords fill the voices, and a fix changes two notes", async ({ app, page }) => {
    await page.evaluate(() => window.midiKeyboard.setPlugged(true));
    await app.getControl("radio", "input:modes.midi").click();
    for (const [index, chord] of PARALLEL_FIFTHS_CHORDS.entries()) {
      await expect(app.getText(`Chord ${index + 1} of 9`)).toBeVisible();
      await page.evaluate(
        (notes) => window.midiKeyboard.playChord(notes),
        chord.split(" ").map(Note.midi),
      );
    }
    await expect(app.getText("Tenor · E4")).toBeVisible();
    await app.pressButton("exercises:runner.submit");

    await app.pressButton("exercises:fix.show");

    await expect(app.getText("2 notes change")).toBeVisible();
  });

  test("an attempt made offline is graded at once and stored once", async ({
    app,
    student,
    callApi,
  }) => {
    await app.setOffline(true);
    await playChords(app, FLAWLESS_CHORDS);
    await app.pressButton("exercises:runner.submit");
    await expect(app.getText("Pending")).toBeVisible();

    await app.setOffline(false);

    await expect(app.getText("Pending")).toBeHidden();
    expect(await callApi(student, "GET", "/attempts")).toMatchObject([{ score: 100 }]);
  });

  test("the piano keeps each next note of a smooth answer in view", async ({ app }) => {
    for (const pitchName of FLAWLESS_CHORDS.join(" ").split(" ")) {
      await expect(getPianoKey(app, pitchName)).toBeInViewport({ ratio: 0.5 });
      await getPianoKey(app, pitchName).click();
    }
  });

  test("a tap on the staff moves the caret to that chord", async ({ app, page }) => {
    const system = page.getByTestId("score-system").first();
    const { width } = await system.boundingBox();

    await system.click({ position: { x: width - 25, y: 40 } });

    await expect(app.getText(/^Chord [6-9] of 9$/)).toBeVisible();
  });

  test("an unfinished answer survives a restart without the server", async ({ app, page }) => {
    await playChords(app, FLAWLESS_CHORDS.slice(0, 2));
    await app.pressButton("close");
    await expect(app.getText("In progress · 2 of 9 chords")).toBeVisible();
    await page.route("**/*", (route) =>
      route.request().resourceType() === "xhr" ? route.abort() : route.continue(),
    );

    await page.reload();
    await app.openTab("exercises");

    await expect(app.getText("In progress · 2 of 9 chords")).toBeVisible();
  });
});

for (const exerciseId of [
  "modulation-1",
  "borrowedChords-1",
  "augmentedSixth-1",
  "phraseAnalysis-3",
  "noteReading-4",
  "earTraining-3",
]) {
  test(`a right answer to ${exerciseId} is stored with 100`, async ({ app, student, callApi }) => {
    await app.signIn(student);
    await openExercise(app, exerciseId);
    await enterAnswer(app, exerciseId);

    await app.pressButton("exercises:runner.submit");

    await expect(app.getText("No errors")).toBeVisible();
    await expect
      .poll(() => callApi(student, "GET", "/attempts"))
      .toMatchObject([{ exerciseId, score: 100 }]);
  });
}
