import { parseMidi } from "midi-file";

import { importMusicXml } from "@/music/formats/musicxml/importMusicXml";

import { expect, test } from "../browser/fixtures";
import {
  createScoreFromTemplate,
  exportFromMenu,
  getScoreCards,
  importFile,
  openScoreCard,
  pressPianoKeys,
  selectMenuItem,
} from "../browser/scoreActions";
import { formatVoice } from "../factories/editing";

/** Exports the open score and returns its first measure. */
async function exportFirstMeasure(app) {
  const { buffer } = await exportFromMenu(app, "editor:menu.exportMusicXml");
  const { score } = importMusicXml(buffer.toString());
  return { ...score, measures: score.measures.slice(0, 1) };
}

test.beforeEach(({ app, student }) => app.signIn(student));

test("acceptance 3: staves and voices are restored after a restart", async ({ app, page }) => {
  await createScoreFromTemplate(app, "Study", "melody");
  for (let count = 0; count < 2; count++) {
    await selectMenuItem(app, "editor:sheets.staff");
    await app.pressButton("editor:staff.add");
  }
  await pressPianoKeys(app, "G4 A4");
  await app.getControl("radio", "notation:numberedVoice", { number: 2 }).click();
  await pressPianoKeys(app, "E4 F4");
  await app.pressButton("back");
  await expect(getScoreCards(app, "Study")).toBeVisible();

  await page.reload();
  await app.openTab("scores");
  await openScoreCard(app, "Study");

  const score = await exportFirstMeasure(app);
  expect(score.measures[0].staves).toHaveLength(3);
  expect([formatVoice(score), formatVoice(score, 0, 1)]).toEqual(["G4 A4 r/2", "E4 F4 s/2"]);
});

test("acceptance 4: MIDI and re-imported MusicXML have the score's notes", async ({ app }) => {
  await createScoreFromTemplate(app, "Chorale");
  await selectMenuItem(app, "editor:menu.exportMidi");
  await expect(app.getText("Add at least one note")).toBeVisible();
  await pressPianoKeys(app, "E4 F#4 G4");

  const midiFile = await exportFromMenu(app, "editor:menu.exportMidi");
  const xmlFile = await exportFromMenu(app, "editor:menu.exportMusicXml");
  await app.pressButton("back");
  await importFile(app, xmlFile);

  const noteOns = parseMidi(midiFile.buffer)
    .tracks.flat()
    .filter(({ type }) => type === "noteOn");
  expect(noteOns.map(({ noteNumber }) => noteNumber)).toEqual([64, 66, 67]);
  expect(formatVoice(await exportFirstMeasure(app))).toBe("E4 F#4 G4 r");
});

test("acceptance 5: print receives the engraved score under its title", async ({ app, page }) => {
  const title = '<b>Chœur & "fa♯"';
  await createScoreFromTemplate(app, title);
  await pressPianoKeys(app, "G4");

  await selectMenuItem(app, "editor:menu.print");

  const printFrame = page.frameLocator("#print-frame");
  await expect(printFrame.locator("body")).toContainText(title);
  await expect(printFrame.locator("svg path").first()).toBeAttached();
});

test("edits on two devices keep both versions", async ({ app, createApp, student }) => {
  await createScoreFromTemplate(app, "Chorale");
  const tablet = await createApp();
  await tablet.signIn(student);
  await tablet.openTab("scores");
  await openScoreCard(tablet, "Chorale");
  await app.setOffline(true);
  await pressPianoKeys(app, "E4");
  await app.pressButton("back");
  await pressPianoKeys(tablet, "G4");
  await Promise.all([
    tablet.page.waitForResponse((response) => response.request().method() === "PUT"),
    tablet.pressButton("back"),
  ]);

  await app.setOffline(false);

  await expect(getScoreCards(app, "Chorale").nth(1)).toContainText("Older copy");
  await openScoreCard(app, "Chorale");
  expect(formatVoice(await exportFirstMeasure(app))).toBe("G4 r r/2");
  await app.pressButton("back");
  await openScoreCard(app, "Chorale", 1);
  expect(formatVoice(await exportFirstMeasure(app))).toBe("E4 r r/2");
});

test("a hardware keyboard enters and undoes notes", async ({ app, page }) => {
  await createScoreFromTemplate(app, "Study", "melody");

  for (const key of ["2", "c", "Shift+E", "3", "d", "ArrowUp", "g", "Control+z"]) {
    await page.keyboard.press(key);
  }

  expect(formatVoice(await exportFirstMeasure(app))).toBe("C5+E5/2 E5 r");
});

test("dragging the selected note changes its pitch", async ({ app, page }) => {
  await createScoreFromTemplate(app, "Study", "melody");
  await pressPianoKeys(app, "E4");
  const { x, y, width, height } = await page.getByTestId("selected-note").boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 - 18, { steps: 18 });
  await page.mouse.up();

  await expect(page.getByTestId("selection")).toHaveAccessibleName(/^B4/);
});

test("a long press selects a range to transpose", async ({ app, page }) => {
  await createScoreFromTemplate(app, "Study", "melody");
  await pressPianoKeys(app, "E4 F4 G4");
  await page.getByTestId("selected-note").click({ delay: 800 });
  await app.pressButton("notation:previous");

  await app.pressButton("editor:sheets.transpose");
  await app.pressButton("editor:transpose.intervals.P5");

  expect(formatVoice(await exportFirstMeasure(app))).toBe("E4 C5 D5 r");
});

test("the keypad writes a pivot chord", async ({ app, page }) => {
  await createScoreFromTemplate(app, "Chorale");
  await pressPianoKeys(app, "A4");
  await app.pressButton("editor:keys.analysis");

  await page.getByRole("switch", { name: "vi", exact: true }).click();
  await app.pressButton("editor:sheets.analysisKey");
  await app.pressButton("scores:key.sharpen");
  await app.pressButton("editor:analysis.setPivot");
  await page.getByRole("switch", { name: "ii", exact: true }).click();

  const { measures } = await exportFirstMeasure(app);
  expect(measures[0].annotations).toMatchObject([{ kind: "romanNumeral", text: "vi=G:ii" }]);
});

test("a score is duplicated, renamed, found and deleted", async ({ app }) => {
  await createScoreFromTemplate(app, "Study");
  await app.pressButton("back");
  await app.pressButton("scores:actions", { title: "Study" });
  await app.pressButton("scores:duplicate");
  await app.pressButton("scores:actions", { title: "Study (copy)" });
  await app.pressButton("scores:rename");
  await app.fillField("scores:title", "Prélude");
  await app.pressButton("scores:save");

  await app.pressButton("scores:search");
  await app.fillField("scores:searchLabel", "prelude");
  await expect(getScoreCards(app, "Study")).toBeHidden();
  await app.pressButton("scores:actions", { title: "Prélude" });
  await app.pressButton("scores:delete");
  await expect(app.getText("Delete “Prélude”?")).toBeVisible();
  await app.pressButton("scores:delete");

  await expect(app.getText("No score has this title")).toBeVisible();
});
