import {
  type ActionOutcome,
  type Approval,
  type ApprovalState,
  approvalLimits,
  SEND_EMAIL,
} from "@wiki/contract/approvals";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import { DAY, MINUTE, shifted } from "../../core/clock.ts";
import { found } from "../../core/errors.ts";
import type { Tx } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";

const LIFETIME = approvalLimits.days * DAY;
const LONGEST_SEND = 2 * MINUTE;

/** The rows of `outbound_requests` that wait for the owner. Every count of them uses this. */
export function awaitsApproval(tx: Tx): RawBuilder<boolean> {
  return sql`(state = 'pending' and not imported and created_at > ${shifted(tx.now, -LIFETIME)})`;
}

/** A request lapses seven days after it was made, and an unused approval seven days after it was given. An import ends both. */
export function currentState(tx: Tx): RawBuilder<ApprovalState> {
  return sql`(case when state != 'denied' and outcome is null
    and (imported or coalesce(decided_at, created_at) <= ${shifted(tx.now, -LIFETIME)}) then 'expired' else state end)`;
}

/** A send that never recorded its end was cut off, and nobody knows whether the mail left. */
export function currentOutcome(tx: Tx): RawBuilder<ActionOutcome | null> {
  return sql`(case when outcome = 'sending' and decided_at <= ${shifted(tx.now, -LONGEST_SEND)}
    then 'unknown' else outcome end)`;
}

const asker = sql`from connections c
  where c.owner_id = outbound_requests.owner_id and c.id = outbound_requests.connection_id`;
const label = sql<string | null>`coalesce(
  (select r.label from runs r where r.owner_id = outbound_requests.owner_id and r.id = outbound_requests.run_id),
  (select c.label ${asker}))`;
const askerCanAct = sql<boolean>`exists (
  select ${asker} and c.kind != 'builtin' and c.level = 'write' and c.revoked_at is null)`;

type ApprovalRow = Omit<Approval, "performer" | "expiresAt"> & { askerCanAct: boolean };

export function selectApprovals(tx: Tx): SelectQueryBuilder<Tables, "outboundRequests", ApprovalRow> {
  return tx.db
    .selectFrom("outboundRequests")
    .select(["id", "runId", "action", "payload", "reason", "detail", "createdAt", "decidedAt"])
    .select([currentState(tx).as("state"), currentOutcome(tx).as("outcome")])
    .select([label.as("label"), askerCanAct.as("askerCanAct")])
    .where("ownerId", "=", tx.userId);
}

export function toApproval({ askerCanAct: canAct, ...row }: ApprovalRow): Approval {
  return {
    ...row,
    performer: row.action === SEND_EMAIL ? "server" : canAct ? "agent" : "nobody",
    expiresAt: shifted(row.decidedAt ?? row.createdAt, LIFETIME),
  };
}

/** An agent finds only what its own connection asked for. */
export async function readApproval(tx: Tx, id: string): Promise<Approval> {
  const byId = selectApprovals(tx).where("id", "=", id);
  const query = tx.actor.kind === "agent" ? byId.where("connectionId", "=", tx.actor.connectionId) : byId;
  const hint = tx.actor.kind === "agent" ? "Use an id that request_action gave this connection." : "";
  return toApproval(found(await query.executeTakeFirst(), "request", hint));
}
