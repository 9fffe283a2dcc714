import {
  type Connection,
  createConnection,
  deleteConnection,
  listConnections,
  mcpUrl,
  revokeConnection,
  updateConnection,
} from "@wiki/contract/connections";
import { found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { hashToken, newToken } from "../../core/ids.ts";
import { operation } from "../../core/operation.ts";
import { wholeList } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { requireFolders } from "../folders/require.ts";
import { TOKEN_PREFIX } from "./privileged.ts";
import { addConnection, endConnection } from "./write.ts";

export const connections: Feature = {
  operations: [
    operation(listConnections, "owner", async (tx, { state }) => wholeList(await connectionsIn(tx, state))),

    operation(createConnection, "owner", async (tx, terms) => {
      await requireFolders(tx, terms.folderIds ?? []);
      const token = newToken(TOKEN_PREFIX);
      return {
        id: await addConnection(tx, terms, hashToken(token)),
        token,
        url: mcpUrl(tx.services.publicUrl),
      };
    }),

    operation(updateConnection, "owner", async (tx, { id, ...change }) => {
      const before = await liveConnection(tx, id);
      // A folder that it already has may have been deleted since, which must not block other changes.
      await requireFolders(
        tx,
        change.folderIds?.filter((folderId) => !before.folderIds?.includes(folderId)) ?? [],
      );
      const { label = before.label, level = before.level, folderIds = before.folderIds } = change;
      const wasTicked = before.folderIds !== null && before.readsMemories;
      const limits = { level, folderIds, readsMemories: !folderIds || (change.readsMemories ?? wasTicked) };
      await tx.db
        .updateTable("connections")
        .set({ ...limits, label: tx.seal(label) })
        .where("ownerId", "=", tx.userId)
        .where("id", "=", id)
        .execute();
      tx.hint("connections");
      return { ...before, ...limits, label };
    }),

    operation(revokeConnection, "owner", async (tx, { id }) => {
      await liveConnection(tx, id);
      await endConnection(tx, id);
      return {};
    }),

    operation(deleteConnection, "owner", async (tx, { id }) => {
      found((await connectionsIn(tx, "revoked", id))[0], "revoked connection");
      await tx.db.deleteFrom("connections").where("ownerId", "=", tx.userId).where("id", "=", id).execute();
      for (const topic of ["connections", "runs"] as const) tx.hint(topic);
      return {};
    }),
  ],
};

async function liveConnection(tx: Tx, id: string): Promise<Connection> {
  return found((await connectionsIn(tx, "active", id))[0], "connection");
}

function connectionsIn(tx: Tx, state: "active" | "revoked", id?: string): Promise<Connection[]> {
  const all = tx.db
    .selectFrom("connections")
    .select(["id", "kind", "label", "level", "folderIds", "readsMemories", "briefVersion"])
    .select(["createdAt", "lastUsedAt", "revokedAt"])
    .where("ownerId", "=", tx.userId)
    .where("kind", "!=", "builtin")
    .where("revokedAt", state === "active" ? "is" : "is not", null)
    .orderBy("id", "desc")
    .$narrowType<{ kind: Connection["kind"] }>();
  return (id ? all.where("id", "=", id) : all).execute();
}
