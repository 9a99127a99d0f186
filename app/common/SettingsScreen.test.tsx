import { screen } from "@testing-library/react-native";

import { pressControl, renderSignedIn } from "@/test/renderApp";

beforeEach(async () => {
  await renderSignedIn();
  await pressControl("tab", "School");
  await pressControl("button", /Settings/);
  await screen.findByText("Not asked");
});

it("switches the language at once", async () => {
  await pressControl("button", /Language/);

  await pressControl("radio", "Français");

  expect(await screen.findByRole("heading", { name: "Réglages" })).toBeOnTheScreen();
});

it("returns to Sign-in after a confirmed sign-out", async () => {
  await pressControl("button", "Sign out");

  await pressControl("button", "Sign out");

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});

it.each([
  [/Privacy/, /teachers can read their scores and exercise attempts/],
  [/Credits/, /Salamander Grand Piano/],
  [/Change password/, /other devices will be signed out/],
])("opens %s", async (rowName, expectedText) => {
  await pressControl("button", rowName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
