import { expect, getDemoAccount, test } from "../browser/fixtures";
import { openTimetable } from "../browser/timetableActions";

const MS_PER_WEEK = 7 * 24 * 3600 * 1000;

test("a teacher's weekly session, its edit and its cancellation reach a student", async ({
  app: teacherApp,
  createApp,
  classroom,
  student,
}) => {
  await teacherApp.signIn(classroom.teacher);
  await openTimetable(teacherApp);
  await teacherApp.pressButton("timetable:form.createTitle");
  await teacherApp.fillField("timetable:form.title", "Counterpoint");
  await teacherApp.fillField("timetable:form.location", "Room 12");
  await teacherApp.getControl("radio", "timetable:form.weekly").click();
  await teacherApp.pressButton("timetable:form.save");
  await teacherApp.pressRow("Counterpoint");

  const studentApp = await createApp();
  await studentApp.signIn(student);
  await expect(studentApp.getText("Room 12 · Irène Fabre")).toBeVisible();

  await teacherApp.pressButton("timetable:detail.edit");
  await teacherApp.fillField("timetable:form.location", "https://meet.example.org/fugue");
  await teacherApp.getControl("radio", "timetable:scopes.following").click();
  await teacherApp.pressButton("timetable:form.save");
  await teacherApp.pressButton("timetable:cancel.action");
  await teacherApp.pressButton("timetable:confirm");
  await teacherApp.getControl("button", "timetable:restore.action").waitFor();

  await openTimetable(studentApp);
  await expect(studentApp.page.getByRole("button", { name: /18:00, Cancelled/ })).toBeVisible();
  await studentApp.pressButton("timetable:nextWeek");
  await studentApp.pressRow("Counterpoint");
  await expect(studentApp.getText("18:00 – 19:00 · Every week")).toBeVisible();
  await expect(studentApp.getControl("button", "timetable:detail.join")).toBeVisible();
});

test("the week strip follows the arrows beyond a year", async ({ app, page, student }) => {
  await app.signIn(student);
  await openTimetable(app);

  for (let weekIndex = 0; weekIndex < 55; weekIndex++) {
    await app.pressButton("timetable:nextWeek");
  }

  await expect(page.getByRole("radio", { checked: true })).toBeInViewport();
});

test("Home and the exercises open from the cache a week later, without a server", async ({
  app,
  page,
}) => {
  await app.signIn(getDemoAccount("lea.moreau"));
  for (const endpoint of ["listExercises", "getUpcomingTimetable", "listHomework"]) {
    await page.waitForFunction((name) => JSON.stringify(localStorage).includes(name), endpoint);
  }
  await page.route("**/*", (route) =>
    route.request().resourceType() === "xhr" ? route.abort() : route.continue(),
  );
  await page.clock.setSystemTime(Date.now() + MS_PER_WEEK);

  await page.reload();

  await expect(app.getText("Room 204 · Claire Vidal")).toBeVisible();
  await expect(app.getText("Latest feedback")).toBeVisible();
  await app.pressButton("tabs.exercises");
  await expect(page.getByRole("button", { name: /Level 1/ })).toBeVisible();
});
