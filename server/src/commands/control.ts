import { once } from "node:events";
import { existsSync, readFileSync, rmSync } from "node:fs";
import { createServer, request as httpRequest, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { newToken, sameSecret } from "../core/ids.ts";
import { createLog } from "../core/log.ts";
import type { Services } from "../core/services.ts";
import type { Settings } from "../core/settings.ts";
import { openServices } from "../main.ts";
import { FolderInUseError, holdsData } from "../storage/embedded.ts";
import { keyId, loadMasterKeys } from "../storage/master-key.ts";
import { StartError } from "../storage/start-error.ts";
import { writeWhole } from "../storage/whole-file.ts";
import { type OperatorTask, operatorTasks } from "./operator.ts";

interface Order {
  task: OperatorTask;
  argument?: string;
  keyId: string;
}

interface Answer {
  done: boolean;
  text: string;
}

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

/** Takes orders on a loopback port, from whoever can read the data folder. Returns a way to stop. */
export async function takeOrders(services: Services): Promise<() => void> {
  const token = newToken("wwc");
  const server = createServer((request, response) => {
    if (!sameSecret(request.headers.authorization ?? "", token)) return void response.writeHead(401).end();
    void carryOut(services, request).then((answer) => response.end(JSON.stringify(answer)));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const path = controlFileOf(services.settings);
  const { port } = server.address() as AddressInfo;
  // On a full disk the server must still start, so that people can read and delete.
  await writeWhole(path, [JSON.stringify({ port, token })]).catch((error) =>
    services.log.failure("control_file_failed", error),
  );
  return () => {
    rmSync(path, { force: true });
    server.close();
  };
}

async function carryOut(services: Services, request: IncomingMessage): Promise<Answer> {
  try {
    const order = (await json(request)) as Order;
    if (order.keyId !== keyId(services.database.keyring.master.current))
      throw new StartError("The server runs with another master key: restart it with these settings first.");
    return { done: true, text: await operatorTasks[order.task](services, order.argument) };
  } catch (error) {
    if (error instanceof StartError) return { done: false, text: error.message };
    services.log.failure("command_failed", error);
    return { done: false, text: "The server could not do that: see its log." };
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

function controlFileOf({ dataDir }: Settings): string {
  return join(dataDir, "control.json");
}
