import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { test as base } from "./fixtures";

/** Has parallel fifths and parallel octaves in its first bar. */
export const FAULTY_XML = readFileSync("server/dev/demo/musicxml/cadences.musicxml", "utf8");
export const CORRECT_XML = readFileSync("server/dev/demo/musicxml/cadences-model.musicxml", "utf8");

export const test = base.extend({
  /** The id of "Cadences", assigned to `classroom` with a score and due in two days. */
  homeworkId: async ({ callApi, classroom }, provide) => {
    const homeworkId = randomUUID();
    await callApi(classroom.teacher, "PUT", `/homework/${homeworkId}`, {
      title: "Cadences",
      instructions: "Find a better way from IV to V.",
      classId: classroom.classId,
      dueAt: new Date(Date.now() + 2 * 86_400_000),
      score: { title: "Cadences in D", content: FAULTY_XML },
    });
    await provide(homeworkId);
  },
});

export async function openHomeworkTab(app, account) {
  await app.signIn(account);
  await app.openTab("homework");
  return app;
}

export async function chooseFile(app, buttonKey, name) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.pressButton(buttonKey),
  ]);
  await chooser.setFiles({ name, mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.4") });
}

export async function annotateScore(app, remarkText) {
  const system = app.page.getByTestId("score-system").first();
  await app.getControl("radio", "correction:tools.text").click();
  await system.click({ position: { x: 270, y: 40 } });
  await app.fillField("correction:remark", remarkText);
  await app.pressButton("done");
  await app.getControl("radio", "correction:tools.circle").click();
  await system.click({ position: { x: 230, y: 130 } });

  await app.getControl("radio", "correction:tools.pen").click();
  const { x, y } = await system.boundingBox();
  await app.page.mouse.move(x + 180, y + 8);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 250, y + 22, { steps: 8 });
  await app.page.mouse.move(x + 242, y + 12, { steps: 3 });
  await app.page.mouse.up();
}
