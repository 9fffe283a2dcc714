import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { request as httpRequest } from "node:http";
import { json } from "node:stream/consumers";
import { createLog } from "../core/log.ts";
import type { Services } from "../core/services.ts";
import type { Settings } from "../core/settings.ts";
import { type Answer, controlFileOf, type Order } from "../entry/control.ts";
import { type OperatorTask, operatorTasks } from "../features/operator/tasks.ts";
import { openServices } from "../main.ts";
import { FolderInUseError, holdsData } from "../storage/embedded.ts";
import { keyId, loadMasterKeys } from "../storage/master-key.ts";
import { StartError } from "../storage/start-error.ts";

/** Does a task here, or has the server do it if that holds the embedded database. */
export async function runTask(settings: Settings, task: OperatorTask, argument?: string): Promise<string> {
  if (["backup", "rotate-key"].includes(task) && !settings.databaseUrl && !holdsData(settings.dataDir))
    throw new StartError(`There is no data in ${settings.dataDir}: start the server first, or set DATA_DIR.`);
  let services: Services;
  try {
    services = await openServices(settings, settings.port, { log: createLog(console.error) });
  } catch (error) {
    if (!(error instanceof FolderInUseError && existsSync(controlFileOf(settings)))) throw error;
    return askServer(settings, { task, argument, keyId: keyId(loadMasterKeys(settings).current) });
  }
  return operatorTasks[task](services, argument).finally(() => services.database.engine.close());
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
