import { getDemoAccount } from "../browser/fixtures";
import {
  annotateScore,
  chooseFile,
  CORRECT_XML,
  openHomeworkTab,
  test,
} from "../browser/homeworkActions";

test("student", async ({ app, page }) => {
  await openHomeworkTab(app, getDemoAccount("lea.moreau"));
  await app.captureScreen("homework-list");
  for (const [title, state] of [
    ["Cadences in D", "corrected"],
    ["Figured bass", "late"],
    ["Chorale in G", "draft"],
  ]) {
    await app.pressRow(title);
    await app.captureScreen(`homework-${state}`);
    await app.pressButton("back");
  }
  await app.pressRow("German sixth");
  await app.captureScreen("homework-not-started");
  await page.route("**/files", () => undefined);
  await app.pressButton("homework:work.attach");
  await app.captureScreen("homework-attach");
  await chooseFile(app, "homework:files.choose", "Chœur en fa♯.pdf");
  await app.pressButton("homework:submit.confirm");
  await app.captureScreen("homework-uploading");
});

test("new student", async ({ app }) => {
  await openHomeworkTab(app, getDemoAccount("noe.petit"));
  await app.captureScreen("homework-empty");
});

test("teacher", async ({ app }) => {
  await openHomeworkTab(app, getDemoAccount("claire.vidal"));
  await app.captureScreen("homework-to-correct");
  await app.getControl("radio", "homework:teacher.assigned").click();
  await app.captureScreen("homework-assigned");
  await app.pressRow("Primary triads");
  await app.captureScreen("homework-recipients");
  await app.pressButton("back");

  await app.pressButton("homework:assign.title");
  await app.pressButton("homework:assign.send");
  await app.captureScreen("assign-missing-fields");
  await app.fillField("homework:assign.titleField", "The interrupted cadence");
  await app.fillField("homework:instructions", "Write the three upper voices over this bass.");
  await app.pressButton("homework:work.attach");
  await app.pressRow("Figured bass");
  await app.page.getByRole("radio", { name: "Harmony II" }).click();
  await app.captureScreen("assign-filled");
});

test("correction @wide", async ({ app }) => {
  await openHomeworkTab(app, getDemoAccount("claire.vidal"));
  await app.pressRow("Hugo Dumas");
  await app.captureScreen("correction-file");
  await app.pressButton("back");
  await app.pressRow("Nina Keller");
  await app.captureScreen("correction-suggested");
  await app.pressButton("correction:findings.accept", {
    title: app.t("harmony:rules.parallelOctaves.title"),
  });
  await app.pressButton("correction:findings.dismiss", {
    title: app.t("harmony:rules.parallelFifths.title"),
  });
  await annotateScore(app, "Use contrary motion");
  await app.fillField("correction:mark.label", "25");
  await app.captureScreen("correction-annotated-invalid-mark");
});

test("faultless submission", async ({ app, classroom, student, homeworkId, callApi }) => {
  await callApi(student, "POST", "/submissions", { homeworkId, content: CORRECT_XML });
  await openHomeworkTab(app, classroom.teacher);
  await app.pressRow("Alice Martin");
  await app.fillField("correction:mark.label", "18,5");
  await app.captureScreen("correction-no-findings");
  await app.pressButton("correction:return");
  await app.captureScreen("correction-returned");
});

test("submitted work", async ({ app, student, homeworkId, callApi }) => {
  await callApi(student, "POST", "/submissions", { homeworkId, content: CORRECT_XML });
  await openHomeworkTab(app, student);
  await app.pressRow("Cadences");
  await app.captureScreen("homework-submitted");
});

test("assignment with a file", async ({ app, page, classroom }) => {
  await openHomeworkTab(app, classroom.teacher);
  await app.pressButton("homework:assign.title");
  await app.fillField("homework:assign.titleField", "The interrupted cadence");
  await app.fillField("homework:instructions", "Write the three upper voices over this bass.");
  const heldRoute = new Promise((resolve) => void page.route("**/files", resolve));
  await app.pressButton("homework:work.attach");
  await chooseFile(app, "homework:files.chooseAny", "Bass.pdf");
  await app.captureScreen("assign-uploading");

  await (await heldRoute).continue();
  await app.getText("Bass.pdf").waitFor();
  await app.pressButton("homework:assign.send");
  await app.captureScreen("assign-sent");
});
