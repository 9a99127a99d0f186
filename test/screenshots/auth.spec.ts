import { expect, getDemoAccount, test } from "../browser/fixtures";

test("sign-in", async ({ app, page, student }) => {
  await page.goto("/");
  await expect(app.getControl("heading", "auth:signIn.title")).toBeVisible();
  await app.captureScreen("sign-in");

  await app.submitSignIn({ ...student, password: "not the password" });
  await app.captureScreen("sign-in-incorrect");

  await app.submitSignIn(getDemoAccount("paul.girard"));
  await app.captureScreen("sign-in-inactive");

  await page.route("**/auth/login", () => undefined);
  await app.submitSignIn(student);
  await app.captureScreen("sign-in-submitting");
  await expect(app.getText(app.t("errors:timeout"))).toBeVisible();
  await app.captureScreen("sign-in-timeout");
});

test("password reset", async ({ app, page, student }) => {
  await page.goto("/");
  await app.fillField("auth:identifier", student.identifier);
  await app.pressButton("auth:forgot.title");
  await app.captureScreen("forgot-password");

  await app.pressButton("auth:forgot.submit");
  await expect(app.getText(app.t("auth:reset.codeSent"))).toBeVisible();
  await app.captureScreen("reset-sent");
});

test("administrator", async ({ app }) => {
  await app.submitSignIn(getDemoAccount("admin"));
  await expect(app.getControl("button", "auth:admin.open")).toBeVisible();
  await app.captureScreen("admin-notice");
});
