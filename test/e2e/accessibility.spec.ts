import { ConsolePage } from "../browser/consolePage";
import { openExercise } from "../browser/exerciseActions";
import { getDemoAccount, test } from "../browser/fixtures";
import { openScoreCard } from "../browser/scoreActions";

async function checkScreen(app, expectedText) {
  await app.getText(expectedText).first().waitFor();
  await app.checkAccessibility(`the screen that shows "${expectedText}"`);
}

test("a student's main screens are accessible", async ({ app, page }) => {
  await page.goto("/");
  await checkScreen(app, "Forgotten password");
  await app.signIn(getDemoAccount("lea.moreau"));
  await checkScreen(app, "Latest feedback");
  await app.openTab("homework");
  await checkScreen(app, "Open score");
  await app.openTab("school");
  await checkScreen(app, "Continue chapter");
  await openExercise(app, "voiceLeading-1");
  await checkScreen(app, "Chord 1 of");
  await app.pressButton("close");
  await checkScreen(app, "Pitch check");
  await app.openTab("scores");
  await openScoreCard(app, "Minuet in F");
  await checkScreen(app, "Saved");
});

test("a teacher's main screens are accessible in the dark theme", async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await app.signIn(getDemoAccount("claire.vidal"));
  await checkScreen(app, "Start correcting");
  await app.pressRow("Nina Keller");
  await checkScreen(app, "Suggested findings");
  await app.pressButton("back");
  await app.pressButton("homework:assign.title");
  await checkScreen(app, "Due date");
});

test("the console's main pages are accessible", async ({ app, page }) => {
  await page.goto("/admin");
  await app.checkAccessibility("sign-in");
  await new ConsolePage(page).signIn();

  for (const path of ["people", "people/new/student", "classes", "book", "moderation", "ranking"]) {
    await page.goto(`/admin/${path}`);
    await app.checkAccessibility(path);
  }
});
