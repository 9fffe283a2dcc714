import { createLog } from "./core/log.ts";
import type { Services } from "./core/services.ts";
import { readSettings } from "./core/settings.ts";
import { firstAccountLink } from "./features/auth/admission.ts";
import { startServer } from "./main.ts";
import { DevMailbox } from "./outside/dev-mailbox.ts";
import { StartError } from "./storage/start-error.ts";

try {
  const log = createLog((line) => process.stdout.write(`${line}\n`));
  const server = await startServer(readSettings(process.env), { log });
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, () => void server.stop().then(() => process.exit()));
  await greet(server.services);
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}

async function greet(services: Services): Promise<void> {
  const { log, mailer, publicUrl } = services;
  if (mailer instanceof DevMailbox) {
    log.say(
      `No mail server is set, so sign-in links appear here and at ${publicUrl}/mailbox#key=${mailer.key}`,
    );
  } else {
    const link = await firstAccountLink(services);
    if (link) log.say(`Make the first account at ${link}`);
  }
  log.say(`Workspace Wiki is ready at ${publicUrl}`);
}
