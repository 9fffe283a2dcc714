import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { type Clock, systemClock } from "./core/clock.ts";
import type { Log } from "./core/log.ts";
import type { Services } from "./core/services.ts";
import { inboundSecretOf, type Settings } from "./core/settings.ts";
import { createHttpApp } from "./entry/http/app.ts";
import { Jobs } from "./entry/jobs.ts";
import { serveLiveUpdates } from "./entry/socket.ts";
import { DevMailbox } from "./outside/dev-mailbox.ts";
import { smtpMailer } from "./outside/smtp-mailer.ts";
import { loadKeyFile } from "./storage/master-key.ts";
import { openDatabase } from "./storage/open.ts";
import { StartError } from "./storage/start-error.ts";

export interface RunningServer {
  services: Services;
  port: number;
  stop(): Promise<void>;
}

export interface ServerOptions {
  log: Log;
  clock?: Clock;
  /** Off in tests, which run a chore at the moment they choose. */
  chores?: boolean;
}

export async function startServer(
  settings: Settings,
  { log, clock = systemClock, chores = true }: ServerOptions,
): Promise<RunningServer> {
  // The port is taken first, so that a clash is reported before anything is written.
  const ready = Promise.withResolvers<RequestListener>();
  const http = createServer(
    (request, response) => void ready.promise.then((answer) => answer(request, response)),
  );
  const port = await listen(http, settings);

  try {
    const masterKey = settings.masterKey ?? loadKeyFile(settings.dataDir, log.say);
    const database = await openDatabase(settings, masterKey, (error) =>
      log.failure("database_failed", error),
    );
    const mailer = settings.smtp ? await smtpMailer(settings.smtp) : new DevMailbox();
    const jobs = new Jobs();
    const publicUrl = settings.publicUrl ?? `http://localhost:${port}`;
    const inboundSecret = inboundSecretOf(settings, masterKey);
    const services: Services = { settings, publicUrl, inboundSecret, database, clock, log, mailer, jobs };

    const stopLiveUpdates = await serveLiveUpdates(http, services);
    ready.resolve(getRequestListener(createHttpApp(services).fetch));
    jobs.start(services, { chores });
    return {
      services,
      port,
      async stop() {
        stopLiveUpdates();
        await Promise.all([close(http), jobs.stop()]);
        await database.engine.close();
      },
    };
  } catch (error) {
    http.close().closeAllConnections();
    throw error;
  }
}

async function listen(http: Server, { port, host }: Settings): Promise<number> {
  await once(http.listen(port, host), "listening").catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartError(
      code === "EADDRINUSE"
        ? `Port ${port} is already in use: stop what uses it or set another PORT.`
        : `The server cannot listen on ${host}:${port} (${code}): check HOST and PORT.`,
    );
  });
  return (http.address() as AddressInfo).port;
}

/** Lets requests under way finish, for a few seconds. */
async function close(http: Server): Promise<void> {
  const closingIdle = setInterval(() => http.closeIdleConnections(), 20);
  const impatience = setTimeout(() => http.closeAllConnections(), 5000);
  await once(http.close(), "close");
  clearInterval(closingIdle);
  clearTimeout(impatience);
}
