import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl, renderSignedIn } from "@/test/renderApp";

const MESSAGE = {
  id: "message-1",
  threadId: "thread-1",
  sequence: 1,
  clientId: "client-1",
  authorId: "teacher-1",
  authorName: "Irène Fabre",
  isFromTeacher: true,
  text: "Bring your chorale.",
  state: "sent",
  createdAt: "2026-03-10T08:52:00Z",
};
const THREAD = {
  id: "thread-1",
  classId: "class-1",
  title: "Chorale homework",
  lastMessageAt: MESSAGE.createdAt,
  lastMessage: MESSAGE,
  unreadCount: 1,
};

beforeEach(async () => {
  await renderSignedIn({
    handlers: {
      "GET /threads": () => [THREAD],
      "GET /threads/thread-1/messages": () => [MESSAGE],
      "PUT /threads/thread-1/read": () => "",
    },
  });
  await pressControl("tab", "School");
  await pressControl("button", /Discussions/);
  await pressControl("button", /Chorale homework/);
  await screen.findByText("Bring your chorale.");
});

it("keeps the draft when the thread is closed", async () => {
  fireEvent.changeText(screen.getByLabelText("Write a message"), "Half a thought");
  await pressControl("button", "Back");

  await pressControl("button", /Chorale homework/);

  expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
});

it("clears the unread count of an opened thread", async () => {
  await pressControl("button", "Back");

  expect(screen.queryByLabelText("1 unread message")).toBeNull();
});

it("does not send a message over 2,000 characters", () => {
  fireEvent.changeText(screen.getByLabelText("Write a message"), "x".repeat(2_001));

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});
