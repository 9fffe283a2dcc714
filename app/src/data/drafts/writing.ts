import { createStore, type StoreApi } from "zustand";
import { type Content, type Shown, sameContent } from "./entry.ts";
import type { QueueEvent } from "./step.ts";

/** A long page is stored less often, so that storing it never slows typing: 500 KB twice a second. */
const CHARACTERS_PER_MS = 1000;

export interface WritingPorts {
  dispatch(event: QueueEvent): Promise<void>;
  /** The queue's draft, or else the newest version that this device has seen. */
  newest(): Shown;
  /** When text typed now should be sent. */
  sendAt(): number | undefined;
}

export interface Writing {
  /** `queued` is false until the queue has all of `content`. */
  state: StoreApi<{ content: Content; queued: boolean }>;
  edit(change: Partial<Content>): void;
  /** Hands the queue whatever it lacks. */
  flush(): Promise<void>;
  /** Shows what changed elsewhere, unless that would replace typing. */
  follow(): void;
}

/** One open editor's text, between the keyboard and the save queue. */
export function startWriting(ports: WritingPorts): Writing {
  let handedOver = ports.newest();
  let sendAt: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let flushed = Promise.resolve();
  const state = createStore(() => ({ content: handedOver.content, queued: true }));

  async function handOver(): Promise<void> {
    const { content, queued } = state.getState();
    if (queued) return;
    await ports.dispatch({ type: "edited", from: handedOver, content, sendAt });
    const newest = ports.newest();
    handedOver = { content, base: sameContent(newest.content, content) ? newest.base : handedOver.base };
    state.setState({ queued: state.getState().content === content });
    follow();
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    flushed = flushed.then(handOver);
    return flushed;
  }

  function follow(): void {
    if (!state.getState().queued) return;
    handedOver = ports.newest();
    if (!sameContent(handedOver.content, state.getState().content))
      state.setState({ content: handedOver.content });
  }

  function edit(change: Partial<Content>): void {
    const content = { ...state.getState().content, ...change };
    sendAt = ports.sendAt();
    state.setState({ content, queued: false });
    timer ??= setTimeout(flush, content.body.length / CHARACTERS_PER_MS);
  }

  return { state, edit, flush, follow };
}
