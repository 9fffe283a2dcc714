import type { Settings } from "../core/settings.ts";
import { forwardNameIn } from "../features/inbox/address.ts";
import { sampleMail } from "../features/inbox/sample.ts";
import { StartError } from "../storage/start-error.ts";
import { runTask } from "./run-task.ts";

export async function sendTestMail(settings: Settings, [to = ""]: string[]): Promise<void> {
  if (!forwardNameIn(to)) throw new StartError("Give the forwarding address that the Inbox screen shows.");
  const server = settings.publicUrl ?? `http://localhost:${settings.port}`;
  const headers = {
    authorization: `Bearer ${await inboundSecret(settings)}`,
    "content-type": "application/json",
  };
  const body = JSON.stringify({ to, ...sampleMail() });
  const response = await fetch(`${server}/api/inbound-email`, { method: "POST", headers, body }).catch(() => {
    throw new StartError(`No server answers at ${server}: start it first.`);
  });
  if (!response.ok)
    throw new StartError(`The server answered ${response.status}: run this with the server's settings.`);
  console.log(`Sent a sample mail to ${to}.`);
}

export async function inboundSecret(settings: Settings): Promise<string> {
  return settings.inboundSecret ?? runTask(settings, "inbound-secret");
}
