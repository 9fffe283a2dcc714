import { createShare, listDocumentShares, listShares, revokeShare, type Share } from "@wiki/contract/shares";
import { type SelectQueryBuilder, sql } from "kysely";
import { reachableDocuments } from "../../core/access.ts";
import { DAY } from "../../core/clock.ts";
import { AppError, found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { newId } from "../../core/ids.ts";
import { operation, stagedOperation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import { countAgainst } from "../../core/rate-limit/privileged.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";
import { readUser } from "../account/user.ts";
import { hashEmail } from "../auth/privileged.ts";
import { documentUrl, loadDocument } from "../documents/read.ts";
import { recipientOperations } from "./recipient.ts";
import { releaseOperations } from "./release.ts";

const SHARES_A_DAY = { name: "shares", most: 200, windowMs: DAY };

export const shares: Feature = {
  operations: [
    ...releaseOperations,
    ...recipientOperations,

    operation(listShares, "owner", (tx, { cursor }) =>
      newestFirst(selectShares(tx), "shares.createdAt", cursor),
    ),

    operation(listDocumentShares, "owner", async (tx, { id, cursor }) => {
      await loadDocument(tx, id);
      return newestFirst(selectShares(tx).where("shares.documentId", "=", id), "shares.createdAt", cursor);
    }),

    stagedOperation(createShare, "owner", async ({ services, actor }, { id: documentId, email, role }) => {
      await countAgainst(services, SHARES_A_DAY, actor.userId);
      return transact(services, actor, "writes", async (tx) => {
        const page = await loadDocument(tx, documentId);
        const owner = await readUser(tx);
        if (page.kind === "runlog") throw new AppError("invalid", "A run's log cannot be shared.");
        if (email === owner.email) throw new AppError("invalid", "That is your own address.");
        const ownerId = tx.userId;
        await tx.db
          .insertInto("releases")
          .values({ ownerId, documentId })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        const freshId = newId();
        const { id } = await tx.db
          .insertInto("shares")
          .values({
            ownerId,
            id: freshId,
            documentId,
            email: tx.seal(email),
            emailHash: hashEmail(services, email),
            role,
            createdAt: tx.now,
          })
          .onConflict((conflict) =>
            conflict.columns(["ownerId", "documentId", "emailHash"]).doUpdateSet({ role }),
          )
          .returning("id")
          .executeTakeFirstOrThrow();
        if (id === freshId)
          tx.afterCommit(() =>
            services.mailer.send({ to: email, ...invitation(owner.email, documentUrl(tx, documentId)) }),
          );
        return selectShares(tx).where("shares.id", "=", id).executeTakeFirstOrThrow();
      });
    }),

    operation(revokeShare, "owner", async (tx, { id }) => {
      const query = tx.db.deleteFrom("shares").where("ownerId", "=", tx.userId).where("id", "=", id);
      const { documentId } = found(await query.returning("documentId").executeTakeFirst(), "share");
      await sql`delete from releases r where owner_id = ${tx.userId} and document_id = ${documentId}
        and not exists (select from shares s where s.owner_id = r.owner_id and s.document_id = r.document_id)`.execute(
        tx.db,
      );
      return {};
    }),
  ],
};

function selectShares(tx: Tx): SelectQueryBuilder<Tables, "shares" | "documents", Share> {
  return tx.db
    .selectFrom("shares")
    .innerJoin("documents", "documents.id", "shares.documentId")
    .select([
      "shares.id",
      "shares.documentId",
      "documents.title",
      "shares.email",
      "shares.recipientId",
      "shares.role",
      "shares.createdAt",
    ])
    .where("shares.ownerId", "=", tx.userId)
    .where(reachableDocuments(tx));
}

/** Holds nothing of the page, since mail is not private. */
function invitation(sharer: string, url: string): { subject: string; text: string } {
  return {
    subject: `${sharer} shared a page with you`,
    text: `${sharer} shared a page with you on Workspace Wiki:\n${url}\n\nSign in with this address to read it.`,
  };
}
