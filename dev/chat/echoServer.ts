import { randomUUID } from "node:crypto";
import { once } from "node:events";

import type { Schemas } from "@/types/resources";
import { WebSocketServer } from "ws";

/** Starts a stand-in for the chat on a free loopback port. It acks each message and echoes it. */
export async function startEchoServer(): Promise<WebSocketServer> {
  const server = new WebSocketServer({ host: "127.0.0.1", port: 0, path: "/ws" });
  let sequence = 0;

  server.on("connection", (socket) => {
    socket.on("message", (data) => {
      const frame = JSON.parse(data.toString()) as Schemas["ClientFrame"];
      if (frame.type !== "message") {
        return;
      }
      const ack: Schemas["AckFrame"] = { type: "ack", clientId: frame.clientId, id: randomUUID() };
      const echo: Schemas["MessageFrame"] = {
        ...frame,
        id: ack.id,
        sequence: ++sequence,
        authorId: null,
        authorName: "Echo",
        isFromTeacher: false,
        state: "sent",
        createdAt: new Date().toISOString(),
      };
      socket.send(JSON.stringify(ack));
      server.clients.forEach((client) => client.send(JSON.stringify(echo)));
    });
  });
  await once(server, "listening");
  return server;
}
