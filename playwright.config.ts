import { randomInt } from "node:crypto";

import { defineConfig } from "@playwright/test";
import which from "which";

import { requirePythonPath, SERVER_DIRECTORY } from "./scripts/commands";

// Workers evaluate this file again, and inherit the port through the environment.
const port = (process.env.E2E_PORT ??= String(randomInt(20_000, 30_000)));
const baseURL = `http://127.0.0.1:${port}`;
const screenshots = { testDir: "test/screenshots", testMatch: "*.spec.ts", timeout: 240_000 };

export default defineConfig({
  tsconfig: "tsconfig.lint.json",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Paris",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { ...screenshots, name: "screenshots-light", use: { deviceScaleFactor: 2 } },
    {
      ...screenshots,
      name: "screenshots-dark",
      use: { deviceScaleFactor: 2, colorScheme: "dark" },
    },
    {
      ...screenshots,
      name: "screenshots-french",
      use: { deviceScaleFactor: 2, locale: "fr-FR", viewport: { width: 320, height: 568 } },
    },
    {
      ...screenshots,
      name: "screenshots-landscape",
      grep: /@wide/,
      use: { viewport: { width: 844, height: 390 } },
    },
    {
      ...screenshots,
      name: "screenshots-tablet",
      grep: /@wide/,
      use: { viewport: { width: 820, height: 1180 } },
    },
  ],
  webServer: {
    command: `exec "${requirePythonPath()}" -m dev --scratch`,
    cwd: SERVER_DIRECTORY,
    env: { PORT: port, BCRYPT_COST: "4" },
    url: `${baseURL}/health`,
    timeout: 120_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
  },
});
