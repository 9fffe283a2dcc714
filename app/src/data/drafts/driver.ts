import type { ApiError } from "../send.ts";
import { type Attempt, type Content, dueAt, type Entry, type Snapshot } from "./entry.ts";
import { type Answer, type Effect, type QueueEvent, step } from "./step.ts";

export interface QueuePorts {
  entries(): Entry[];
  /** Changes one entry in a single step, and resolves once the change is stored. */
  update(id: string, change: (entry: Entry | undefined) => Entry | undefined): Promise<void>;
  send(id: string, attempt: Attempt): Promise<{ version: number }>;
  tell(message: string): void;
  now(): number;
  newId(): string;
}

export interface Driver {
  dispatch(id: string, event: QueueEvent): Promise<void>;
  sendDue(): Promise<void>;
  /** Queues a new page and gives its id. */
  create(content: Content): Promise<string>;
}

/** Runs the queue's steps: first stores the new state, then acts on it. */
export function createDriver(ports: QueuePorts): Driver {
  async function dispatch(id: string, event: QueueEvent): Promise<void> {
    let effect = undefined as Effect | undefined;
    await ports.update(id, (entry) => {
      const next = step(entry, { ...event, id, now: ports.now() });
      effect = next.effect;
      return next.entry;
    });
    if (effect?.type === "tell") ports.tell(effect.message);
    if (effect?.type === "saveCopy") {
      await create({ ...effect.content, title: `${effect.content.title} (other tab)` });
      ports.tell("Another tab changed the same lines. Its text is kept as a separate page.");
    }
    if (effect?.type === "send") {
      const answer = await ports
        .send(id, effect.attempt)
        .then(({ version }): Answer => ({ kind: "saved", version }), answerFor);
      await dispatch(id, { type: "answered", saveId: effect.attempt.saveId, answer });
    }
  }

  async function create(content: Content): Promise<string> {
    const id = ports.newId();
    const from = { content, base: { title: "", body: "", folderId: null, version: 0 } };
    await dispatch(id, { type: "edited", from, content, sendAt: ports.now() });
    return id;
  }

  async function sendDue(): Promise<void> {
    for (const entry of ports.entries()) {
      if ((dueAt(entry) ?? Infinity) <= ports.now())
        await dispatch(entry.id, { type: "due", saveId: ports.newId() });
    }
  }

  return { dispatch, sendDue, create };
}

function answerFor({ code, message, details }: ApiError): Answer {
  if (code === "conflict" && details?.current)
    return { kind: "conflict", theirs: details.current as Snapshot };
  if (code === "too_large") return { kind: "too_large", message };
  if (code === "not_found") {
    const kind = details?.reason;
    if (kind === "folder_deleted") return { kind };
    return { kind: kind === "trashed" ? kind : "page_deleted", message };
  }
  const final = ["invalid", "forbidden", "conflict", "storage_full"].includes(code);
  return final ? { kind: "refused", message } : { kind: "unanswered" };
}
