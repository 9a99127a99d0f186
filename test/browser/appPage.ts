import { expect } from "@playwright/test";

import { I18N_BY_LANGUAGE } from "@/locales/i18n";

import { findAccessibilityProblems } from "./accessibility";

const ANIMATION_DURATION_MS = 500;
const AUDITED_PROJECTS = ["screenshots-light", "screenshots-dark"];
/** Chromium's own line for a refused or failed request, which tests cause on purpose. */
const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Drives the app through what a user sees, in the language of the test's locale. */
export class AppPage {
  consoleProblems = [];

  constructor(page, locale, testInfo) {
    this.page = page;
    this.language = locale.slice(0, 2);
    this.t = I18N_BY_LANGUAGE[this.language].t;
    this.screenshotDirectory = testInfo.project.name.replace("-", "/");
    this.isAudited = AUDITED_PROJECTS.includes(testInfo.project.name);
    page.on("pageerror", (error) => this.consoleProblems.push(error.stack));
    page.on("console", (message) => {
      const isProblem = ["error", "warning"].includes(message.type());
      if (isProblem && !FAILED_REQUEST_PATTERN.test(message.text())) {
        this.consoleProblems.push(message.text());
      }
    });
  }

  /** Finds a control by its translation key. */
  getControl(role, key, values) {
    return this.page.getByRole(role, { name: this.t(key, values), exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async pressButton(key, values) {
    await this.getControl("button", key, values).last().click();
  }

  /** Presses the row or card whose text includes `text`. */
  async pressRow(text) {
    await this.page.getByRole("button", { name: text }).first().click();
  }

  async fillField(key, text) {
    await this.getControl("textbox", key).fill(text);
  }

  async openTab(name) {
    await this.getControl("tab", `tabs.${name}`).click();
  }

  async submitSignIn({ identifier, password }) {
    await this.page.goto("/");
    await this.fillField("auth:identifier", identifier);
    await this.fillField("auth:password", password);
    await this.pressButton("auth:signIn.submit");
  }

  async signIn(account) {
    await this.submitSignIn(account);
    await this.getControl("tab", "tabs.school").waitFor();
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
  }

  /** A problem fails the test without stopping it, so that one run reports every screen. */
  async checkAccessibility(screenName) {
    expect.soft(await findAccessibilityProblems(this.page), screenName).toEqual([]);
  }

  async captureScreen(name) {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({ path: `${this.screenshotDirectory}/${name}.png` });
    if (this.isAudited) {
      await this.checkAccessibility(name);
    }
  }
}
