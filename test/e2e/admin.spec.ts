import { randomUUID } from "node:crypto";

import { openDiscussions, sendMessage, startThread } from "../browser/chatActions";
import { ConsolePage } from "../browser/consolePage";
import { test as base, expect, getDemoAccount } from "../browser/fixtures";
import { openBook } from "../browser/schoolActions";

const test = base.extend({
  admin: async ({ createApp }, provide) => {
    const admin = new ConsolePage((await createApp()).page);
    await admin.signIn();
    await provide(admin);
  },
});

test("an imported student activates the account and signs in", async ({ admin, app }) => {
  await admin.previewRoster(`Lebœuf;Anaïs;${randomUUID()}@example.org;Écriture 1`);
  await admin.page.getByLabel("Print it on a sheet").check();
  await admin.pressButton("Import");
  const identifierLine = await admin.page.getByText("Identifier:").textContent();

  await app.page.goto("/");
  await app.pressButton("auth:signIn.haveCode");
  await app.fillField("auth:identifier", identifierLine.replace("Identifier: ", ""));
  await app.fillField("auth:reset.code", await admin.page.locator("code").textContent());
  await app.fillField("auth:reset.newPassword", "a phrase of my own");
  await app.pressButton("auth:reset.submit");

  await expect(app.getControl("tab", "tabs.exercises")).toBeVisible();
});

test("a published chapter appears in the app", async ({ admin, app, student }) => {
  await admin.followLink("Book");
  await admin.followLink("New chapter");
  await admin.page.getByLabel("Title in English").fill("The tonic pedal");
  await admin.page.getByLabel("Text in English").fill("The bass **holds** while chords change.");
  await admin.page.getByLabel("Published").check();
  await admin.pressButton("Save");

  await app.signIn(student);
  await openBook(app);
  await app.fillField("book:search", "tonic pedal");
  await app.pressRow("The tonic pedal");

  await expect(app.getText("The bass holds while chords change.")).toBeVisible();
});

test("a hidden message is restored live", async ({ admin, app, classroom, reportLastMessage }) => {
  const [author] = classroom.students;
  const text = `A remark in ${classroom.className}`;
  await openDiscussions(app, author);
  await startThread(app, "Cadences");
  await sendMessage(app, text);
  await reportLastMessage();
  await expect(app.getText(text)).toBeHidden();

  await admin.followLink("Moderation");
  await admin.followLink(text);
  await admin.pressButton("Restore");

  await expect(app.getText(text)).toBeVisible();
});

test("a deactivated student's session ends", async ({ admin, app, student }) => {
  await app.signIn(student);
  await admin.page.goto(`/admin/people/${student.id}`);
  await admin.followLink("Deactivate");
  await admin.pressButton("Deactivate");
  await admin.page.getByText("The account is deactivated.").waitFor();

  await app.page.reload();

  await expect(app.getText("Account not active – contact the school")).toBeVisible();
});

test("an administrator on the phone is pointed to the console", async ({ app }) => {
  await app.submitSignIn(getDemoAccount("admin"));

  await expect(app.getText(/console/).first()).toBeVisible();
});
