import { importMusicXml } from "@/music/formats/musicxml/importMusicXml";
import { formatPitch } from "@/music/theory/pitch";

import { openExercise } from "../browser/exerciseActions";
import { expect, test } from "../browser/fixtures";
import { createScoreFromTemplate, exportFromMenu } from "../browser/scoreActions";

async function playOnKeyboard(app, midiNumbers) {
  await app.page.evaluate(() => window.midiKeyboard.setPlugged(true));
  await app.getControl("radio", "input:modes.midi").click();
  await app.getText("Preview keyboard").waitFor();
  await app.page.evaluate((chord) => window.midiKeyboard.playChord(chord), midiNumbers);
  await expect(app.getControl("button", "notation:undo")).toBeEnabled();
}

test.beforeEach(({ app, student }) => app.signIn(student));

test("acceptance 12: C, E and G played together are entered as one chord", async ({ app }) => {
  await createScoreFromTemplate(app, "Triad", "piano");

  await playOnKeyboard(app, [60, 64, 67]);

  const { buffer } = await exportFromMenu(app, "editor:menu.exportMusicXml");
  const [firstEvent] = importMusicXml(buffer.toString()).score.measures[0].staves[0].voices[0];
  expect(firstEvent.notes.map(({ pitch }) => formatPitch(pitch))).toEqual(["C4", "E4", "G4"]);
});

test("without a keyboard the MIDI mode asks for one and stays off", async ({ app }) => {
  await openExercise(app, "voiceLeading-1");

  await app.getControl("radio", "input:midi.connect").click();

  await expect(app.getText("Connect a MIDI keyboard")).toBeVisible();
  await expect(app.getControl("radio", "input:modes.keys")).toBeChecked();
});

test("a disconnection pauses input and keeps the answer", async ({ app, page }) => {
  await openExercise(app, "voiceLeading-1");
  await playOnKeyboard(app, [60, 64, 67]);

  await page.evaluate(() => window.midiKeyboard.setPlugged(false));

  await expect(app.getText("MIDI keyboard disconnected")).toBeVisible();
  await expect(app.getText("Chord 2 of 9")).toBeVisible();
});
