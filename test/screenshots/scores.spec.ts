import { expect, getDemoAccount, test } from "../browser/fixtures";
import {
  createScoreFromTemplate,
  getScoreCards,
  openScoreCard,
  pressPianoKeys,
  selectMenuItem,
} from "../browser/scoreActions";

test("scores and editor @wide", async ({ app, page }) => {
  await app.signIn(getDemoAccount("lea.moreau"));
  await app.openTab("scores");
  await expect(getScoreCards(app, "Chorale in G").locator("svg")).toBeVisible();
  await app.captureScreen("scores");

  await openScoreCard(app, "Chorale in G");
  for (const key of ["v", "ArrowRight", "ArrowRight"]) {
    await page.keyboard.press(key);
  }
  await app.captureScreen("editor");
  await app.pressButton("editor:keys.analysis");
  await app.captureScreen("editor-romanNumeral");
  for (const kind of ["figuredBass", "chordSymbol"]) {
    await app.getControl("radio", `editor:analysis.kinds.${kind}`).click();
    await app.captureScreen(`editor-${kind}`);
  }

  const system = page.getByTestId("score-system").first();
  await system.click({ position: { x: 110, y: 50 }, delay: 800 });
  await system.click({ position: { x: 190, y: 50 } });
  await app.captureScreen("editor-range");
  await app.getControl("switch", "editor:keys.select").click();
  await app.pressButton("editor:keys.notes");
  await app.pressButton("editor:play");
  await app.captureScreen("editor-playing");
  await app.getControl("radio", "input:modes.voice").click();
  await app.captureScreen("editor-microphone-denied");
});

test("editor sheets", async ({ app, student }) => {
  await app.signIn(student);
  await createScoreFromTemplate(app, "Cadence");
  await app.captureScreen("editor-blank");
  for (const [voice, pitches] of Object.entries({
    soprano: "G4 A4",
    alto: "E4 F4",
    tenor: "C4 D4",
    bass: "C3 D3",
  })) {
    await app.getControl("radio", `notation:voices.${voice}`).click();
    await pressPianoKeys(app, pitches);
  }
  await app.captureScreen("editor-saving");
  await app.pressButton("editor:sheets.menu");
  await app.captureScreen("editor-menu");
  await app.pressButton("editor:check.title");
  await app.captureScreen("editor-findings");
  for (const sheet of ["playback", "staff", "shortcuts"]) {
    await selectMenuItem(app, `editor:sheets.${sheet}`);
    await app.captureScreen(`editor-${sheet}`);
    await app.pressButton("close");
  }
});

test("score list states", async ({ app, student, callApi }) => {
  await app.signIn(student);
  await app.openTab("scores");
  await app.captureScreen("scores-empty");
  await app.pressButton("scores:new");
  await app.captureScreen("scores-new");
  await app.pressButton("scores:create");
  await selectMenuItem(app, "editor:menu.print");
  await app.captureScreen("editor-export-blocked");

  const [{ id, title }] = await callApi(student, "GET", "/scores");
  await callApi(student, "PUT", `/scores/${id}`, {
    ...(await callApi(student, "GET", `/scores/${id}`)),
    title: "Chorale",
    baseRevision: 0,
    deviceId: crypto.randomUUID(),
    saveId: crypto.randomUUID(),
  });
  await app.pressButton("back");
  await expect(app.getText(app.t("scores:conflictCopy"))).toBeVisible();
  await app.captureScreen("scores-conflict");
  await app.pressButton("scores:actions", { title });
  await app.pressButton("scores:delete");
  await app.captureScreen("scores-delete");
  await app.pressButton("cancel");
  await app.pressButton("scores:rename");
  await app.captureScreen("scores-rename");
});
