import { once } from "node:events";

import { test as base, expect } from "@playwright/test";
import { WebSocket } from "ws";

import demoAccounts from "@/dev/accounts.json";

import { AppPage } from "./appPage";

export { expect };

export function getDemoAccount(identifier) {
  return demoAccounts.find((account) => account.identifier === identifier);
}

async function fetchAccessToken(request, { identifier, password }) {
  const response = await request.post("/auth/login", { data: { identifier, password } });
  return (await response.json()).accessToken;
}

export const test = base.extend({
  /** The app on one phone. A console error or warning fails the test. */
  app: async ({ page, locale }, provide, testInfo) => {
    const app = new AppPage(page, locale, testInfo);
    await provide(app);
    expect(app.consoleProblems).toEqual([]);
  },

  /** Returns a function that opens the app on one more phone. */
  createApp: async ({ browser, locale }, provide, testInfo) => {
    const apps = [];
    await provide(async () => {
      apps.push(new AppPage(await browser.newPage(), locale, testInfo));
      return apps.at(-1);
    });
    await Promise.all(apps.map((app) => app.page.close()));
    expect(apps.flatMap((app) => app.consoleProblems)).toEqual([]);
  },

  /** A new class with a `teacher` and four `students`, used by this test alone. */
  classroom: async ({ request }, provide) => {
    await provide(await (await request.post("/dev/classrooms")).json());
  },

  student: async ({ classroom }, provide) => {
    await provide(classroom.students[0]);
  },

  /** Returns a function that calls the API as an account and returns the parsed response. */
  callApi: async ({ request }, provide) => {
    await provide(async (account, method, url, data) => {
      const headers = { Authorization: `Bearer ${await fetchAccessToken(request, account)}` };
      const response = await request.fetch(url, { method, data, headers, failOnStatusCode: true });
      return response.status() === 204 ? undefined : response.json();
    });
  },

  /** Returns a function by which three classmates report the first student's last message. */
  reportLastMessage: async ({ baseURL, request, callApi, classroom }, provide) => {
    const [author, ...reporters] = classroom.students;
    const fetchMessage = async () => (await callApi(author, "GET", "/threads"))[0]?.lastMessage;
    await provide(async () => {
      await expect.poll(fetchMessage).toBeTruthy();
      const messageId = (await fetchMessage()).id;
      for (const reporter of reporters) {
        const token = await fetchAccessToken(request, reporter);
        const socket = new WebSocket(`${baseURL}/ws?token=${token}`);
        await once(socket, "open");
        socket.send(JSON.stringify({ type: "report", messageId }));
        await once(socket, "message");
        socket.close();
      }
    });
  },
});
