import { getDemoAccount } from "./fixtures";

/** Drives the web console, in English. */
export class ConsolePage {
  constructor(page) {
    this.page = page;
  }

  async signIn() {
    const { identifier, password } = getDemoAccount("admin");
    await this.page.goto("/admin");
    await this.page.locator("#identifier").fill(identifier);
    await this.page.locator("#password").fill(password);
    await this.page.keyboard.press("Enter");
    await this.page.waitForURL("**/admin/people");
  }

  async followLink(name) {
    await this.page.getByRole("link", { name, exact: true }).click();
  }

  async pressButton(name) {
    await this.page.getByRole("button", { name, exact: true }).click();
  }

  async previewRoster(...lines) {
    const buffer = Buffer.from(["Nom;Prénom;Courriel;Classe", ...lines].join("\r\n"));
    await this.page.goto("/admin/roster");
    await this.page.locator("#file").setInputFiles({ name: "a.csv", mimeType: "text/csv", buffer });
    await this.page.locator("main button").click();
  }
}
