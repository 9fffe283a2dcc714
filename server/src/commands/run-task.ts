import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { request as httpRequest } from "node:http";
import { json } from "node:stream/consumers";
import { createLog } from "../core/log.ts";
import type { Settings } from "../core/settings.ts";
import { type Answer, controlFileOf, type Order } from "../entry/control.ts";
import { type OperatorTask, operatorTasks } from "../features/operator/tasks.ts";
import { openServices } from "../main.ts";
import { backUpOnRequest } from "../storage/backup/on-request.ts";
import { FolderInUseError, holdsData } from "../storage/embedded.ts";
import { requireServerSecret } from "../storage/keyring.ts";
import { keyId, loadMasterKeys } from "../storage/master-key.ts";
import { appliedMigrations } from "../storage/migrate.ts";
import { openEngine } from "../storage/open.ts";
import { StartError } from "../storage/start-error.ts";

const log = createLog(console.error);

/** Does a task here, or has the server do it if that holds the embedded database. */
export async function runTask(settings: Settings, task: OperatorTask, argument?: string): Promise<string> {
  if (["backup", "rotate-key"].includes(task) && !settings.databaseUrl && !holdsData(settings.dataDir))
    throw new StartError(`There is no data in ${settings.dataDir}: start the server first, or set DATA_DIR.`);
  try {
    return await (task === "backup" ? backUpAsStored(settings, argument) : doHere(settings, task, argument));
  } catch (error) {
    if (!(error instanceof FolderInUseError && existsSync(controlFileOf(settings)))) throw error;
    return askServer(settings, { task, argument, keyId: keyId(loadMasterKeys(settings).current) });
  }
}

async function doHere(settings: Settings, task: OperatorTask, argument?: string): Promise<string> {
  const services = await openServices(settings, settings.port, { log }, "command");
  return operatorTasks[task](services, argument).finally(() => services.database.engine.close());
}

/** Migrates nothing, so that it can be run before an upgrade, beside servers of the earlier release. */
async function backUpAsStored(settings: Settings, place?: string): Promise<string> {
  const master = loadMasterKeys(settings);
  const engine = await openEngine(settings, (error) => log.failure("database_failed", error));
  try {
    if ((await appliedMigrations(engine.pool)).length === 0)
      throw new StartError(
        "There is no data in this database: start the server first, or check DATABASE_URL.",
      );
    await requireServerSecret(engine.pool, master);
    return await backUpOnRequest(engine, master, { place, backupDir: settings.backupDir });
  } finally {
    await engine.close();
  }
}

async function askServer(settings: Settings, order: Order): Promise<string> {
  const { port, token } = JSON.parse(readFileSync(controlFileOf(settings), "utf8"));
  // Not fetch, which gives up on an answer after five minutes.
  const request = httpRequest({ host: "127.0.0.1", port, method: "POST", headers: { authorization: token } });
  const answer = (await once(request.end(JSON.stringify(order)), "response")
    .then(([response]) => json(response))
    .catch(() => {
      throw new StartError(`The process using ${settings.dataDir} does not answer: try again in a moment.`);
    })) as Answer;
  if (!answer.done) throw new StartError(answer.text);
  return answer.text;
}
