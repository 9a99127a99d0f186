import { enterAnswer, openExercise } from "../browser/exerciseActions";
import { expect, test } from "../browser/fixtures";
import { openBook, openChapter } from "../browser/schoolActions";

// All tests share one book, and admin.spec.ts adds a chapter to it, so its length varies.
test.beforeEach(async ({ app, page, student }) => {
  const bookResponse = page.waitForResponse("**/chapters");
  await app.signIn(student);
  await (await bookResponse).finished();
});

test("a chapter's video plays and seeks", async ({ app, page }) => {
  await openBook(app);
  await openChapter(app, "augmented-sixths");
  const video = page.locator("video");

  await app.pressRow("Watch the lesson");
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0.2);
  await video.evaluate((element) => (element.currentTime = element.duration - 0.5));

  await expect(video).toHaveJSProperty("ended", true, { timeout: 5_000 });
});

test("an example found by search plays and opens in the editor", async ({ app, page }) => {
  await openBook(app);
  await app.fillField("book:search", "neapolitan");
  await app.pressRow("The Neapolitan sixth");

  await app.pressButton("book:example.play", { number: "12.2" });
  await expect(app.getText("Playing bar 2")).toBeVisible();
  await app.pressButton("book:example.open");

  await expect(page.getByTestId("caret")).toBeVisible();
  await expect(app.getText("Example 12.2 – Borrowing from the minor")).toBeVisible();
});

test("a book never opened is read offline, and its mark is sent later", async ({
  app,
  student,
  callApi,
}) => {
  await app.setOffline(true);
  await openBook(app);
  await openChapter(app, "augmented-sixths");

  await expect(app.getText("Three colours")).toBeVisible();
  await expect(app.getText("Reconnect to watch the video.")).toBeVisible();
  await app.pressButton("book:markRead");
  await app.pressButton("back");
  await expect(app.getText(/^1 of \d+ read$/)).toBeVisible();
  await app.setOffline(false);

  await expect.poll(() => callApi(student, "GET", "/chapters/reads")).toHaveLength(1);
});

test("a rule card opens its chapter, and Back returns to the result", async ({ app }) => {
  await openExercise(app, "voiceLeading-1");
  await enterAnswer(app, "voiceLeading-1", 1);
  await app.pressButton("exercises:runner.submit");

  await app.pressRow(/^Chapter \d+ · /);
  await expect(app.getText(/^Chapter \d+ of \d+$/)).toBeVisible();
  await app.pressButton("back");

  await expect(app.getControl("button", "retry")).toBeVisible();
});
