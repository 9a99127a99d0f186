import { createChapter } from "@/test/factories/book";
import { createAttempt } from "@/test/factories/exercises";
import { createScore as buildScore } from "@/test/factories/scores";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { FakeServer } from "@/test/fakes/fakeServer";
import { openTestStore } from "@/test/openTestStore";

import { submitAttempt } from "./attempts";
import { addRefusedMessage, addReportedMessage, setDraft } from "./chat/chat.slice";
import { saveExerciseDraft } from "./exerciseDrafts.slice";
import { openStore } from "./openStore";
import { writeScoreFile } from "./scores/scoreFiles";
import { createScore, openScore } from "./scores/scores";
import { selectScoreRecord, setRecord } from "./scores/scores.slice";
import { selectUnsentCount } from "./signOut";

const SCORE = { ...buildScore([["C4/1"]]), title: "Chorale" };

let device;
let store;
let closeStore;

beforeEach(async () => {
  jest.useFakeTimers();
  new FakeServer({ "GET /chapters": () => [createChapter()] });
  device = createFakeDevice();
  ({ store, closeStore } = await openTestStore(device));
  await jest.advanceTimersByTimeAsync(100);
  device.connectivity.setValue(false);
});

async function signOutAndReturn() {
  await closeStore({ isSignedOut: true });
  ({ store } = await openTestStore(device));
}

async function createSyncedScore() {
  const scoreId = await store.dispatch(createScore(SCORE));
  const record = selectScoreRecord(store.getState(), scoreId);
  store.dispatch(setRecord({ ...record, syncState: "synced" }));
  return scoreId;
}

it.each([
  ["a queued attempt", submitAttempt(createAttempt())],
  ["an unsynced score", createScore(SCORE)],
  ["an exercise draft", saveExerciseDraft(createAttempt())],
  ["a message draft", setDraft({ threadId: "thread-1", text: "Hello" })],
  ["a refused message", addRefusedMessage({ threadId: "thread-1", clientId: "1", text: "Hello" })],
])("keeps %s, and counts it once", async (_, action) => {
  await store.dispatch(action);

  await signOutAndReturn();

  expect(selectUnsentCount(store.getState())).toBe(1);
});

it("keeps an edit that reached the file but not its record", async () => {
  const scoreId = await createSyncedScore();
  await store.dispatch(writeScoreFile(scoreId, { ...SCORE, title: "Edited" }, "later-save"));

  await signOutAndReturn();

  expect((await store.dispatch(openScore(scoreId))).score.title).toBe("Edited");
});

it("removes the book and the files of synced scores", async () => {
  await createSyncedScore();
  await jest.advanceTimersByTimeAsync(100);

  await closeStore({ isSignedOut: true });

  expect([...device.fileStorage.values.keys()]).toEqual([]);
});

it("removes stored values that the server also has", async () => {
  await createSyncedScore();
  store.dispatch(addReportedMessage("message-1"));
  await jest.advanceTimersByTimeAsync(100);

  await closeStore({ isSignedOut: true });

  expect([...device.keyValueStorage.values.values()].join()).not.toMatch(/Chorale|message-1/);
});

it("deletes the cached documents before anybody else can sign in", async () => {
  jest.spyOn(device, "clearDocumentCache");
  await closeStore({ isSignedOut: true });

  await openStore({ device, session: undefined });

  expect(device.clearDocumentCache).toHaveBeenCalledTimes(1);
});
