import * as z from "zod";
import { Id } from "../fields.ts";
import { MemoryContent, MemoryState } from "../memories.ts";
import { tool } from "../route.ts";
import { InRun, OpenedRun } from "./fields.ts";

export const proposeMemoryTool = tool({
  name: "propose_memory",
  title: "Propose a memory",
  description:
    "Propose one lasting fact, decision or learning. Later runs receive it only if the owner keeps it. replaces: an outdated memory's id.",
  effect: "adds",
  input: z.object({ ...MemoryContent.shape, replaces: Id.optional(), ...InRun.shape }),
  output: OpenedRun.extend({ id: Id, state: MemoryState }),
});
