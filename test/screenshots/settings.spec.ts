import { expect, getDemoAccount, test } from "../browser/fixtures";

test("school and settings", async ({ app, page }) => {
  await app.signIn(getDemoAccount("lea.moreau"));
  await app.openTab("school");

  await app.pressRow(app.t("settings:title"));
  await app.captureScreen("settings");

  await app.pressRow(app.t("settings:language"));
  await app.captureScreen("settings-language");
  await app.pressButton("close");

  for (const topic of ["privacy", "credits"]) {
    await app.pressRow(app.t(`about:${topic}.title`));
    await app.captureScreen(topic);
    await app.pressButton("back");
  }
  await app.captureScreen("settings-end");
  await app.pressRow(app.t("settings:password.title"));
  await app.pressButton("settings:password.submit");
  await app.captureScreen("change-password");
  await app.pressButton("back");

  await app.pressButton("settings:signOut");
  await expect(page.getByRole("dialog")).toBeVisible();
  await app.captureScreen("settings-confirm-sign-out");
});
