import { createLog } from "../core/log.ts";
import type { Services } from "../core/services.ts";
import type { Settings } from "../core/settings.ts";
import { firstAccountLink } from "../features/auth/admission.ts";
import { startServer } from "../main.ts";
import { DevMailbox } from "../outside/dev-mailbox.ts";

export async function serve(settings: Settings): Promise<void> {
  const log = createLog((line) => process.stdout.write(`${line}\n`));
  const server = await startServer(settings, { log });
  // Ctrl+C reaches this process twice: from the terminal, and passed on by the launcher.
  let stopping = false;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      if (stopping) return;
      stopping = true;
      log.event("stopping", { signal });
      void server.stop().then(() => process.exit());
    });
  }
  await greet(server.services);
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
  if (/^http:\/\/(?!localhost|127\.|\[::1\])/.test(publicUrl))
    log.say("This address is not encrypted. Use it only to try the app on a private network.");
  log.say(`Workspace Wiki is ready at ${publicUrl}`);
}
