import { openDiscussions, reportMessage, sendMessage, startThread } from "../browser/chatActions";
import { expect, test } from "../browser/fixtures";

async function joinThread(app, account) {
  await openDiscussions(app, account);
  await app.pressRow("Rehearsal");
  return app;
}

test.beforeEach(async ({ app, student }) => {
  await openDiscussions(app, student);
  await startThread(app, "Rehearsal");
});

test("acceptance 10: an offline message is pending, then sent and seen", async ({
  app,
  createApp,
  classroom,
}) => {
  const classmateApp = await joinThread(await createApp(), classroom.students[1]);
  await app.setOffline(true);
  await sendMessage(app, "I can take the alto.");
  await expect(app.getText("Pending")).toBeVisible();

  await app.setOffline(false);

  await expect(app.getText(/· Sent$/)).toBeVisible();
  await expect(classmateApp.getText("I can take the alto.")).toBeVisible();
});

test("a pending message survives a restart", async ({ app, page }) => {
  await app.setOffline(true);
  await sendMessage(app, "Room 204?");
  await expect(app.getText("Pending")).toBeVisible();
  await page.goto("about:blank");
  await app.setOffline(false);

  await page.goto("/");
  await app.openTab("school");

  await expect(app.getText("Alice Martin: Room 204?")).toBeVisible();
});

test("three reports hide a message live", async ({ app, createApp, classroom }) => {
  await sendMessage(app, "Something rude");

  for (const reporter of classroom.students.slice(1)) {
    await reportMessage(await joinThread(await createApp(), reporter), "Something rude");
  }

  await expect(app.getText("Hidden until the school reviews it")).toBeVisible();
  await expect(app.getText("Something rude")).toBeHidden();
});
