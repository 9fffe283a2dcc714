import { randomInt } from "node:crypto";
import { confirmLink, requestLink, signInWithCode } from "@wiki/contract/auth";
import { AppError } from "../../core/errors.ts";
import { newToken } from "../../core/ids.ts";
import { type Operation, stagedOperation } from "../../core/operation.ts";
import { countAgainst } from "../../core/rate-limit/privileged.ts";
import type { Services } from "../../core/services.ts";
import { admissionOf } from "./admission.ts";
import { spendCode, spendLink, spendPhoneLink, storeLink } from "./privileged.ts";
import { signInLimits } from "./rate-limits.ts";
import { openSession } from "./sessions.ts";

export const linkOperations: Operation[] = [
  stagedOperation(requestLink, "anyone", async ({ services, origin }, { email, firstAccountKey, next }) => {
    await countAgainst(services, signInLimits.linksFromAddress, origin.address);
    await countAgainst(services, signInLimits.linksForEmail, email);
    const admission = await admissionOf(services, email, firstAccountKey);
    if (!admission) return {};
    const sending = mailLink(services, email, admission === "guest", next);
    // Waiting for a mail server would reveal, by the delay, which addresses have an account.
    if (services.settings.smtp) sending.catch((error) => services.log.failure("sign_in_mail_failed", error));
    else await sending;
    return {};
  }),

  stagedOperation(confirmLink, "anyone", async ({ services, origin }, { token }) => {
    await countAgainst(services, signInLimits.triesFromAddress, origin.address);
    const userId = (await spendLink(services, token)) ?? (await spendPhoneLink(services, token));
    if (!userId)
      throw new AppError("unauthenticated", "This link has expired or was already used. Ask for a new one.");
    return openSession(services, userId, origin);
  }),

  stagedOperation(signInWithCode, "anyone", async ({ services, origin }, { email, code }) => {
    await countAgainst(services, signInLimits.triesFromAddress, origin.address);
    await countAgainst(services, signInLimits.codesForEmail, email);
    const userId = await spendCode(services, email, code);
    if (!userId)
      throw new AppError(
        "unauthenticated",
        "That code is wrong or has expired. Check it, or ask for a new one.",
      );
    return openSession(services, userId, origin);
  }),
];

export function signInUrl({ publicUrl }: Services, token: string, next?: string): string {
  return `${publicUrl}/sign-in#${new URLSearchParams({ token, ...(next && { next }) })}`;
}

async function mailLink(services: Services, email: string, guest: boolean, next?: string): Promise<void> {
  const token = newToken("wwl");
  const code = String(randomInt(100_000_000)).padStart(8, "0");
  await storeLink(services, { email, token, code, guest });
  const link = signInUrl(services, token, next);
  await services.mailer.send({
    to: email,
    subject: "Sign in to Workspace Wiki",
    text: [
      `Open this link to sign in:\n${link}`,
      `Or enter this code in the app: ${code}`,
      "Both work once, for 10 minutes. If you did not ask for them, ignore this e-mail.",
    ].join("\n\n"),
  });
  if (!services.settings.smtp) services.log.say(`Sign-in link: ${link}\nSign-in code: ${code}`);
}
