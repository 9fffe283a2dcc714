import * as z from "zod";
import { ById, Id, listOf, Nothing, name, Timestamp } from "./fields.ts";
import { limits } from "./limits.ts";
import { route } from "./route.ts";

export const Level = z.enum(["read", "write"]);
export type Level = z.infer<typeof Level>;

export const Connection = z.object({
  id: Id,
  label: z.string(),
  level: Level,
  /** Null reaches the whole wiki. */
  folderIds: z.array(Id).nullable(),
  readsMemories: z.boolean(),
  createdAt: Timestamp,
  lastUsedAt: Timestamp.nullable(),
  revokedAt: Timestamp.nullable(),
});
export type Connection = z.infer<typeof Connection>;

export const listConnections = route({
  method: "GET",
  path: "/api/connections",
  summary: "The connections that have not been revoked.",
  input: Nothing,
  output: listOf(Connection),
  staleOn: ["connections"],
});

export const createConnection = route({
  method: "POST",
  path: "/api/connections",
  summary: "Make an agent token. It is shown only in this reply.",
  input: z.object({
    label: name(limits.label),
    level: Level.default("write"),
    folderIds: z.array(Id).min(1, "Choose at least one folder.").max(200).nullish(),
    /** Counts only for a connection limited to folders: the others always get memories. */
    readsMemories: z.boolean().default(false),
  }),
  output: z.object({ id: Id, token: z.string(), url: z.string() }),
});

export const revokeConnection = route({
  method: "DELETE",
  path: "/api/connections/:id",
  summary: "Revoke a connection at once.",
  input: ById,
  output: Nothing,
});
