import { sameSecret } from "../../core/ids.ts";
import type { Services } from "../../core/services.ts";
import { isInvited } from "../invitations/privileged.ts";
import { isRecipient } from "../shares/privileged.ts";
import { findAccount, hasAccounts, hashEmail } from "./privileged.ts";

/** Whether an address may sign in, and if so whether only to read and comment on shared pages. */
export async function admissionOf(
  services: Services,
  email: string,
  firstAccountKey?: string,
): Promise<"owner" | "guest" | null> {
  const { smtp, signup } = services.settings;
  const domain = email.slice(email.indexOf("@") + 1);
  if (!smtp || ["open", email, domain, `@${domain}`].some((entry) => signup.includes(entry))) return "owner";
  if (await isInvited(services, hashEmail(services, email))) return "owner";
  const account = await findAccount(services, email);
  if (account) return account.guest ? "guest" : "owner";
  const isFirst = firstAccountKey && sameSecret(firstAccountKey, keyForFirstAccount(services));
  if (isFirst && !(await hasAccounts(services))) return "owner";
  return (await isRecipient(services, hashEmail(services, email))) ? "guest" : null;
}

/** The link that admits the first account of a server whose sign-up is closed. */
export async function firstAccountLink(services: Services): Promise<string | null> {
  if (await hasAccounts(services)) return null;
  return `${services.publicUrl}/sign-in#first=${keyForFirstAccount(services)}`;
}

function keyForFirstAccount({ database }: Services): string {
  return database.keyring.secret("first-account").toString("base64url");
}
