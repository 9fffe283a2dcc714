import type { JobData } from "./jobs.ts";
import type { Operation } from "./operation.ts";
import type { Services } from "./services.ts";

/** What a feature offers to the entries. */
export interface Feature {
  operations: readonly Operation[];
  chores?: readonly Chore[];
  workers?: readonly Worker[];
}

/** Recurring work, done by one of the servers each time its cron expression is due. */
export interface Chore {
  name: string;
  cron: string;
  run(services: Services): Promise<void>;
}

/** Handles the jobs enqueued under its name. A failed job is not tried again. */
export interface Worker {
  name: string;
  run(services: Services, data: JobData): Promise<void>;
}
