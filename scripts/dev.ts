// Runs the server, restarted on each change, and the app with Fast Refresh, both behind one address.
import { spawn } from "node:child_process";
import { createServer, type IncomingMessage } from "node:http";
import type { Socket } from "node:net";
import { join } from "node:path";
import { createProxyServer } from "httpxy";
import { root, toolEnvironment } from "./commands.ts";

const PORT = Number(process.env.PORT ?? 4100);
const [SERVER_PORT, METRO_PORT] = [PORT + 1, PORT + 2];
const FOR_THE_SERVER = /^\/(api|mcp|oauth|\.well-known)(\/|\?|$)/;

const serverSettings = {
  DATA_DIR: join(root, ".cache", "dev", "data"),
  PUBLIC_URL: `http://localhost:${PORT}`,
  ...process.env,
  HOST: "127.0.0.1",
  PORT: String(SERVER_PORT),
};
const children = [
  spawn(process.execPath, ["--watch", "--watch-preserve-output", "server/src/cli.ts"], {
    cwd: root,
    env: serverSettings,
    stdio: "inherit",
  }),
  spawn(process.execPath, [join(root, "node_modules/expo/bin/cli"), "start", "--port", String(METRO_PORT)], {
    cwd: join(root, "app"),
    env: toolEnvironment(),
    stdio: "inherit",
  }),
];

// One origin, as in production, so that the sign-in cookie and the socket behave the same.
const proxy = createProxyServer();
const routeOf = ({ url = "" }: IncomingMessage): { target: string } => ({
  target: `http://127.0.0.1:${FOR_THE_SERVER.test(url) ? SERVER_PORT : METRO_PORT}`,
});
const front = createServer((request, response) => {
  // The app treats this like any outage, and tries again.
  proxy.web(request, response, routeOf(request)).catch(() => response.destroy());
})
  .on("upgrade", (request, socket, head) => {
    proxy.ws(request, socket as Socket, routeOf(request), head).catch(() => socket.destroy());
  })
  .listen(PORT, process.env.HOST ?? "127.0.0.1");

function stop(): void {
  for (const child of children) child.kill();
  front.close().closeAllConnections();
}
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stop);
for (const child of children) child.on("exit", stop);
front.on("error", (error) => {
  console.error(error.message);
  stop();
});
