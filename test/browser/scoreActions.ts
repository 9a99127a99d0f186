import { readFile } from "node:fs/promises";

import { formatPitchName } from "@/music/theory/noteNames";
import { parsePitch } from "@/music/theory/pitch";

export async function createScoreFromTemplate(app, title, templateId) {
  await app.openTab("scores");
  await app.pressButton("scores:new");
  await app.fillField("scores:title", title);
  if (templateId) {
    await app.pressRow(app.t("scores:template"));
    await app.getControl("radio", `scores:templates.${templateId}`).click();
  }
  await app.pressButton("scores:create");
  await app.page.getByTestId("caret").waitFor();
}

export function getScoreCards(app, title) {
  return app.page.getByRole("button").filter({ has: app.page.getByText(title, { exact: true }) });
}

export async function openScoreCard(app, title, index = 0) {
  await getScoreCards(app, title).nth(index).click();
  await app.page.getByTestId("caret").waitFor();
}

/** Presses keys of the on-screen piano, such as `C4 F#4`. */
export async function pressPianoKeys(app, pitchNames) {
  for (const pitchName of pitchNames.split(" ")) {
    const name = formatPitchName(
      parsePitch(pitchName),
      app.language === "fr" ? "solfege" : "letters",
    );
    await app.page.getByLabel(name, { exact: true }).click();
  }
}

export async function selectMenuItem(app, key) {
  await app.pressButton("editor:sheets.menu");
  await app.pressButton(key);
}

export async function exportFromMenu(app, key) {
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    selectMenuItem(app, key),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function importFile(app, file) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.pressButton("scores:import"),
  ]);
  await chooser.setFiles({ mimeType: "application/xml", ...file });
}
