import { Email } from "@wiki/contract/fields";
import type { Services } from "../../core/services.ts";
import { backUpOnRequest } from "../../storage/backup/on-request.ts";
import { rewrapKeys } from "../../storage/keyring.ts";
import { keyFileOf, keyId, loadMasterKeys, replaceKeyFile } from "../../storage/master-key.ts";
import { StartError } from "../../storage/start-error.ts";
import { hashEmail } from "../auth/privileged.ts";
import { INVITATION_DAYS, storeInvitation } from "../invitations/privileged.ts";

/** What an operator can have done with the open database. Each gives the text to print. */
export const operatorTasks = {
  invite,
  backup,
  "rotate-key": rotateKey,
  "inbound-secret": async ({ inboundSecret }) => inboundSecret,
} satisfies Record<string, (services: Services, argument?: string) => Promise<string>>;

export type OperatorTask = keyof typeof operatorTasks;

async function invite(services: Services, address?: string): Promise<string> {
  const { data: email } = Email.safeParse(address);
  if (!email) throw new StartError("Give the e-mail address to invite.");
  const signIn = `${services.publicUrl}/sign-in`;
  if (!services.settings.smtp) return `No mail server is set, so anyone can already sign in at ${signIn}.`;
  await storeInvitation(services, hashEmail(services, email));
  const text = `You can now have a workspace of your own.\n\nWithin ${INVITATION_DAYS} days, sign in with this e-mail address at ${signIn}`;
  await services.mailer
    .send({ to: email, subject: "Your invitation to Workspace Wiki", text })
    .catch((error: Error) => {
      throw new StartError(
        `${email} may now sign in, but the mail was not sent: check SMTP_URL and MAIL_FROM.\n${error.message}`,
      );
    });
  return `Invited ${email}, who has ${INVITATION_DAYS} days to sign in at ${signIn}.`;
}

function backup(
  { settings, database: { engine, keyring }, clock }: Services,
  place?: string,
): Promise<string> {
  return backUpOnRequest(engine, keyring.master, { place, backupDir: settings.backupDir, now: clock.now() });
}

async function rotateKey({ settings, database: { engine, keyring }, clock }: Services): Promise<string> {
  if (!settings.masterKey) {
    await replaceKeyFile(settings.dataDir, keyring.master.current, clock.now());
    keyring.master = loadMasterKeys(settings);
  } else if (settings.oldMasterKeys.length === 0) {
    throw new StartError(
      "Put the present MASTER_KEY in OLD_MASTER_KEYS and a new one in MASTER_KEY, restart every server, and run this again.",
    );
  }
  await rewrapKeys(engine.pool, keyring.master);
  const advice = settings.masterKey
    ? "Keep OLD_MASTER_KEYS for 30 days, until the backups made with them have expired."
    : `Back up ${keyFileOf(settings.dataDir)} again. The old key is kept beside it until its backups have expired.`;
  return `The data is now under the master key ${keyId(keyring.master.current)}.\n${advice}`;
}
