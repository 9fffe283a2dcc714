import * as z from "zod";
import { ById, Id, listOf, Nothing, name, Timestamp } from "./fields.ts";
import { limits } from "./limits.ts";
import { route } from "./route.ts";

export const Level = z.enum(["read", "write"]);
export type Level = z.infer<typeof Level>;

export const Connection = z.object({
  id: Id,
  kind: z.enum(["token", "oauth"]),
  label: z.string(),
  level: Level,
  /** Null reaches the whole wiki. */
  folderIds: z.array(Id).nullable(),
  readsMemories: z.boolean(),
  /** The version of the brief that it last read, if it has read one. */
  briefVersion: z.int().nullable(),
  createdAt: Timestamp,
  lastUsedAt: Timestamp.nullable(),
  revokedAt: Timestamp.nullable(),
});
export type Connection = z.infer<typeof Connection>;

const FolderIds = z.array(Id).min(1, "Choose at least one folder.").max(200).nullish();

/** What the owner decides about a connection. */
export const ConnectionTerms = z.object({
  label: name(limits.label),
  level: Level.default("write"),
  folderIds: FolderIds,
  /** Counts only for a connection limited to folders: the others always get memories. */
  readsMemories: z.boolean().default(false),
});
export type ConnectionTerms = z.infer<typeof ConnectionTerms>;

export function mcpUrl(serverUrl: string): string {
  return `${serverUrl}/mcp`;
}

export function isLoopback(hostname: string): boolean {
  return ["localhost", "127.0.0.1", "[::1]"].includes(hostname);
}

export const listConnections = route({
  method: "GET",
  path: "/api/connections",
  summary: "The connections in use, or the revoked ones.",
  input: z.object({ state: z.enum(["active", "revoked"]).default("active") }),
  output: listOf(Connection),
  staleOn: ["connections"],
});

export const createConnection = route({
  method: "POST",
  path: "/api/connections",
  summary: "Make an agent token. It is shown only in this reply.",
  input: ConnectionTerms,
  output: z.object({ id: Id, token: z.string(), url: z.string() }),
});

export const updateConnection = route({
  method: "PATCH",
  path: "/api/connections/:id",
  summary: "Rename a connection or change its limits, which hold from its next call.",
  input: ById.extend({
    label: name(limits.label).optional(),
    level: Level.optional(),
    folderIds: FolderIds,
    readsMemories: z.boolean().optional(),
  }),
  output: Connection,
});

export const revokeConnection = route({
  method: "DELETE",
  path: "/api/connections/:id",
  summary: "Revoke a connection at once.",
  input: ById,
  output: Nothing,
});

export const deleteConnection = route({
  method: "DELETE",
  path: "/api/connections/:id/record",
  summary: "Erase a revoked connection. Its runs and what it wrote stay.",
  input: ById,
  output: Nothing,
});
