import { createProfile } from "@/test/factories/accounts";
import { createAttempt } from "@/test/factories/exercises";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { failWith, failWithNetworkError, FakeServer } from "@/test/fakes/fakeServer";
import { openTestStore } from "@/test/openTestStore";

import { selectAttemptSummaries, submitAttempt } from "../attempts";
import { selectOutboxItems, setItemFailure } from "./outbox.slice";

const ONE_MINUTE_MS = 60_000;

let server;
let device;
let handleAttempt;

beforeEach(() => {
  jest.useFakeTimers();
  handleAttempt = jest.fn();
  server = new FakeServer({ "POST /attempts": handleAttempt });
  device = createFakeDevice();
});

async function queueAttempts(...ids) {
  const opened = await openTestStore(device);
  ids.forEach((id) => opened.store.dispatch(submitAttempt(createAttempt({ id }))));
  await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);
  return opened;
}

function listSentIds() {
  return server.listRequests("POST /attempts").map(({ body }) => body.id);
}

it("sends items queued offline in order after a reconnection", async () => {
  device.connectivity.setValue(false);
  await queueAttempts("a", "b", "c");

  device.connectivity.setValue(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentIds()).toEqual(["a", "b", "c"]);
});

it.each([
  ["a network error", failWithNetworkError],
  ["a 429", failWith(429, "rateLimited")],
  ["a 503", failWith(503)],
  ["a proxy's 403", failWith(403)],
])("retries after %s before it sends the next item", async (_, failure) => {
  handleAttempt.mockImplementationOnce(failure);

  await queueAttempts("a", "b");

  expect(listSentIds()).toEqual(["a", "a", "b"]);
});

it("backs off while the server keeps failing", async () => {
  handleAttempt.mockImplementation(failWith(500));

  await queueAttempts("a");

  expect(listSentIds().length).toBeLessThan(10);
});

it.each([
  [403, "forbidden"],
  [409, "idConflict"],
])("drops an item that the API refuses with %i, and gives the reason", async (status, code) => {
  handleAttempt.mockImplementation(failWith(status, code));

  const { store } = await queueAttempts("a");

  expect(store.getState()).toMatchObject({
    outbox: { items: [] },
    notices: { latest: { messageKey: "itemRefused", errorCode: code } },
  });
});

it("keeps an item when its account is deactivated", async () => {
  handleAttempt.mockImplementation(failWith(401, "invalidToken"));
  server.handlers["POST /auth/refresh"] = failWith(403, "accountInactive");

  const { store } = await queueAttempts("a");

  expect(selectOutboxItems(store.getState())).toHaveLength(1);
});

it("marks an invalid item as failed and continues", async () => {
  handleAttempt.mockImplementationOnce(failWith(422, "invalidRequest"));

  const { store } = await queueAttempts("a", "b");

  expect(selectOutboxItems(store.getState())).toMatchObject([
    { id: "a", failureCode: "invalidRequest" },
  ]);
});

it("sends a failed item again on retry", async () => {
  handleAttempt.mockImplementationOnce(failWith(422, "invalidRequest"));
  const { store } = await queueAttempts("a");

  store.dispatch(setItemFailure({ id: "a", failureCode: undefined }));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectOutboxItems(store.getState())).toEqual([]);
});

it("counts a queued attempt in the exercise's summary", async () => {
  device.connectivity.setValue(false);

  const { store } = await queueAttempts("a");

  expect(selectAttemptSummaries(store.getState())).toEqual([
    { exerciseId: "voiceLeading-1", attemptCount: 1, bestScore: 80 },
  ]);
});

describe("after a sign-out with a queued item", () => {
  beforeEach(async () => {
    device.connectivity.setValue(false);
    await (await queueAttempts("a")).closeStore({ isSignedOut: true });
    device.connectivity.setValue(true);
  });

  it("sends it when the same account returns", async () => {
    await queueAttempts();

    expect(listSentIds()).toEqual(["a"]);
  });

  it("does not send it for another account", async () => {
    await openTestStore(device, createProfile({ id: "student-2" }));
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);

    expect(listSentIds()).toEqual([]);
  });
});
