import type { Mailer } from "../outside/mailer.ts";
import type { Database } from "../storage/database.ts";
import type { Clock } from "./clock.ts";
import type { JobQueue } from "./jobs.ts";
import type { Log } from "./log.ts";
import type { Settings } from "./settings.ts";

/** All that operations may use. `main.ts` builds it once. */
export interface Services {
  settings: Settings;
  publicUrl: string;
  inboundSecret: string;
  database: Database;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  jobs: JobQueue;
}

/** State that a feature keeps for each running server, such as a cache. It must be rebuildable. */
export function perServer<State>(create: (services: Services) => State): (services: Services) => State {
  const states = new WeakMap<Services, State>();
  return (services) => {
    const state = states.get(services) ?? create(services);
    states.set(services, state);
    return state;
  };
}
