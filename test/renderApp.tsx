import { act, fireEvent, render, screen } from "@testing-library/react-native";

import AppRoot from "@/app/AppRoot";
import { CredentialStore } from "@/services/session/credentialStore";

import { createProfile, createTokenResponse } from "./factories/accounts";
import { createFakeDevice } from "./fakes/fakeDevice";
import { API_URL, FakeServer } from "./fakes/fakeServer";

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 400 };

/** Renders the app on Sign-in. `handlers` are the routes of its `FakeServer`. */
export async function renderSignedOut({ handlers, device = createFakeDevice() } = {}) {
  const server = new FakeServer(handlers);
  render(<AppRoot apiUrl={API_URL} device={device} />);
  await screen.findByRole("heading", { name: "Sign in" });
  return { server, device };
}

/** Renders the app with a stored session of `user`. */
export async function renderSignedIn({
  handlers,
  user = createProfile(),
  device = createFakeDevice(),
} = {}) {
  const credentials = createTokenResponse({ user });
  const server = new FakeServer({ "POST /auth/refresh": () => credentials, ...handlers });
  await new CredentialStore(device).writeCredentials(credentials);
  render(<AppRoot apiUrl={API_URL} device={device} />);
  await screen.findByRole("tab", { name: "School" });
  return { server, device };
}

export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

/** Jest has no layout engine; this gives every view that measures itself a phone's width. */
export function emitLayoutEvents() {
  screen.root
    .findAll((node) => typeof node.type === "string" && node.props.onLayout)
    .forEach((node) =>
      fireEvent(node, "layout", { persist: jest.fn(), nativeEvent: { layout: PHONE_LAYOUT } }),
    );
}
