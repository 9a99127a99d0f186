import { createChapter } from "@/test/factories/book";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { failWithNetworkError, FakeServer } from "@/test/fakes/fakeServer";
import { openTestStore } from "@/test/openTestStore";

import { selectChapters } from "./book.slice";

const LARGE_BODY_LENGTH = 3_000_000;

let device;
let server;

beforeEach(() => {
  jest.useFakeTimers();
  const chapters = [createChapter({ body: "x".repeat(LARGE_BODY_LENGTH) })];
  server = new FakeServer({ "GET /chapters": () => chapters });
  device = createFakeDevice();
});

async function launchApp() {
  const { store, closeStore } = await openTestStore(device);
  await jest.advanceTimersByTimeAsync(100);
  await closeStore({ isSignedOut: false });
  return store.getState();
}

it("opens a large book offline although no screen has shown it", async () => {
  await launchApp();
  server.handlers["GET /chapters"] = failWithNetworkError;
  device.connectivity.setValue(false);

  const [chapter] = selectChapters(await launchApp());

  expect(chapter.body.en).toHaveLength(LARGE_BODY_LENGTH);
});

it("keeps a large book out of AsyncStorage", async () => {
  await launchApp();

  expect([...device.keyValueStorage.values.values()].join("").length).toBeLessThan(10_000);
});

it("replaces a corrupt file", async () => {
  await device.fileStorage.setItem("student-1/book.json", "{");

  expect(selectChapters(await launchApp())).toHaveLength(1);
});
