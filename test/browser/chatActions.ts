export async function openDiscussions(app, account) {
  await app.signIn(account);
  await app.openTab("school");
  await app.pressRow(app.t("chat:title"));
}

export async function startThread(app, title) {
  await app.pressButton("chat:create.title");
  await app.fillField("chat:create.subject", title);
  await app.pressButton("chat:create.confirm");
  await app.getControl("textbox", "chat:write").waitFor();
}

export async function sendMessage(app, text) {
  await app.fillField("chat:write", text);
  await app.pressButton("chat:send");
}

export async function reportMessage(app, text) {
  await app.pressRow(text);
  await app.pressButton("chat:report.confirm");
}
