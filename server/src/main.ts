import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { getRequestListener } from "@hono/node-server";
import { type Clock, systemClock } from "./core/clock.ts";
import { onErasure } from "./core/hints.ts";
import type { Log } from "./core/log.ts";
import type { Services } from "./core/services.ts";
import type { Settings } from "./core/settings.ts";
import { takeOrders } from "./entry/control.ts";
import { createHttpApp } from "./entry/http/app.ts";
import { withSecureHeaders } from "./entry/http/secure-headers.ts";
import { Jobs } from "./entry/jobs.ts";
import { serveLiveUpdates } from "./entry/socket.ts";
import { DevMailbox } from "./outside/dev-mailbox.ts";
import { smtpMailer } from "./outside/smtp-mailer.ts";
import { loadMasterKeys, makeKeyFileIfNew } from "./storage/master-key.ts";
import { type Opener, openDatabase } from "./storage/open.ts";
import { StartError } from "./storage/start-error.ts";

/** Longer than proxies keep an idle connection, or one might send a request just as this side closes it. */
const KEEP_ALIVE_MS = 130_000;
const WEB_BUILD = join(import.meta.dirname, "../../app/dist");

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

export async function startServer(settings: Settings, options: ServerOptions): Promise<RunningServer> {
  // The port is taken first, so that a clash is reported before anything is written.
  const ready = Promise.withResolvers<RequestListener>();
  const http = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    (request, response) => void ready.promise.then((answer) => answer(request, response)),
  );
  const port = await listen(http, settings);

  try {
    const services = await openServices(settings, port, options);
    const { database, jobs } = services;
    await onErasure(database.engine, database.forget, database.forget);
    const stopLiveUpdates = await serveLiveUpdates(http, services);
    const stopTakingOrders = settings.databaseUrl ? undefined : await takeOrders(services);
    ready.resolve(withSecureHeaders(services, getRequestListener(createHttpApp(services, WEB_BUILD).fetch)));
    jobs.start(services, { chores: options.chores ?? true });
    return {
      services,
      port,
      async stop() {
        stopLiveUpdates();
        stopTakingOrders?.();
        await Promise.all([close(http), jobs.stop()]);
        await database.engine.close();
      },
    };
  } catch (error) {
    http.close().closeAllConnections();
    throw error;
  }
}

export async function openServices(
  settings: Settings,
  port: number,
  { log, clock = systemClock }: ServerOptions,
  opener: Opener = "server",
): Promise<Services & { jobs: Jobs }> {
  await makeKeyFileIfNew(settings, log.say);
  const database = await openDatabase(settings, loadMasterKeys(settings), opener, (error) =>
    log.failure("database_failed", error),
  );
  return {
    settings,
    publicUrl: settings.publicUrl ?? `http://localhost:${port}`,
    inboundSecret: settings.inboundSecret ?? database.keyring.inboundSecret,
    database,
    clock,
    log,
    mailer: settings.smtp ? await smtpMailer(settings.smtp) : new DevMailbox(),
    jobs: new Jobs(),
  };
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
