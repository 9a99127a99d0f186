import { randomUUID } from "node:crypto";

import { enterAnswer, openExercise, openProgress } from "../browser/exerciseActions";
import { expect, test } from "../browser/fixtures";
import { createAttempt } from "../factories/exercises";

test("acceptance 11: a fifth exercise and the nightly run give a grade", async ({
  app,
  page,
  request,
  student,
  callApi,
}) => {
  for (const level of [1, 2, 3, 4]) {
    const fields = { id: randomUUID(), exerciseId: `voiceLeading-${level}`, createdAt: new Date() };
    await callApi(student, "POST", "/attempts", createAttempt(fields));
  }
  await app.signIn(student);
  await openProgress(app);
  await expect(app.getText("Not ranked yet").last()).toBeVisible();
  await expect(app.getText("1 more exercise to be ranked.")).toBeVisible();

  await openExercise(app, "phraseAnalysis-1");
  await enterAnswer(app, "phraseAnalysis-1");
  const stored = page.waitForResponse("**/attempts");
  await app.pressButton("exercises:runner.submit");
  await stored;
  await request.post("/dev/grades");
  await page.reload();
  await openProgress(app);

  await expect(app.getText("7 of 7").last()).toBeVisible();
  await expect(app.getText("1st of 1")).toBeVisible();
});
