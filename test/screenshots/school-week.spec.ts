import { expect, getDemoAccount, test } from "../browser/fixtures";
import { openTimetable } from "../browser/timetableActions";

test("student's week @wide", async ({ app }) => {
  await app.signIn(getDemoAccount("lea.moreau"));
  await expect(app.getText("Ear training")).toBeVisible();
  await app.captureScreen("home-student");
  await app.openTab("school");
  await app.captureScreen("school-student");
  await openTimetable(app);
  await app.captureScreen("timetable");
  await app.pressRow("Ear training");
  await app.captureScreen("session-online");
});

test("new student's week", async ({ app }) => {
  await app.signIn(getDemoAccount("noe.petit"));
  await expect(app.getText(app.t("home:sessions.empty"))).toBeVisible();
  await expect(app.getText(app.t("home:homework.empty"))).toBeVisible();
  await app.captureScreen("home-student-empty");
  await openTimetable(app);
  await app.captureScreen("timetable-empty");
});

test("teacher's week @wide", async ({ app }) => {
  await app.signIn(getDemoAccount("claire.vidal"));
  await app.captureScreen("home-teacher");
  await openTimetable(app);
  await app.captureScreen("timetable-teacher");
  await app.pressButton("timetable:form.createTitle");
  await app.getControl("radio", "timetable:form.weekly").click();
  await app.pressButton("timetable:form.save");
  await app.captureScreen("session-form-invalid");
  await app.pressButton("close");
  await app.pressButton("discard");
  await app.pressRow("Room 204 · Harmony II");
  await app.captureScreen("session-teacher");
  await app.pressButton("timetable:cancel.action");
  await app.captureScreen("session-cancel");
});

test("students", async ({ app }) => {
  await app.signIn(getDemoAccount("claire.vidal"));
  await app.openTab("students");
  await app.page.getByRole("radio", { name: "Harmony II" }).click();
  await app.captureScreen("students");
  await app.pressRow(app.t("students:overview.title"));
  await app.captureScreen("students-class");
  await app.pressRow("Léa Moreau");
  await app.captureScreen("student-progress");
  await app.pressRow(/\d{4} · /);
  await app.captureScreen("student-attempt");
  await app.pressButton("back");
  await app.getControl("radio", "students:sections.submissions").click();
  await app.captureScreen("student-submissions");
  await app.getControl("radio", "students:sections.scores").click();
  await app.captureScreen("student-scores");
  await app.pressRow(app.t("students:scores.staves", { count: 2 }));
  await app.captureScreen("student-score");
});

test("new teacher's Home", async ({ app, page, classroom }) => {
  await page.route("**/students", (route) => route.fulfill({ json: [] }));
  await app.signIn(classroom.teacher);
  await app.captureScreen("home-teacher-empty");
  await app.openTab("students");
  await app.captureScreen("students-empty");
});
