import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { httpClient, signIn } from "./clients.ts";

const CLI = join(import.meta.dirname, "../server/src/cli.ts");

/** Starts the command as an operator does. Rejects with its output if it exits before it is ready. */
export function startProcess(env, command?) {
  return spawnProcess(env, command).ready;
}

/** Like `startProcess`, for a test that acts before the server is `ready`. */
export function spawnProcess(env, command = [process.execPath, CLI]) {
  const [program, ...args] = command;
  const child = spawn(program, args, {
    env: { PATH: process.env.PATH, PORT: "0", RATE_LIMITS: "off", ...env },
  });
  const closed = once(child, "close");
  const { promise: ready, resolve, reject } = Promise.withResolvers();
  const server = {
    url: "",
    output: "",
    pid: child.pid,
    ready,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await closed;
    },
    async lastMailTo(email) {
      const key = /mailbox#key=(\S+)/.exec(server.output)[1];
      return (await httpClient(server).post("/api/mailbox", { key })).items.find((mail) => mail.to === email);
    },
    signIn: (email?) => signIn(server, email),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => {
      server.output += text;
      server.url ||= /is ready at (\S+)\n/.exec(server.output)?.[1] ?? "";
      if (server.url) resolve(server);
    });
  }
  void closed.then(() => reject(new Error(server.output)));
  // A server that is killed while it starts has nobody waiting for it.
  ready.catch(() => undefined);
  return server;
}
