import { expect } from "../browser/fixtures";
import { FAULTY_XML, openHomeworkTab, test } from "../browser/homeworkActions";

test.beforeEach(async ({ app, callApi, classroom, student, homeworkId }) => {
  await callApi(student, "POST", "/submissions", { homeworkId, content: FAULTY_XML });
  await openHomeworkTab(app, classroom.teacher);
  await app.pressRow("Alice Martin");
});

test("Erase removes the tapped annotation and keeps the other", async ({ app, page }) => {
  const system = page.getByTestId("score-system").first();
  const ink = page.getByTestId("annotation-ink");
  await app.getControl("radio", "correction:tools.circle").click();
  await system.click({ position: { x: 230, y: 130 } });
  const firstCirclePath = await ink.getAttribute("d");
  const { x, y, width, height } = await ink.boundingBox();
  await system.click({ position: { x: 120, y: 40 } });
  await expect(ink).not.toHaveAttribute("d", firstCirclePath);
  const secondCirclePath = (await ink.getAttribute("d")).replace(firstCirclePath, "");

  await app.getControl("radio", "correction:tools.erase").click();
  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(ink).toHaveAttribute("d", secondCirclePath);
});

test("playback shows a cursor on the submission until Stop", async ({ app, page }) => {
  const cursor = page.getByTestId("column-highlight");
  await app.pressButton("homework:work.play");
  await expect(cursor).toBeVisible();

  await app.pressButton("homework:work.stop");

  await expect(cursor).toBeHidden();
});
