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
