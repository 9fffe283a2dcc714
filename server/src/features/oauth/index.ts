import { allowConsent, Consent, denyConsent, getConsent } from "@wiki/contract/consent";
import { AppError } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { stagedOperation } from "../../core/operation.ts";
import { transact } from "../../core/transaction.ts";
import type { AuthorizationRequest } from "../../storage/tables/oauth.ts";
import { requireFolders } from "../folders/require.ts";
import { answerUrl } from "./addresses.ts";
import { issueCode } from "./grants.ts";
import { findRequest, pruneOAuth, takeRequest } from "./privileged.ts";

export const oauth: Feature = {
  operations: [
    stagedOperation(getConsent, "owner", async ({ services }, { id }) =>
      Consent.parse(waiting(await findRequest(services, id))),
    ),

    stagedOperation(allowConsent, "owner", async ({ services, actor }, { id, ...terms }) => {
      // First, so that a folder deleted meanwhile does not use up the request.
      await transact(services, actor, "reads", (tx) => requireFolders(tx, terms.folderIds ?? []));
      const request = waiting(await takeRequest(services, id));
      const code = await transact(services, actor, "writes", (tx) => issueCode(tx, request, terms));
      return { redirectUrl: answerUrl(services.publicUrl, request, { code }) };
    }),

    stagedOperation(denyConsent, "owner", async ({ services }, { id }) => ({
      redirectUrl: answerUrl(services.publicUrl, waiting(await takeRequest(services, id)), {
        error: "access_denied",
      }),
    })),
  ],
  chores: [{ name: "prune-oauth", cron: "23 * * * *", run: pruneOAuth }],
};

function waiting(request: AuthorizationRequest | undefined): AuthorizationRequest {
  if (request) return request;
  throw new AppError(
    "not_found",
    "This request has expired or was already answered. Connect again from your assistant.",
  );
}
