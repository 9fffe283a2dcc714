import { readMailbox, refresh, signInWithPassword, signOut } from "@wiki/contract/auth";
import { AppError } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { sameSecret } from "../../core/ids.ts";
import { stagedOperation } from "../../core/operation.ts";
import { wholeList } from "../../core/paging.ts";
import { countAgainst, pruneRateCounts } from "../../core/rate-limit/privileged.ts";
import { DevMailbox } from "../../outside/dev-mailbox.ts";
import { linkOperations } from "./links.ts";
import { passwordMatches } from "./passwords.ts";
import { phoneLinkOperations } from "./phone-links.ts";
import { endSession, findAccount, pruneSignIns } from "./privileged.ts";
import { signInLimits } from "./rate-limits.ts";
import { openSession, resumeSession } from "./sessions.ts";

export const auth: Feature = {
  operations: [
    ...linkOperations,
    ...phoneLinkOperations,

    stagedOperation(signInWithPassword, "anyone", async ({ services, origin }, { email, password }) => {
      await countAgainst(services, signInLimits.triesFromAddress, origin.address);
      await countAgainst(services, signInLimits.passwordsForEmail, email);
      const user = await findAccount(services, email);
      if (!(await passwordMatches(password, user?.passwordHash)) || !user) {
        throw new AppError(
          "unauthenticated",
          "That address and password do not match. Try again, or get a link by e-mail.",
        );
      }
      return openSession(services, user.id, origin);
    }),

    stagedOperation(refresh, "anyone", ({ services }, { refreshToken = "" }) =>
      resumeSession(services, refreshToken),
    ),

    stagedOperation(signOut, "anyone", async ({ services }, { refreshToken = "" }) => {
      await endSession(services, refreshToken);
      return {};
    }),

    stagedOperation(readMailbox, "anyone", async ({ services: { mailer } }, { key }) => {
      if (mailer instanceof DevMailbox && sameSecret(key, mailer.key)) return wholeList(mailer.newestFirst);
      throw new AppError("forbidden", "Open the mailbox link that the server printed when it last started.");
    }),
  ],
  chores: [
    { name: "prune-sign-ins", cron: "7 * * * *", run: pruneSignIns },
    { name: "prune-rate-counts", cron: "8 * * * *", run: pruneRateCounts },
  ],
};
