import type { Person } from "../../core/actor.ts";
import type { Tx } from "../../core/transaction.ts";
import { readUser } from "../account/user.ts";
import { wantsNotice } from "../approvals/notice.ts";

/** The account and its settings, without the forwarding address and the model's key. */
export async function accountRecord(tx: Tx<Person>): Promise<object> {
  const { forwardAddress: _, ...user } = await readUser(tx);
  const choice = await tx.db
    .selectFrom("modelChoices")
    .select(["own", "webSearch"])
    .where("ownerId", "=", tx.userId)
    .executeTakeFirst();
  return {
    ...user,
    model: choice?.own ? { provider: choice.own.provider, model: choice.own.model } : null,
    webSearch: choice?.webSearch ?? false,
    mailsAboutApprovals: await wantsNotice(tx),
  };
}
