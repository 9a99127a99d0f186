import { expect, getDemoAccount, test } from "../browser/fixtures";

test("acceptance 1: a fresh install reaches only Sign-in, with no sign-up", async ({
  app,
  page,
}) => {
  await page.goto("/");

  await expect(app.getControl("heading", "auth:signIn.title")).toBeVisible();
  await expect(page.getByRole("button").filter({ hasText: /\w/ })).toHaveText([
    "Sign in",
    "Forgotten password",
    "I have a code",
  ]);
  await expect(page.getByRole("tab")).toHaveCount(0);
});

test("acceptance 2: a deactivated account is told so and loads no data", async ({ app, page }) => {
  const apiPaths = [];
  page.on("request", (request) => {
    if (request.resourceType() === "xhr") {
      apiPaths.push(new URL(request.url()).pathname);
    }
  });

  await app.submitSignIn(getDemoAccount("paul.girard"));

  await expect(app.getText("Account not active – contact the school")).toBeVisible();
  expect(apiPaths).toEqual(["/auth/login"]);
});

test("a wrong password is reported", async ({ app, student }) => {
  await app.submitSignIn({ ...student, password: "not the password" });

  await expect(app.getText("Identifier or password incorrect")).toBeVisible();
});

test("a session survives a restart", async ({ app, page, student }) => {
  await app.signIn(student);

  await page.reload();

  await expect(app.getControl("tab", "tabs.exercises")).toBeVisible();
});

test("a mailed code sets a new password and signs in", async ({ app, page, request, student }) => {
  async function findMailedCode() {
    const mails = await (await request.get("/dev/mail")).json();
    const mail = mails.find(({ recipient }) => recipient.startsWith(student.identifier));
    return mail?.body.match(/\w{4}-\w{4}-\w{4}/)[0];
  }
  await page.goto("/");
  await app.pressButton("auth:forgot.title");
  await app.fillField("auth:identifier", student.identifier);
  await app.pressButton("auth:forgot.submit");
  await expect.poll(findMailedCode).toBeDefined();

  await app.fillField("auth:reset.code", await findMailedCode());
  await app.fillField("auth:reset.newPassword", "a brand new phrase");
  await app.pressButton("auth:reset.submit");

  await expect(app.getControl("tab", "tabs.exercises")).toBeVisible();
});
