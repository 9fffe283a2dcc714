import { comparable } from "@wiki/contract/fields";
import {
  acceptSuggestion,
  applyPatch,
  type BriefPatch,
  deleteSuggestion,
  listSuggestions,
  rejectSuggestion,
} from "@wiki/contract/suggestions";
import { suggestBriefChangeTool } from "@wiki/contract/tools/brief";
import { sql } from "kysely";
import { AppError, found } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import { type Operation, operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { runOperation } from "../runs/join.ts";
import { requireRoomForReview } from "../runs/review-room.ts";
import { currentBrief } from "./current.ts";
import { writeBrief } from "./write.ts";

export const suggestionOperations: Operation[] = [
  runOperation(
    suggestBriefChangeTool,
    async (tx, { reason, add_rule: addRule, remove_rule: removeRule, behaviour }, run) => {
      if ([addRule, removeRule, behaviour].every((part) => part === undefined))
        throw new AppError("invalid", "Give add_rule, remove_rule or behaviour.");
      const patchHash = hashChange(tx, [addRule, removeRule, behaviour]);
      const own = tx.db.selectFrom("suggestions").where("ownerId", "=", tx.userId);
      const repeated = await own
        .select(["id", "state"])
        .where("patchHash", "=", patchHash)
        .executeTakeFirst();
      if (repeated) return repeated;

      const brief = await currentBrief(tx);
      const patch: BriefPatch = {
        reason,
        addRule,
        removeRule,
        behaviour: behaviour === undefined ? undefined : { from: brief.behaviour, to: behaviour },
      };
      const patched = applyPatch(brief, patch);
      if ("problem" in patched)
        throw new AppError("invalid", `${patched.problem} Check it against the brief from start_run.`);
      const waiting = await own
        .select(
          sql<string | null>`(select connection_id from runs
          where runs.owner_id = suggestions.owner_id and runs.id = run_id)`.as("connectionId"),
        )
        .where("state", "=", "pending")
        .execute();
      const fromConnection = waiting.filter((other) => other.connectionId === run.connectionId).length;
      requireRoomForReview("suggestions", { inAll: waiting.length, fromConnection });
      const id = newId();
      await tx.db
        .insertInto("suggestions")
        .values({
          ownerId: tx.userId,
          id,
          runId: run.id,
          patch: tx.seal(patch),
          patchHash,
          createdAt: tx.now,
        })
        .execute();
      tx.hint("suggestions");
      return { id, state: "pending" as const };
    },
    { afterFinishing: true },
  ),

  operation(listSuggestions, "owner", async (tx, { state, cursor }) => {
    const label = sql<
      string | null
    >`(select label from runs where runs.owner_id = suggestions.owner_id and runs.id = run_id)`;
    const all = tx.db
      .selectFrom("suggestions")
      .select(["id", "runId", "patch", "state", "createdAt", label.as("runLabel")])
      .where("ownerId", "=", tx.userId);
    const { items, nextCursor } = await newestFirst(
      state ? all.where("state", "=", state) : all,
      "suggestions.createdAt",
      cursor,
    );
    const brief = await currentBrief(tx);
    const problemOf = (patched: ReturnType<typeof applyPatch>): string | null =>
      "problem" in patched ? patched.problem : null;
    return {
      items: items.map((item) => ({
        ...item,
        outOfDate: item.state === "pending" ? problemOf(applyPatch(brief, item.patch)) : null,
      })),
      nextCursor,
    };
  }),

  operation(acceptSuggestion, "owner", async (tx, { id }) => {
    const brief = await currentBrief(tx);
    const patched = applyPatch(brief, await decide(tx, id, "accepted"));
    if ("problem" in patched)
      throw new AppError("conflict", `This suggestion is out of date. ${patched.problem}`);
    return writeBrief(tx, brief, patched, "suggestion");
  }),

  operation(rejectSuggestion, "owner", async (tx, { id }) => {
    await decide(tx, id, "rejected");
    return {};
  }),

  operation(deleteSuggestion, "owner", async (tx, { id }) => {
    const query = tx.db.deleteFrom("suggestions").where("ownerId", "=", tx.userId).where("id", "=", id);
    found(await query.returning("id").executeTakeFirst(), "suggestion");
    tx.hint("suggestions");
    return {};
  }),
];

/** Of the rule to add, the rule to remove and the new behaviour. */
export function hashChange(tx: Tx, parts: (string | undefined)[]): string {
  return tx.hash("suggestion", JSON.stringify(parts.map((part) => part && comparable(part))));
}

async function decide(tx: Tx, id: string, state: "accepted" | "rejected"): Promise<BriefPatch> {
  const pending = tx.db
    .updateTable("suggestions")
    .set({ state })
    .where("ownerId", "=", tx.userId)
    .where("state", "=", "pending");
  tx.hint("suggestions");
  return found(await pending.where("id", "=", id).returning("patch").executeTakeFirst(), "pending suggestion")
    .patch;
}
