import { openDiscussions, sendMessage, startThread } from "../browser/chatActions";
import { openExercise } from "../browser/exerciseActions";
import { expect, test } from "../browser/fixtures";
import { openSettings } from "../browser/schoolActions";

async function confirmSignOut(app) {
  await app.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await app.getControl("button", "auth:signIn.submit").waitFor();
}

test("French applies at once and survives a restart", async ({ app, page, student }) => {
  await app.signIn(student);
  await openSettings(app);

  await app.pressRow("Language");
  await page.getByRole("radio", { name: "Français" }).click();
  await expect(page.getByRole("heading", { name: "Réglages" })).toBeVisible();
  await page.reload();

  await expect(page.getByRole("tab", { name: "École" })).toBeVisible();
});

test("note names change independently of the language", async ({ app, page, student }) => {
  await app.signIn(student);
  await openSettings(app);

  await app.pressRow("Note names");
  await page.getByRole("radio", { name: "do-ré-mi" }).click();
  await openExercise(app, "voiceLeading-1");

  await expect(page.getByLabel("sol3", { exact: true })).toBeVisible();
});

test("queued work waits for its own account", async ({ app, classroom }) => {
  const [author, classmate] = classroom.students;
  await openDiscussions(app, author);
  await startThread(app, "Rehearsal");
  await app.setOffline(true);
  await sendMessage(app, "Room 204 at noon");
  await app.pressButton("back");
  await app.pressButton("back");
  await openSettings(app);
  await app.pressButton("settings:signOut");
  await expect(app.getText("1 item has not reached the school")).toBeVisible();
  await confirmSignOut(app);
  await app.setOffline(false);

  await app.signIn(classmate);
  await app.openTab("school");
  await expect(app.getText("Rehearsal")).toBeVisible();
  await expect(app.getText("Room 204 at noon")).toBeHidden();
  await openSettings(app);
  await app.pressButton("settings:signOut");
  await expect(app.getText("The school has all your work")).toBeVisible();
  await confirmSignOut(app);

  await openDiscussions(app, author);
  await expect(app.getText("Room 204 at noon")).toBeVisible();
});

test("changing the password needs the current one", async ({ app, student, callApi }) => {
  const password = `new-${student.password}`;
  await app.signIn(student);
  await openSettings(app);
  await app.pressRow("Change password");

  await app.fillField("settings:password.current", "wrong");
  await app.fillField("auth:reset.newPassword", password);
  await app.pressButton("settings:password.submit");
  await expect(app.getText("Your current password is incorrect.")).toBeVisible();
  await app.fillField("settings:password.current", student.password);
  await app.pressButton("settings:password.submit");

  await expect(app.getText("Password changed")).toBeVisible();
  expect(await callApi({ ...student, password }, "GET", "/me")).toMatchObject({ id: student.id });
});

test("an uncaught error is reported without the account", async ({ app, page, student }) => {
  await app.signIn(student);
  const pendingResponse = page.waitForResponse("**/crash-reports");

  await page.evaluate(() =>
    dispatchEvent(new ErrorEvent("error", { error: new RangeError("title=Chorale") })),
  );

  const response = await pendingResponse;
  expect(response.status()).toBe(204);
  expect(response.request().headers()).not.toHaveProperty("authorization");
  expect(response.request().postData()).not.toContain("Chorale");
});
