import { act, screen } from "@testing-library/react-native";

import { createProfile } from "@/test/factories/accounts";
import { createSubmission } from "@/test/factories/homework";
import { FakeServer } from "@/test/fakes/fakeServer";
import { emitLayoutEvents, pressControl, renderSignedIn } from "@/test/renderApp";

const TEACHER = createProfile({ id: "teacher-1", role: "teacher", teacher: null });
const TIMESTAMP = "2026-03-10T08:52:00Z";
const MAX_RENDERED_ROW_COUNT = 50;
const SCORES = createRows(500, (name) => ({
  title: name,
  staves: 2,
  updatedAt: TIMESTAMP,
  revision: 1,
}));
const STUDENTS = createRows(500, (name) => ({
  displayName: name,
  schoolClass: TEACHER.classes[0],
  grade: 5,
  overdueCount: 0,
}));

// Jest has no layout engine, and FlashList renders every row that has no height.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

function createRows(count, createFields) {
  return Array.from({ length: count }, (_, index) => ({
    id: `row-${index}`,
    ...createFields(`Row ${index}`, index),
  }));
}

async function countRenderedRows() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  emitLayoutEvents();
  return (await screen.findAllByText(/^Row \d+$/)).length;
}

it("renders only the first of 500 scores", async () => {
  await renderSignedIn({ handlers: { "GET /scores": () => SCORES } });

  await pressControl("tab", "Scores");

  expect(await countRenderedRows()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});

it("renders only the first of 500 students", async () => {
  await renderSignedIn({ user: TEACHER, handlers: { "GET /students": () => STUDENTS } });

  await pressControl("tab", "Students");

  expect(await countRenderedRows()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});

it("renders only the newest of 10,000 messages", async () => {
  const thread = {
    id: "thread-1",
    classId: "class-1",
    title: "Cadences",
    lastMessageAt: TIMESTAMP,
    unreadCount: 0,
  };
  const messages = createRows(10_000, (text, index) => ({
    text,
    sequence: 10_000 - index,
    authorName: "Yuki Sato",
    state: "sent",
    createdAt: TIMESTAMP,
  }));
  await renderSignedIn({
    handlers: {
      "GET /threads": () => [thread],
      "GET /threads/thread-1/messages": () => messages,
      "PUT /threads/thread-1/read": () => "",
    },
  });

  await pressControl("tab", "School");
  await pressControl("button", /Discussions/);
  await pressControl("button", /Cadences/);

  expect(await countRenderedRows()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});

it("refuses an attachment over 25 MB", async () => {
  const { device } = await renderSignedIn({ user: TEACHER });
  device.documentPicker.setNextDocument("scan.pdf", Buffer.alloc(25 * 1024 * 1024 + 1));
  await pressControl("tab", "Homework");
  await pressControl("button", "Assign homework");
  await pressControl("button", "Attach a score or file");

  await pressControl("button", /Choose a file/);

  expect(await screen.findByText(/This file is over 25 MB/)).toBeOnTheScreen();
});

it("shows Home from the cache while every request hangs", async () => {
  const handlers = { "GET /submissions/pending": () => [createSubmission()] };
  const { device } = await renderSignedIn({ user: TEACHER, handlers });
  await screen.findByText("Alice Martin");
  screen.unmount();
  await jest.advanceTimersByTimeAsync(100);
  const requestSpy = jest
    .spyOn(FakeServer.prototype, "handleRequest")
    .mockReturnValue(new Promise(() => undefined));

  await renderSignedIn({ user: TEACHER, device });
  requestSpy.mockRestore();

  expect(screen.getByText("Alice Martin")).toBeOnTheScreen();
});
