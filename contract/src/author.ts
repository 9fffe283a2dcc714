import * as z from "zod";
import { Id } from "./fields.ts";

export const AuthorKind = z.enum(["user", "agent"]);
export type AuthorKind = z.infer<typeof AuthorKind>;

/** Who made a change. For an agent, `label` names its task or connection while the run exists. */
export const Author = z.object({
  kind: AuthorKind,
  runId: Id.nullable(),
  label: z.string().nullable(),
});
export type Author = z.infer<typeof Author>;
