import { openDiscussions, sendMessage, startThread } from "../browser/chatActions";
import { ConsolePage } from "../browser/consolePage";
import { test } from "../browser/fixtures";

const DESKTOP_VIEWPORT = { width: 1200, height: 800 };
/** For each picture, a page of the console and the links to follow from it. */
const PAGES = {
  people: ["/people"],
  "people-no-match": ["/people?search=nobody"],
  "person-new": ["/people/new/student"],
  person: ["/people?search=moreau", "td a"],
  "person-erase": ["/people?search=moreau", "td a", "a[href$=erase]"],
  roster: ["/roster"],
  classes: ["/classes"],
  class: ["/classes?search=harmony", "td a"],
  "class-move": ["/classes?search=harmony", "a[href$=move]"],
  timetable: ["/classes?search=harmony", "a[href$=sessions]"],
  session: ["/classes?search=harmony", "a[href$=sessions]", "td a"],
  book: ["/book"],
  chapter: ["/book?search=augmented", "td a"],
  "chapter-preview": ["/book?search=augmented", "td a", "button[name=preview]"],
  moderation: ["/moderation"],
  "moderation-message": ["/moderation", "td a"],
  ranking: ["/ranking"],
  grades: ["/ranking", "a[href*=years]"],
  crashes: ["/crashes"],
  "not-found": ["/missing"],
};

test.beforeEach(async ({ page, locale }) => {
  // The French pictures keep their narrow viewport, which shows the console on a phone.
  if (locale !== "fr-FR") {
    await page.setViewportSize(DESKTOP_VIEWPORT);
  }
});

test("console pages", async ({ app, page, student, reportLastMessage }) => {
  await openDiscussions(app, student);
  await startThread(app, "Rehearsal");
  await sendMessage(app, "Concert tickets for sale, write to me.");
  await reportLastMessage();

  await page.goto("/admin");
  await app.captureScreen("console-sign-in");
  await new ConsolePage(page).signIn();

  for (const [name, [path, ...selectors]] of Object.entries(PAGES)) {
    await page.goto(`/admin${path}`);
    for (const selector of selectors) {
      await page.locator(selector).first().click();
    }
    await app.captureScreen(`console-${name}`);
  }
});

test("roster import", async ({ app, page, student }) => {
  const admin = new ConsolePage(page);
  await admin.signIn();

  await admin.previewRoster("Roy;Anne;anne;Écriture 1", "Petit;;petit@example.org;Écriture 1");
  await app.captureScreen("console-roster-problems");
  await admin.previewRoster(`Lebœuf;Noé;${student.identifier}@example.org;Écriture 1`);
  await app.captureScreen("console-roster-preview");
  await page.locator("input[value=sheet]").check();
  await page.locator("main button").click();
  await app.captureScreen("console-activation-sheet");
});
