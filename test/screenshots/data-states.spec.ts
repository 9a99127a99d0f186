import { getDemoAccount, test } from "../browser/fixtures";

const DATA_URL_PATTERN =
  /\/(chapters|exercises|homework|progress|scores|sessions|students|submissions\/pending|threads)(\?|$)/;

/** For each account, its tabs and the namespaces of the screens under School. */
const DATA_SCREENS = [
  {
    role: "student",
    identifier: "lea.moreau",
    tabs: ["home", "scores", "exercises", "homework"],
    schoolScreens: ["timetable", "book", "chat", "progress"],
  },
  {
    role: "teacher",
    identifier: "claire.vidal",
    tabs: ["home", "homework", "students"],
    schoolScreens: [],
  },
];

for (const { role, identifier, tabs, schoolScreens } of DATA_SCREENS) {
  async function visitScreens(app, onScreen) {
    for (const tab of tabs) {
      await app.openTab(tab);
      await onScreen(`${role}-${tab}`);
    }
    await app.openTab("school");
    for (const namespace of schoolScreens) {
      await app.pressRow(new RegExp(`^${app.t(`${namespace}:title`)}`));
      await onScreen(`${role}-${namespace}`);
      await app.pressButton("back");
    }
  }

  test(`${role}'s screens while loading`, async ({ app, page }) => {
    await page.route(DATA_URL_PATTERN, () => undefined);
    await app.signIn(getDemoAccount(identifier));
    await visitScreens(app, (name) => app.captureScreen(`loading-${name}`));
  });

  test(`${role}'s screens after a failure`, async ({ app, page }) => {
    await page.route(DATA_URL_PATTERN, (route) => route.abort());
    await app.signIn(getDemoAccount(identifier));
    await visitScreens(app, (name) => app.captureScreen(`error-${name}`));
  });

  test(`${role}'s screens offline`, async ({ app }) => {
    await app.signIn(getDemoAccount(identifier));
    await visitScreens(app, () =>
      app.getControl("progressbar", "loading").first().waitFor({ state: "hidden" }),
    );
    await app.setOffline(true);
    await visitScreens(app, (name) => app.captureScreen(`offline-${name}`));
  });
}
