import type { Server } from "node:http";
import { LIVE_PATH, LIVE_UNAUTHENTICATED, LiveHello, type LiveMessage } from "@wiki/contract/live";
import { type WebSocket, WebSocketServer } from "ws";
import type { Person } from "../core/actor.ts";
import { SECOND } from "../core/clock.ts";
import { decodeHint, type Hint } from "../core/hints.ts";
import type { Services } from "../core/services.ts";
import { authenticatePerson, stillSignedIn } from "../features/auth/sessions.ts";

const HELLO_WITHIN = 10 * SECOND;
const MOST_SOCKETS_A_USER = 100;
const PING_EVERY = 25 * SECOND;

/** Forwards the database's hints to the sockets of the users they concern. Returns a way to stop. */
export async function serveLiveUpdates(server: Server, services: Services): Promise<() => void> {
  const socketsByUser = new Map<string, Map<WebSocket, Person>>();
  const awaitingPong = new WeakSet<WebSocket>();
  const sockets = new WebSocketServer({ server, path: LIVE_PATH, maxPayload: 4096 });

  const drop = (socket: WebSocket) => (error: unknown) => {
    services.log.failure("socket_failed", error);
    socket.terminate();
  };

  async function admit(socket: WebSocket, hello: string): Promise<void> {
    const person = (await authenticatePerson(services, LiveHello.parse(JSON.parse(hello)).accessToken))
      ?.actor;
    if (!person) return socket.close(LIVE_UNAUTHENTICATED);
    if (socket.readyState !== socket.OPEN) return;
    const own = socketsByUser.get(person.userId) ?? new Map<WebSocket, Person>();
    // The oldest goes, since it is the likeliest to have been abandoned.
    if (own.size >= MOST_SOCKETS_A_USER) [...own.keys()].at(-MOST_SOCKETS_A_USER)?.terminate();
    socketsByUser.set(person.userId, own.set(socket, person));
    socket.once("close", () => {
      own.delete(socket);
      if (own.size === 0) socketsByUser.delete(person.userId);
    });
    send(socket, { type: "ready" });
  }

  async function closeIfSignedOut(socket: WebSocket, { userId, sessionId }: Person): Promise<void> {
    if (!(sessionId && (await stillSignedIn(services, userId, sessionId))))
      socket.close(LIVE_UNAUTHENTICATED);
  }

  function forward({ userId, topic, id }: Hint): void {
    for (const [socket, person] of socketsByUser.get(userId) ?? []) {
      send(socket, { type: "hint", topic, id });
      if (topic === "account") closeIfSignedOut(socket, person).catch(drop(socket));
    }
  }

  // Devices that reconnect sign in again and refetch, which covers whatever was missed.
  function disconnectAll(): void {
    for (const socket of sockets.clients) socket.terminate();
  }

  sockets.on("connection", (socket) => {
    const impatience = setTimeout(() => socket.terminate(), HELLO_WITHIN).unref();
    socket.on("error", drop(socket)).on("pong", () => awaitingPong.delete(socket));
    socket.once("message", (hello) => {
      clearTimeout(impatience);
      admit(socket, String(hello)).catch(drop(socket));
    });
  });

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      awaitingPong.add(socket);
      socket.ping();
    }
  }, PING_EVERY).unref();

  await services.database.engine.listen((payload) => forward(decodeHint(payload)), disconnectAll);
  return () => {
    clearInterval(heartbeat);
    sockets.close();
    disconnectAll();
  };
}

function send(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}
