import { once } from "node:events";

import WebSocket from "ws";

import { startEchoServer } from "@/dev/chat/echoServer";

import { ChatSocket } from "./chatSocket";

const MESSAGE = { threadId: "thread-1", text: "Chœur", clientId: "client-1" };

let server;
let chatSocket;
let serverSocket;
let firstBroadcast;

beforeEach(async () => {
  let accessToken = "first";
  server = await startEchoServer();
  const session = {
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    getAccessToken: () => accessToken,
    refreshTokens: async () => (accessToken = "second"),
  };
  chatSocket = new ChatSocket(session, (url) => new WebSocket(url));
  firstBroadcast = new Promise((onMessage) =>
    chatSocket.connect({ onConnected: jest.fn(), onMessage }),
  );
  [serverSocket] = await once(server, "connection");
});

afterEach(() => {
  chatSocket.disconnect();
  server.close();
});

function replaceServerHandler(handler) {
  serverSocket.removeAllListeners("message").on("message", handler);
}

it("passes on the broadcast of an acked message", async () => {
  await chatSocket.sendMessage(MESSAGE);

  expect(await firstBroadcast).toMatchObject(MESSAGE);
});

it("reconnects with a fresh token", async () => {
  serverSocket.terminate();

  const [, request] = await once(server, "connection");

  expect(request.url).toBe("/ws?token=second");
});

it("fails with a network error when the socket closes before the ack", async () => {
  replaceServerHandler(() => serverSocket.terminate());

  await expect(chatSocket.sendMessage(MESSAGE)).rejects.toMatchObject({ code: "network" });
});

it.each([
  ["notAMember", 403],
  ["rateLimited", 429],
])("turns the error frame %s into status %i", async (code, status) => {
  replaceServerHandler(() => serverSocket.send(JSON.stringify({ type: "error", code })));

  await expect(chatSocket.sendMessage(MESSAGE)).rejects.toEqual({ code, status, isFromApi: true });
});
