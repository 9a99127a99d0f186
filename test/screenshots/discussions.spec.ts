import { openDiscussions, reportMessage, sendMessage, startThread } from "../browser/chatActions";
import { expect, getDemoAccount, test } from "../browser/fixtures";

test("discussions", async ({ app }) => {
  await openDiscussions(app, getDemoAccount("lea.moreau"));
  await app.captureScreen("discussions");
  await app.pressRow("Chorale homework");
  await app.getText("Léa is right").waitFor();

  await app.setOffline(true);
  await sendMessage(app, "I can take the alto. Room 204 at half past eleven?");
  await app.captureScreen("thread-pending");
  await reportMessage(app, "Anyone free");
  await app.captureScreen("thread-reported");
});

test("empty, refused and hidden", async ({ app, page, student }) => {
  await page.routeWebSocket("**/ws?*", (socket) =>
    socket.onMessage((data) => {
      const { threadId, clientId } = JSON.parse(data);
      const author = { authorId: "other", authorName: "Bruno Keller" };
      const hidden = {
        id: "hidden",
        threadId,
        sequence: 1,
        state: "hidden",
        text: "",
        createdAt: new Date(),
      };
      socket.send(JSON.stringify({ type: "message", ...author, ...hidden }));
      socket.send(JSON.stringify({ type: "error", clientId, code: "notAMember" }));
    }),
  );
  await openDiscussions(app, student);
  await app.captureScreen("discussions-empty");
  await startThread(app, "Rehearsal");
  await app.captureScreen("thread-empty");

  await sendMessage(app, "Who has the tenor part?");
  await expect(app.getControl("button", "discard")).toBeVisible();
  await page.waitForTimeout(4_500);
  await app.captureScreen("thread-hidden-and-refused");
});
