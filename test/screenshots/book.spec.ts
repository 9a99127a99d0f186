import { enterAnswer, openExercise } from "../browser/exerciseActions";
import { getDemoAccount, test } from "../browser/fixtures";
import { openBook, openChapter } from "../browser/schoolActions";
import { createChapter } from "../factories/book";

async function scrollToTop(locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

test("book", async ({ app }) => {
  await app.signIn(getDemoAccount("lea.moreau"));
  await openBook(app);
  await app.captureScreen("book");
  await app.fillField("book:search", "cadence");
  await app.captureScreen("book-search");
  await app.fillField("book:search", "zarzuela");
  await app.captureScreen("book-no-match");
  await app.pressButton("book:clearSearch");

  await openChapter(app, "fifths-and-octaves");
  await app.pressButton("book:example.play", { number: "4.1" });
  await app.captureScreen("chapter-read");
  await scrollToTop(app.getControl("heading", "book:practise"));
  await app.captureScreen("chapter-end");
  await app.pressButton("back");
  await openChapter(app, "modulation");
  await app.captureScreen("chapter-list-markup");
});

test("chapter video", async ({ app, page, student }) => {
  await app.signIn(student);
  await openBook(app);
  await openChapter(app, "augmented-sixths");
  await app.captureScreen("chapter");
  await app.setOffline(true);
  await app.captureScreen("chapter-offline");
  await app.setOffline(false);

  const heldRoute = new Promise((resolve) => void page.route("**/videos/*", resolve, { times: 1 }));
  await app.pressRow(app.t("book:video.play"));
  await app.captureScreen("chapter-buffering");
  await (await heldRoute).abort();
  await app.captureScreen("chapter-video-failed");
  await app.pressRow(app.t("book:video.failed"));
  await app.getText(app.t("book:video.buffering")).waitFor({ state: "hidden" });
  await app.captureScreen("chapter-video");
});

test("rule card's chapter", async ({ app, page, student }) => {
  await app.signIn(student);
  await openExercise(app, "voiceLeading-1");
  await enterAnswer(app, "voiceLeading-1", 1);
  await app.pressButton("exercises:runner.submit");
  await page
    .getByRole("button", { name: /^Chap\w+ \d+ · / })
    .first()
    .scrollIntoViewIfNeeded();
  await app.captureScreen("result-chapter-link");
});

test("empty book", async ({ app, page, student }) => {
  await page.route("**/chapters", (route) => route.fulfill({ json: [] }));
  await app.signIn(student);
  await app.openTab("school");
  await app.pressRow(app.t("book:summary"));
  await app.captureScreen("book-empty");
});

test("recovery from a malformed chapter", async ({ app, page, student }) => {
  const chapter = createChapter({ examples: [null] });
  await page.route("**/chapters", (route) => route.fulfill({ json: [chapter] }));
  await app.signIn(student);
  await openBook(app);
  await app.pressRow(chapter.title.en);
  await app.getControl("button", "recovery.restart").waitFor();
  await app.captureScreen("recovery");
  // React logs the error that the boundary caught.
  app.consoleProblems = app.consoleProblems.filter((text) => !text.startsWith("TypeError"));
});
