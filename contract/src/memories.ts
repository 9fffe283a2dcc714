import * as z from "zod";
import { ById, Id, listOf, Paged, requiredText, Timestamp } from "./fields.ts";
import { limits } from "./limits.ts";
import { route } from "./route.ts";

export const MemoryKind = z.enum(["fact", "decision", "learning"]);
export type MemoryKind = z.infer<typeof MemoryKind>;
export const MemoryState = z.enum(["pending", "kept", "discarded"]);
export type MemoryState = z.infer<typeof MemoryState>;

export const MemoryContent = z.object({ text: requiredText(limits.memory), kind: MemoryKind });

export const Memory = MemoryContent.extend({
  id: Id,
  state: MemoryState,
  sourceRunId: Id.nullable(),
  createdAt: Timestamp,
});
export type Memory = z.infer<typeof Memory>;

export const listMemories = route({
  method: "GET",
  path: "/api/memories",
  summary: "Memories, newest first.",
  input: Paged.extend({ state: MemoryState.optional() }),
  output: listOf(Memory),
  staleOn: ["memories"],
});

export const addMemory = route({
  method: "POST",
  path: "/api/memories",
  summary: "Add a memory by hand. It is kept straight away.",
  input: MemoryContent,
  output: Memory,
});

export const keepMemory = route({
  method: "POST",
  path: "/api/memories/:id/keep",
  summary: "Keep a memory, so that future runs read it.",
  input: ById,
  output: Memory,
});

export const discardMemory = route({
  method: "POST",
  path: "/api/memories/:id/discard",
  summary: "Discard a memory.",
  input: ById,
  output: Memory,
});
