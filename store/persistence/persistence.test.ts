import { attemptsApi } from "@/services/attempts.service";
import { createAttempt } from "@/test/factories/exercises";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { FakeServer } from "@/test/fakes/fakeServer";
import { openTestStore } from "@/test/openTestStore";

import { selectAttemptSummaries, submitAttempt } from "../attempts";
import { saveExerciseDraft } from "../exerciseDrafts.slice";
import { selectStoredQueries } from "./queryCache";
import { removeItem, selectOutboxItems } from "../outbox/outbox.slice";
import { mergeSummaries } from "../scores/scores.slice";

const DRAFTS_KEY = "account.student-1.exerciseDrafts";
const DRAFT = { exerciseId: "voiceLeading-1", seed: 0, answer: "{}", durationSec: 5 };
const SUMMARIES = [{ exerciseId: "voiceLeading-1", attemptCount: 2, bestScore: 90 }];

/** Escaping and UTF-8 triple its size. */
const LONG_TEXT = '"和'.repeat(10_000);
const LONG_OUTBOX = Array.from({ length: 30 }, (_, index) =>
  submitAttempt(createAttempt({ id: `attempt-${index}`, answer: LONG_TEXT })),
);

let device;

beforeEach(() => {
  jest.useFakeTimers();
  new FakeServer({ "GET /attempts/summary": () => SUMMARIES });
  device = createFakeDevice();
});

async function storeDraftAndResponse({ isSignedOut }) {
  const { store, closeStore } = await openTestStore(device);
  store.dispatch(saveExerciseDraft(DRAFT));
  await store.dispatch(attemptsApi.endpoints.summarizeAttempts.initiate());
  await closeStore({ isSignedOut });
}

async function storeOffline(actions) {
  device.connectivity.setValue(false);
  const { store, closeStore } = await openTestStore(device);
  await Promise.all(actions.map(store.dispatch));
  await closeStore({ isSignedOut: false });
}

it("reopens with the cached responses", async () => {
  await storeDraftAndResponse({ isSignedOut: false });

  const { store } = await openTestStore(device);

  expect(selectAttemptSummaries(store.getState())).toEqual(SUMMARIES);
});

it("deletes the cached responses at sign-out", async () => {
  await storeDraftAndResponse({ isSignedOut: true });

  const { store } = await openTestStore(device);

  expect(selectAttemptSummaries(store.getState())).toEqual([]);
});

it("does not overwrite user data after a failed read", async () => {
  await storeDraftAndResponse({ isSignedOut: false });
  const storedValue = device.keyValueStorage.values.get(DRAFTS_KEY);
  jest.spyOn(device.keyValueStorage, "getItem").mockRejectedValue(new Error("database is locked"));

  await expect(openTestStore(device)).rejects.toThrow("database is locked");
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.keyValueStorage.values.get(DRAFTS_KEY)).toBe(storedValue);
});

it("sets a corrupt value aside and opens", async () => {
  jest.spyOn(console, "log").mockImplementationOnce(() => undefined);
  device.keyValueStorage.values.set(DRAFTS_KEY, '{"byExerciseId":');

  await openTestStore(device);

  expect(device.keyValueStorage.values.get(`${DRAFTS_KEY}.corrupt`)).toBe('{"byExerciseId":');
});

it("posts a notice when a write fails", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const { store } = await openTestStore(device);
  jest.spyOn(device.keyValueStorage, "setItem").mockRejectedValue(new Error("disk is full"));

  store.dispatch(saveExerciseDraft(DRAFT));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(store.getState().notices.latest).toEqual({ messageKey: "writeFailed" });
});

it("stores a queued item without waiting for a timer", async () => {
  const { store } = await openTestStore(device);

  store.dispatch(submitAttempt(createAttempt()));
  await jest.advanceTimersByTimeAsync(0);

  expect(device.keyValueStorage.values.get("account.student-1.outbox")).toContain("attempt-1");
});

it.each([
  ["a long outbox", LONG_OUTBOX],
  [
    "5,000 scores",
    [mergeSummaries(Array.from({ length: 5_000 }, (_, id) => ({ id, title: "和".repeat(120) })))],
  ],
  [
    "many large responses",
    Array.from({ length: 30 }, (_, studentId) =>
      attemptsApi.util.upsertQueryData(
        "listAttempts",
        { studentId },
        { pages: [[createAttempt({ answer: LONG_TEXT })]], pageParams: [0] },
      ),
    ),
  ],
])("keeps every AsyncStorage value under 1 MB with %s", async (_, actions) => {
  await storeOffline(actions);

  const byteCounts = [...device.keyValueStorage.values.values()].map((value) =>
    Buffer.byteLength(value),
  );

  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

it("reopens with the whole of a long outbox", async () => {
  await storeOffline(LONG_OUTBOX);

  const { store } = await openTestStore(device);

  expect(selectOutboxItems(store.getState())).toHaveLength(30);
});

it("deletes the file of a long outbox once it is empty", async () => {
  await storeOffline(LONG_OUTBOX);

  await storeOffline(LONG_OUTBOX.map((_, index) => removeItem(`attempt-${index}`)));

  expect([...device.fileStorage.values.keys()]).toEqual([]);
});

it("stores the essential and the newest responses when not all fit", () => {
  const data = "x".repeat(300_000);
  const queries = {
    essential: { endpointName: "listExercises", fulfilledTimeStamp: 1, data },
    older: { endpointName: "other", fulfilledTimeStamp: 2, data },
    newer: { endpointName: "other", fulfilledTimeStamp: 3, data },
  };

  expect(Object.keys(selectStoredQueries(queries))).toEqual(["essential", "newer"]);
});

it.each([
  ["getUpcomingTimetable", undefined, "older"],
  ["listHomework", undefined, "older"],
  ["getProgress", {}, "older"],
  ["getProgress", { studentId: "student-2" }, "newer"],
])(
  "of an older %s(%j) and a newer response, keeps the %s",
  (endpointName, originalArgs, expectedKey) => {
    const data = "x".repeat(500_000);
    const queries = {
      older: { endpointName, originalArgs, data, fulfilledTimeStamp: 1 },
      newer: { endpointName: "listMessages", data, fulfilledTimeStamp: 2 },
    };

    expect(Object.keys(selectStoredQueries(queries))).toEqual([expectedKey]);
  },
);
