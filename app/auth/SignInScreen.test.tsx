import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { createProfile, createTokenResponse } from "@/test/factories/accounts";
import { failWith, failWithNetworkError } from "@/test/fakes/fakeServer";
import { pressControl, renderSignedOut } from "@/test/renderApp";

async function submitCredentials() {
  fireEvent.changeText(screen.getByLabelText("Identifier"), "alice.martin");
  fireEvent.changeText(screen.getByLabelText("Password"), "any password");
  await pressControl("button", "Sign in");
}

it("opens the student's tabs after a successful sign-in", async () => {
  await renderSignedOut();

  await submitCredentials();

  expect(await screen.findByRole("tab", { name: "Exercises" })).toBeOnTheScreen();
});

it.each([
  ["Identifier or password incorrect", failWith(401, "invalidCredentials")],
  ["Account not active – contact the school", failWith(403, "accountInactive")],
  ["Too many tries. Wait a few minutes and try again.", failWith(429, "rateLimited")],
  ["The school cannot be reached. Check your connection and try again.", failWithNetworkError],
])("shows: %s", async (expectedMessage, handler) => {
  await renderSignedOut({ handlers: { "POST /auth/login": handler } });

  await submitCredentials();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("asks for a missing identifier", async () => {
  await renderSignedOut();

  await pressControl("button", "Sign in");

  expect(await screen.findByText("Enter your identifier.")).toBeOnTheScreen();
});

it("leads from Forgotten password to the code form", async () => {
  await renderSignedOut({ handlers: { "POST /auth/forgot": () => "" } });
  fireEvent.changeText(screen.getByLabelText("Identifier"), "alice.martin");
  await pressControl("button", "Forgotten password");

  await pressControl("button", "Send a code");

  expect(await screen.findByLabelText("Code")).toBeOnTheScreen();
});

it("points an administrator to the web console", async () => {
  const credentials = createTokenResponse({ user: createProfile({ role: "admin" }) });
  await renderSignedOut({ handlers: { "POST /auth/login": () => credentials } });

  await submitCredentials();

  expect(await screen.findByText("Use the web console")).toBeOnTheScreen();
});

it("offers Retry when the account's stored work cannot be read", async () => {
  const { device } = await renderSignedOut();
  jest.spyOn(device.keyValueStorage, "getItem").mockRejectedValue(new Error("I/O error"));

  await submitCredentials();

  expect(await screen.findByText("Your saved work could not be opened")).toBeOnTheScreen();
});

it("announces a field's error to a screen reader", async () => {
  await renderSignedOut();

  await pressControl("button", "Sign in");
  await screen.findByText("Enter your identifier.");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter your identifier.");
});
