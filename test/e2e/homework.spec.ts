import { readFileSync } from "node:fs";

import { format, subDays } from "date-fns";

import { expect } from "../browser/fixtures";
import {
  annotateScore,
  chooseFile,
  CORRECT_XML,
  FAULTY_XML,
  openHomeworkTab,
  test,
} from "../browser/homeworkActions";
import { pressPianoKeys, selectMenuItem } from "../browser/scoreActions";

test("acceptance 8: homework reaches the student, and is late after its due date", async ({
  app,
  createApp,
  classroom,
  student,
  callApi,
}) => {
  const teacherApp = await openHomeworkTab(await createApp(), classroom.teacher);
  await teacherApp.pressButton("homework:assign.title");
  await teacherApp.fillField("homework:assign.titleField", "A first melody");
  await teacherApp.fillField("homework:instructions", "Write four notes.");
  await teacherApp.pressRow("Due date");
  await teacherApp.page
    .locator("input[type=date]")
    .fill(format(subDays(new Date(), 2), "yyyy-MM-dd"));
  await teacherApp.pressButton("done");
  await teacherApp.pressButton("homework:assign.send");
  await expect(teacherApp.getText("Homework sent")).toBeVisible();

  await app.signIn(student);
  await expect(app.getControl("tab", "tabs.home")).toHaveAttribute("aria-selected", "true");
  await app.pressRow("A first melody");
  await app.pressButton("homework:work.newScore");
  await app.pressButton("scores:create");
  await pressPianoKeys(app, "E4 G4");
  await selectMenuItem(app, "editor:sheets.submit");
  await app.pressButton("homework:submit.confirm");
  await app.pressButton("back");

  await expect(app.getText(/^Late$/)).toBeVisible();
  const [{ id }] = await callApi(student, "GET", "/submissions");
  const { status, scoreContent } = await callApi(student, "GET", `/submissions/${id}`);
  expect([status, scoreContent.match(/(?<=<step>)\w/g)]).toEqual(["late", ["E", "G"]]);
});

test("acceptance 9: the student sees the mark and accepted findings, and is locked out", async ({
  app,
  createApp,
  classroom,
  student,
  homeworkId,
  callApi,
}) => {
  await openHomeworkTab(app, student);
  await app.pressRow("Cadences");
  await app.pressButton("homework:work.start");
  await selectMenuItem(app, "editor:sheets.submit");
  await app.pressButton("homework:submit.confirm");
  await expect(app.getText("Homework submitted")).toBeVisible();

  const teacherApp = await openHomeworkTab(await createApp(), classroom.teacher);
  await teacherApp.pressRow("Alice Martin");
  await teacherApp.pressButton("correction:findings.accept", { title: "Parallel fifths" });
  await annotateScore(teacherApp, "Keep <this> note");
  await teacherApp.fillField("correction:mark.label", "15");
  await teacherApp.fillField("correction:comment", "Use contrary motion.");
  await teacherApp.pressButton("correction:return");
  await expect(teacherApp.getText("Nothing to correct").last()).toBeVisible();

  await app.page.reload();
  await app.openTab("homework");
  await app.pressRow("Cadences");
  for (const text of [
    "15 / 20",
    "Use contrary motion.",
    /^Corrected$/,
    /^Parallel fifths$/,
    "Keep <this> note",
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
  await expect(app.getText("Parallel octaves")).toHaveCount(0);
  await expect(app.page.getByTestId("annotation-ink")).toHaveAttribute("d", /^M.+a.+M.+L/);
  await expect(app.page.getByRole("button", { name: /Submit|Open score/ })).toHaveCount(0);
  await expect(
    callApi(student, "POST", "/submissions", { homeworkId, content: CORRECT_XML }),
  ).rejects.toThrow("409");

  await app.pressButton("homework:work.print");
  await expect(app.page.frameLocator("#print-frame").locator("body")).toContainText(
    "Keep <this> note",
  );
});

test("a resubmission is announced, and the teacher keeps the draft", async ({
  app,
  classroom,
  student,
  homeworkId,
  callApi,
}) => {
  await callApi(student, "POST", "/submissions", { homeworkId, content: FAULTY_XML });
  await callApi(classroom.students[1], "POST", "/submissions", { homeworkId, content: FAULTY_XML });
  await openHomeworkTab(app, classroom.teacher);
  await app.pressRow("Alice Martin");
  await app.pressButton("correction:findings.acceptAll");
  await app.fillField("correction:mark.label", "14,5");
  const { id } = await callApi(student, "POST", "/submissions", {
    homeworkId,
    content: CORRECT_XML,
  });

  await app.pressButton("correction:returnAndNext");
  await expect(app.getText("The checker found no error.")).toBeVisible();
  await expect(app.getText("handed in a new version").first()).toBeVisible();
  await app.pressButton("correction:returnAndNext");

  await expect(app.page.getByRole("heading", { name: "Bruno Keller" })).toBeVisible();
  expect(await callApi(student, "GET", `/submissions/${id}`)).toMatchObject({
    mark: 14.5,
    annotations: [],
  });
});

test("a file needs a connection, and comes back with an annotated file", async ({
  app,
  createApp,
  classroom,
  student,
  homeworkId,
  callApi,
}) => {
  await openHomeworkTab(app, student);
  await app.pressRow("Cadences");
  await app.pressButton("homework:work.attach");
  await chooseFile(app, "homework:files.choose", "Chœur en fa♯.pdf");
  await app.setOffline(true);
  await app.pressButton("homework:submit.confirm");
  await expect(app.page.getByRole("dialog").getByText("You are offline")).toBeVisible();
  await app.setOffline(false);
  await app.pressButton("homework:submit.confirm");
  await expect(app.getText("Homework submitted")).toBeVisible();

  const teacherApp = await openHomeworkTab(await createApp(), classroom.teacher);
  await teacherApp.pressRow("Alice Martin");
  const [download] = await Promise.all([
    teacherApp.page.waitForEvent("download"),
    teacherApp.pressRow("Chœur en fa♯.pdf"),
  ]);
  await chooseFile(teacherApp, "correction:attachFile", "Corrigé.pdf");
  await teacherApp.getText("Corrigé.pdf").waitFor();
  await teacherApp.fillField("correction:mark.label", "12");
  await teacherApp.pressButton("correction:return");
  await expect(teacherApp.getText("Returned to Alice Martin")).toBeVisible();

  expect(readFileSync(await download.path(), "utf8")).toBe("%PDF-1.4");
  expect(await callApi(student, "GET", "/submissions")).toMatchObject([
    { homeworkId, file: { name: "Chœur en fa♯.pdf" }, annotatedFile: { name: "Corrigé.pdf" } },
  ]);
});

test("an edit changes the recipients and keeps the attached score", async ({
  app,
  classroom,
  homeworkId,
  callApi,
}) => {
  await openHomeworkTab(app, classroom.teacher);
  await app.getControl("radio", "homework:teacher.assigned").click();
  await app.pressRow("Cadences");
  await app.pressButton("homework:assign.editTitle");
  await app.getControl("radio", "homework:assign.chosenStudents").click();
  await app.page.getByRole("checkbox", { name: "David Novak" }).click();
  await app.pressButton("homework:assign.save");

  await expect(app.getText(/^Missing$/)).toHaveCount(3);
  expect(await callApi(classroom.teacher, "GET", "/homework")).toMatchObject([
    { id: homeworkId, scoreTitle: "Cadences in D" },
  ]);
});
