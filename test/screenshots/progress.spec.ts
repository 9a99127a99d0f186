import { openProgress } from "../browser/exerciseActions";
import { expect, getDemoAccount, test } from "../browser/fixtures";

test("ranked student @wide", async ({ app }) => {
  await app.signIn(getDemoAccount("lea.moreau"));
  await openProgress(app);
  await expect(app.getText(app.t("progress:weeklyAverage"))).toBeVisible();
  await app.captureScreen("progress");

  await app
    .getText(app.t("progress:frequentErrors"))
    .evaluate((heading) => heading.scrollIntoView());
  await app.setOffline(true);
  await app.captureScreen("progress-history-offline");
});

for (const [identifier, name] of [
  ["hugo.dumas", "progress-unranked"],
  ["noe.petit", "progress-empty"],
]) {
  test(name, async ({ app }) => {
    await app.signIn(getDemoAccount(identifier));
    await openProgress(app);
    await expect(app.getText(app.t("progress:exercises"))).toBeVisible();
    await app.captureScreen(name);
  });
}

test("progress loading and error", async ({ app, page, student }) => {
  const heldRoutes = [];
  await page.route("**/progress", (route) => heldRoutes.push(route));
  await app.signIn(student);
  await openProgress(app);
  await app.captureScreen("progress-loading");

  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(app.getText(app.t("progress:loadFailed"))).toBeVisible();
  await app.captureScreen("progress-error");
});
