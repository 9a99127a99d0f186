import { createTokenResponse } from "@/test/factories/accounts";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { API_URL, failWith, failWithNetworkError, FakeServer } from "@/test/fakes/fakeServer";

import { SessionManager } from "./sessionManager";

async function signIn(device = createFakeDevice()) {
  const manager = new SessionManager(API_URL, device);
  await manager.signIn({ identifier: "alice.martin", password: "any password" });
  return { manager, device, session: manager.getState().session };
}

async function relaunchApp(device) {
  const manager = new SessionManager(API_URL, device);
  await manager.restoreSession();
  return manager.getState();
}

it("keeps the tokens out of ordinary storage", async () => {
  new FakeServer();

  const { device } = await signIn();

  expect([...device.keyValueStorage.values.values()].join()).not.toMatch(/access-1|refresh-1/);
});

it("refreshes once for concurrent 401 responses", async () => {
  const server = new FakeServer({
    "POST /auth/refresh": () => createTokenResponse({ accessToken: "access-2" }),
    "GET /me": ({ authorization }) =>
      authorization === "Bearer access-2" ? {} : failWith(401, "invalidToken")(),
  });
  const { session } = await signIn();

  await Promise.all([1, 2, 3].map(() => session.http.get("/me")));

  expect(server.listRequests("POST /auth/refresh")).toHaveLength(1);
});

it.each([
  ["a network error", failWithNetworkError],
  ["a server error", failWith(503)],
  ["a proxy's 401", failWith(401)],
  ["a proxy's 403", failWith(403)],
])("stays signed in after %s at refresh", async (_, handler) => {
  new FakeServer({ "POST /auth/refresh": handler });
  const { device } = await signIn();

  const state = await relaunchApp(device);

  expect(state.status).toBe("signedIn");
});

it.each([
  [401, "invalidToken"],
  [403, "accountInactive"],
])("signs out after the API's %i at refresh", async (status, code) => {
  new FakeServer({ "POST /auth/refresh": failWith(status, code) });
  const { device } = await signIn();

  const state = await relaunchApp(device);

  expect(state).toEqual({ status: "signedOut", reason: code });
});

it("opens Sign-in after a reinstall that kept the keychain", async () => {
  new FakeServer();
  const { device } = await signIn();
  device.keyValueStorage.values.clear();

  expect((await relaunchApp(device)).status).toBe("signedOut");
});

it("opens Sign-in when secure storage cannot be read", async () => {
  new FakeServer();
  const { device } = await signIn();
  jest.spyOn(device.secureStorage, "getItem").mockRejectedValue(new Error("decryption failed"));

  expect((await relaunchApp(device)).status).toBe("signedOut");
});

it("sends no request of a session that has ended", async () => {
  const server = new FakeServer();
  const { manager, session } = await signIn();
  await manager.signOut();

  await Promise.allSettled([session.http.get("/me")]);

  expect(server.listRequests("GET /me")).toEqual([]);
});

it("does not store a refresh that arrives after sign-out", async () => {
  new FakeServer();
  const { manager, session, device } = await signIn();

  await Promise.all([session.refreshTokens(), manager.signOut()]);

  expect((await relaunchApp(device)).status).toBe("signedOut");
});
