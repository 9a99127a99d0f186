export async function openTimetable(app) {
  await app.openTab("home");
  await app.pressButton("timetable:title");
  await app.getControl("button", "timetable:nextWeek").waitFor();
}
