import * as z from "zod";
import { ById, Id, listOf, Nothing, Paged, requiredText, Timestamp, text } from "./fields.ts";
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
  pinned: z.boolean(),
  /** By an agent, whose run may since have been deleted. */
  proposed: z.boolean(),
  sourceRunId: Id.nullable(),
  sourceLabel: z.string().nullable(),
  replacesId: Id.nullable(),
  /** For a proposal: the kept memory that it replaces, or else one that reads much alike. */
  similar: z.object({ id: Id, text: z.string() }).nullable(),
  createdAt: Timestamp,
});
export type Memory = z.infer<typeof Memory>;

export const listMemories = route({
  method: "GET",
  path: "/api/memories",
  summary: "Memories, newest first.",
  input: Paged.extend({ state: MemoryState.optional(), query: text(limits.memory).optional() }),
  output: listOf(Memory),
  staleOn: ["memories"],
});

export const getMemory = route({
  method: "GET",
  path: "/api/memories/:id",
  summary: "One memory.",
  input: ById,
  output: Memory,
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

export const reviewMemories = route({
  method: "POST",
  path: "/api/memories/review",
  summary: "Keep or discard several memories at once. The state `pending` undoes either.",
  input: z.object({ ids: z.array(Id).min(1).max(500), state: MemoryState }),
  output: Nothing,
});

export const editMemory = route({
  method: "PATCH",
  path: "/api/memories/:id",
  summary: "Reword or pin a memory.",
  input: ById.extend(MemoryContent.extend({ pinned: z.boolean() }).partial().shape),
  output: Memory,
});

export const deleteMemory = route({
  method: "DELETE",
  path: "/api/memories/:id",
  summary: "Erase a memory. Unlike a discarded one, it can be proposed again.",
  input: ById,
  output: Nothing,
});

export const listMemoryRuns = route({
  method: "GET",
  path: "/api/memories/:id/runs",
  summary: "The runs that received a memory, newest first.",
  input: ById.extend(Paged.shape),
  output: listOf(z.object({ id: Id, label: z.string(), startedAt: Timestamp })),
  staleOn: ["memories", "runs"],
});
