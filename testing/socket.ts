import { once } from "node:events";
import { expect } from "vitest";
import { WebSocket } from "ws";

/** A live socket that has been admitted or refused. `closed` gives the close code. */
export async function openSocket(server, accessToken) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/api/live`);
  const messages = [];
  const closed = new Promise((resolve) => socket.once("close", resolve));
  socket.on("message", (data) => messages.push(JSON.parse(String(data))));
  await once(socket, "open");
  socket.send(JSON.stringify({ accessToken }));
  await Promise.race([once(socket, "message"), closed]);
  return {
    messages,
    closed,
    hinted: (id) => expect.poll(() => messages.some((message) => message.id === id)).toBe(true),
  };
}
