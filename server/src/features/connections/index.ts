import { createConnection, listConnections, revokeConnection } from "@wiki/contract/connections";
import { found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { hashToken, newId, newToken } from "../../core/ids.ts";
import { operation } from "../../core/operation.ts";
import { wholeList } from "../../core/paging.ts";
import { requireFolders } from "../folders/require.ts";
import { TOKEN_PREFIX } from "./privileged.ts";

export const connections: Feature = {
  operations: [
    operation(listConnections, "owner", async (tx) =>
      wholeList(
        await tx.db
          .selectFrom("connections")
          .select([
            "id",
            "label",
            "level",
            "folderIds",
            "readsMemories",
            "createdAt",
            "lastUsedAt",
            "revokedAt",
          ])
          .where("ownerId", "=", tx.userId)
          .where("kind", "!=", "builtin")
          .where("revokedAt", "is", null)
          .orderBy("id", "desc")
          .execute(),
      ),
    ),

    operation(createConnection, "owner", async (tx, { label, level, folderIds, readsMemories }) => {
      await requireFolders(tx, folderIds ?? []);
      const id = newId();
      const token = newToken(TOKEN_PREFIX);
      await tx.db
        .insertInto("connections")
        .values({
          ownerId: tx.userId,
          id,
          kind: "token",
          label: tx.seal(label),
          tokenHash: hashToken(token),
          level,
          folderIds,
          readsMemories: !folderIds || readsMemories,
          createdAt: tx.now,
        })
        .execute();
      tx.hint("connections");
      return { id, token, url: `${tx.services.publicUrl}/mcp` };
    }),

    operation(revokeConnection, "owner", async (tx, { id }) => {
      const revoked = await tx.db
        .updateTable("connections")
        .set({ revokedAt: tx.now, tokenHash: null })
        .where("ownerId", "=", tx.userId)
        .where("id", "=", id)
        .where("kind", "!=", "builtin")
        .where("revokedAt", "is", null)
        .returning("id")
        .executeTakeFirst();
      found(revoked, "connection");
      tx.hint("connections");
      return {};
    }),
  ],
};
