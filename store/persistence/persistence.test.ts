import { attemptsApi } from "@/services/attempts.service";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { FakeServer } from "@/test/fakes/fakeServer";
import { openTestStore } from "@/test/openTestStore";

import { selectAttemptSummaries } from "../attempts";
import { saveExerciseDraft } from "../exerciseDrafts.slice";
import { selectStoredQueries } from "./queryCache";

const DRAFTS_KEY = "account.student-1.exerciseDrafts";
const DRAFT = { exerciseId: "voiceLeading-1", seed: 0, answer: "{}", durationSec: 5 };
const SUMMARIES = [{ exerciseId: "voiceLeading-1", attemptCount: 2, bestScore: 90 }];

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
    const data = "x".repeat(400_000);
    const queries = {
      older: { endpointName, originalArgs, data, fulfilledTimeStamp: 1 },
      newer: { endpointName: "listMessages", data, fulfilledTimeStamp: 2 },
    };

    expect(Object.keys(selectStoredQueries(queries))).toEqual([expectedKey]);
  },
);
