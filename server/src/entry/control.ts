import { once } from "node:events";
import { rmSync } from "node:fs";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { newToken, sameSecret } from "../core/ids.ts";
import type { Services } from "../core/services.ts";
import type { Settings } from "../core/settings.ts";
import { type OperatorTask, operatorTasks } from "../features/operator/tasks.ts";
import { keyId } from "../storage/master-key.ts";
import { StartError } from "../storage/start-error.ts";
import { writeWhole } from "../storage/whole-file.ts";

export interface Order {
  task: OperatorTask;
  argument?: string;
  keyId: string;
}

export interface Answer {
  done: boolean;
  text: string;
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

export function controlFileOf({ dataDir }: Settings): string {
  return join(dataDir, "control.json");
}
